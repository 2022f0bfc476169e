/** Builds a timeline from the `[elapsedSec, distanceM]` pairs that follow its start. */
export function buildTimeline(...pairs) {
  return [[0, 0], ...pairs].map(([elapsedSec, distanceM]) => ({ elapsedSec, distanceM }));
}
