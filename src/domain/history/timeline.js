/**
 * A run's distance over its active time, from `{ 0, 0 }` to its totals. Neither value decreases,
 * and the speed between two samples is constant. Splits, step results and best efforts read only
 * this, so they are the same for treadmill and outdoor runs.
 *
 * @typedef {{ elapsedSec: number, distanceM: number }[]} Timeline
 */

import { getSegmentDistanceM, sumSegmentDistanceM } from '@/domain/segments';
import { MS_PER_SECOND } from '@/domain/units';

const START_SAMPLE = { elapsedSec: 0, distanceM: 0 };

/** Returns corrected distance ÷ recorded distance: 1 unless the runner edited the distance. */
export function getDistanceScale(run, segments) {
  return run.distanceM / sumSegmentDistanceM(segments);
}

export function buildTreadmillTimeline(run, segments) {
  const distanceScale = getDistanceScale(run, segments);
  const timeline = [START_SAMPLE];
  for (const segment of segments) {
    const distanceM = timeline.at(-1).distanceM + getSegmentDistanceM(segment) * distanceScale;
    timeline.push({ elapsedSec: segment.endSec, distanceM });
  }
  return timeline;
}

export function buildOutdoorTimeline(run, trackPoints) {
  const samples = trackPoints.map(({ elapsedMs, distanceM }) => ({
    // durationSec is rounded down, so the last point can be later than it.
    elapsedSec: Math.min(elapsedMs / MS_PER_SECOND, run.durationSec),
    distanceM,
  }));
  return [START_SAMPLE, ...samples, { elapsedSec: run.durationSec, distanceM: run.distanceM }];
}

/** Binary search for the first sample whose `key` is at least `value`, or else the last sample. */
function findSampleIndex(timeline, key, value) {
  let lowIndex = 0;
  let highIndex = timeline.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (timeline[middleIndex][key] < value) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

function interpolateTimeline(timeline, inputKey, outputKey, value) {
  const sampleIndex = findSampleIndex(timeline, inputKey, value);
  const next = timeline[sampleIndex];
  if (sampleIndex === 0 || next[inputKey] <= value) return next[outputKey];
  const previous = timeline[sampleIndex - 1];
  const ratio = (value - previous[inputKey]) / (next[inputKey] - previous[inputKey]);
  return previous[outputKey] + ratio * (next[outputKey] - previous[outputKey]);
}

export function interpolateDistanceM(timeline, elapsedSec) {
  return interpolateTimeline(timeline, 'elapsedSec', 'distanceM', elapsedSec);
}

/** Returns when the run first reached distanceM, or its duration if it never did. */
export function interpolateElapsedSec(timeline, distanceM) {
  return interpolateTimeline(timeline, 'distanceM', 'elapsedSec', distanceM);
}
