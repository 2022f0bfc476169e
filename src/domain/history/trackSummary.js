import { simplifyRoute } from '@/domain/route';

import { calculateSplits } from './splits';
import { interpolateDistanceM } from './timeline';

/**
 * Reduces an outdoor run's track to what its summary reads: the route to draw, and the samples of
 * `timeline` at the end of each kilometre, mile and step.
 */
export function summariseTrack({ trackPoints, timeline, stepRows }) {
  const intervals = [
    ...calculateSplits(timeline, 'km'),
    ...calculateSplits(timeline, 'mi'),
    ...stepRows,
  ];
  const samples = intervals
    .map(({ endSec }) => ({
      elapsedSec: endSec,
      distanceM: interpolateDistanceM(timeline, endSec),
    }))
    .sort((first, second) => first.elapsedSec - second.elapsedSec);
  return {
    route: simplifyRoute(trackPoints),
    timeline: [timeline[0], ...samples, timeline.at(-1)],
  };
}
