import { calculateDistanceM } from '@/domain/speed';

const ORIGIN = { lat: 51.5, lon: -0.16 };
// One degree of a great circle on the sphere that haversine-distance uses.
const METRES_PER_DEGREE = (6378137 * Math.PI) / 180;

/** Returns a fix that is northM and eastM from a fixed origin. */
export function buildFix({ timestampMs, northM = 0, eastM = 0, accuracyM = 5 }) {
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);
  return {
    timestampMs,
    lat: ORIGIN.lat + northM / METRES_PER_DEGREE,
    lon: ORIGIN.lon + eastM / metresPerLonDegree,
    accuracyM,
  };
}

/** Returns one fix a second, from startMs to durationSec later inclusive, heading north. */
export function generateTrack({ startMs, durationSec, speedKmh, startNorthM = 0 }) {
  return Array.from({ length: durationSec + 1 }, (_, elapsedSec) =>
    buildFix({
      timestampMs: startMs + elapsedSec * 1000,
      northM: startNorthM + calculateDistanceM(speedKmh, elapsedSec),
    }),
  );
}
