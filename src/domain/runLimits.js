export const MIN_RUN_DURATION_SEC = 60;
export const MIN_RUN_DISTANCE_M = 50;

export function isRunTooShort({ durationSec, distanceM }) {
  return durationSec < MIN_RUN_DURATION_SEC || Math.round(distanceM) < MIN_RUN_DISTANCE_M;
}
