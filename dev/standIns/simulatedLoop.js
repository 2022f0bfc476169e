const ACCURACY_M = 5;
const METRES_PER_DEGREE = 111_320;
const LOOP_CENTRE = { lat: 51.5073, lon: -0.1657 };
const LOOP_RADIUS_M = 620;

// A closed, irregular loop of about 5 km, in metres east and north of LOOP_CENTRE.
function getLoopOffset(angleRad) {
  const radiusM =
    LOOP_RADIUS_M * (1 + 0.24 * Math.sin(3 * angleRad) + 0.1 * Math.cos(5 * angleRad));
  return { eastM: 1.2 * radiusM * Math.cos(angleRad), northM: radiusM * Math.sin(angleRad) };
}

/** Returns a function that moves distanceM further around the loop and returns the position. */
export function createLoopTraversal() {
  const probeRad = 0.001;
  let angleRad = 0;

  return function moveAlongLoop(distanceM) {
    const from = getLoopOffset(angleRad);
    const probe = getLoopOffset(angleRad + probeRad);
    const probeM = Math.hypot(probe.eastM - from.eastM, probe.northM - from.northM);
    angleRad += (distanceM / probeM) * probeRad;

    const { eastM, northM } = getLoopOffset(angleRad);
    const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos((LOOP_CENTRE.lat * Math.PI) / 180);
    return {
      lat: LOOP_CENTRE.lat + northM / METRES_PER_DEGREE,
      lon: LOOP_CENTRE.lon + eastM / metresPerDegreeEast,
      accuracyM: ACCURACY_M,
    };
  };
}
