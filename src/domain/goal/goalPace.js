import { roundUp } from '@/domain/math';
import {
  calculateDurationSec,
  calculateSpeedKmh,
  getDisplaySpeedLimits,
  roundUpToTreadmillSpeed,
} from '@/domain/speed';
import { fromDisplayDistance, fromDisplaySpeed, toDisplayDistance } from '@/domain/units';

/** In kilometres or miles, whichever the user has chosen. */
export const CUSTOM_DISTANCE_LIMITS = { min: 0.1, max: 100 };

const SPLIT_INTERVALS = [1, 2, 5, 10];
const MAX_SPLIT_COUNT = 10;

/** Returns the shortest and longest whole seconds in which a treadmill covers distanceM. */
export function getGoalTimeLimitsSec(distanceM, units) {
  const { min, max } = getDisplaySpeedLimits(units);
  return {
    min: roundUp(calculateDurationSec(distanceM, fromDisplaySpeed(max, units))),
    max: Math.floor(calculateDurationSec(distanceM, fromDisplaySpeed(min, units))),
  };
}

/** Returns evenly spaced whole kilometres or miles short of distanceM, in metres. */
function listSplitDistancesM(distanceM, units) {
  const distance = toDisplayDistance(distanceM, units);
  const interval = SPLIT_INTERVALS.find((length) => roundUp(distance / length) <= MAX_SPLIT_COUNT);
  return Array.from({ length: roundUp(distance / interval) - 1 }, (_, splitIndex) =>
    fromDisplayDistance((splitIndex + 1) * interval, units),
  );
}

export function calculateGoalPace({ distanceM, durationSec }, units) {
  const speedKmh = calculateSpeedKmh(distanceM, durationSec);
  const treadmillSpeedKmh = roundUpToTreadmillSpeed(speedKmh, units);
  return {
    speedKmh,
    treadmillSpeedKmh,
    treadmillDurationSec: calculateDurationSec(distanceM, treadmillSpeedKmh),
    splits: listSplitDistancesM(distanceM, units).map((splitDistanceM) => ({
      distanceM: splitDistanceM,
      elapsedSec: calculateDurationSec(splitDistanceM, speedKmh),
    })),
  };
}
