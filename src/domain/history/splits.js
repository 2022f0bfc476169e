import { calculatePaceSec, calculateSpeedKmh } from '@/domain/speed';
import { getUnitLengthM } from '@/domain/units';

import { interpolateElapsedSec } from './timeline';

// A shorter remainder would show as 0.00, and its pace would be noise.
const MIN_SPLIT_RATIO = 0.01;

/**
 * Returns `{ distanceM, endSec, speedKmh, isPartial }` for each kilometre or mile of `timeline`.
 * Only the last split can be partial.
 */
export function calculateSplits(timeline, units) {
  const unitLengthM = getUnitLengthM(units);
  const totalDistanceM = timeline.at(-1).distanceM;
  const splitCount = Math.floor(Math.round(totalDistanceM) / unitLengthM + 1 - MIN_SPLIT_RATIO);

  return Array.from({ length: splitCount }, (_, splitIndex) => {
    const startM = splitIndex * unitLengthM;
    const endM = startM + unitLengthM;
    const distanceM = Math.min(unitLengthM, totalDistanceM - startM);
    const endSec = interpolateElapsedSec(timeline, endM);
    return {
      distanceM,
      endSec,
      speedKmh: calculateSpeedKmh(distanceM, endSec - interpolateElapsedSec(timeline, startM)),
      isPartial: Math.round(totalDistanceM) < Math.round(endM),
    };
  });
}

/** Returns the first whole split with the best displayed pace, or null when the pace never varied. */
export function findFastestSplit(splits, units) {
  const wholeSplits = splits.filter((split) => !split.isPartial);
  const pacesSec = wholeSplits.map((split) => Math.round(calculatePaceSec(split.speedKmh, units)));
  return new Set(pacesSec).size > 1 ? wholeSplits[pacesSec.indexOf(Math.min(...pacesSec))] : null;
}
