import { calculateDistanceM } from '@/domain/speed';
import { MS_PER_SECOND } from '@/domain/units';

const FIX_INTERVAL_MS = 1000;
const SIMULATED_SPEED_KMH = 10;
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
function createLoopTraversal() {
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

/** Moves the clock and, like a receiver, delivers a fix each second whether or not timers fire. */
export function createGpsSimulator({ clock, location }, speedKmh = SIMULATED_SPEED_KMH) {
  const moveAlongLoop = createLoopTraversal();
  const distancePerFixM = calculateDistanceM(speedKmh, FIX_INTERVAL_MS / MS_PER_SECOND);
  let isEnabled = true;
  let nextFixDelayMs = FIX_INTERVAL_MS;

  async function advanceClock(durationMs) {
    let remainingMs = durationMs;
    while (isEnabled && location.isUpdating() && remainingMs >= nextFixDelayMs) {
      await clock.advance(nextFixDelayMs);
      remainingMs -= nextFixDelayMs;
      nextFixDelayMs = FIX_INTERVAL_MS;
      const position = moveAlongLoop(distancePerFixM);
      await location.deliverFixes([{ ...position, timestampMs: clock.getTimeMs() }]);
    }
    nextFixDelayMs = Math.max(0, nextFixDelayMs - remainingMs);
    await clock.advance(remainingMs);
  }

  return {
    advanceClock,
    setEnabled(isNowEnabled) {
      isEnabled = isNowEnabled;
    },
  };
}
