// A segment `{ startSec, endSec, speedKmh, inclinePct }` is a part of a treadmill run at constant
// settings. startSec and endSec count active time, so a pause leaves no gap between segments.

import { calculateCalories } from './calories';
import { sumBy } from './math';
import { calculateDistanceM } from './speed';

export function getSegmentDurationSec(segment) {
  return segment.endSec - segment.startSec;
}

export function getSegmentDistanceM(segment) {
  return calculateDistanceM(segment.speedKmh, getSegmentDurationSec(segment));
}

export function sumSegmentDistanceM(segments) {
  return sumBy(segments, getSegmentDistanceM);
}

export function sumSegmentCalories(segments, { weightKg, distanceScale }) {
  return sumBy(segments, (segment) =>
    calculateCalories({
      speedKmh: segment.speedKmh,
      inclinePct: segment.inclinePct,
      durationSec: getSegmentDurationSec(segment),
      weightKg,
      distanceScale,
    }),
  );
}
