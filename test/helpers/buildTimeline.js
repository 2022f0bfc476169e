/** Builds a timeline from the `[elapsedSec, distanceM]` pairs that follow its start. */
export function buildTimeline(...pairs) {
  return [[0, 0], ...pairs].map(([elapsedSec, distanceM]) => ({ elapsedSec, distanceM }));
}

/** Returns a one-minute treadmill segment for each of speedsKmh. */
export function buildMinuteSegments(speedsKmh) {
  return speedsKmh.map((speedKmh, minuteIndex) => ({
    startSec: minuteIndex * 60,
    endSec: (minuteIndex + 1) * 60,
    speedKmh,
  }));
}
