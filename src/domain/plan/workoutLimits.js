import { calculateDistanceM } from '@/domain/speed';
import { SECONDS_PER_MINUTE } from '@/domain/units';

import { buildWorkout } from './buildWorkout';
import { DISTANCE_INCREMENT_M, floorPlanDistance, MIN_WORKOUT_DISTANCE_M } from './planDistance';
import { sumStepDurationSec } from './steps/createSteps';

// A quality session's distance limits keep its warm-up and cool-down at a useful length.
export const WORKOUT_LIMITS = {
  easy: { minDistanceM: MIN_WORKOUT_DISTANCE_M, maxDurationMin: 90 },
  long: { minDistanceM: MIN_WORKOUT_DISTANCE_M, maxDurationMin: 180 },
  walkrun: { minDistanceM: MIN_WORKOUT_DISTANCE_M, maxDurationMin: 45 },
  tempo: { minDistanceM: 3000, maxDurationMin: 75 },
  interval: { minDistanceM: 3000, maxDurationMin: 75 },
  test5k: { minDistanceM: 6400, maxDistanceM: 10000, maxDurationMin: 75 },
};

export function isWithinDuration(workout, maxDurationMin) {
  return Math.round(sumStepDurationSec(workout.steps)) <= maxDurationMin * SECONDS_PER_MINUTE;
}

/**
 * Returns the distance up to which every workout of `type` lasts at most maxDurationMin.
 *
 * Duration is not monotonic in distance, because one more repeat replaces walking with running. The
 * search therefore goes upwards from the distance that the slowest step's speed would cover.
 */
export function findMaxDistanceM(type, maxDurationMin, ability) {
  const { minDistanceM, maxDistanceM = Infinity } = WORKOUT_LIMITS[type];
  const calculateDistanceAtSpeedM = (speedKmh) =>
    Math.max(
      minDistanceM,
      floorPlanDistance(calculateDistanceM(speedKmh, maxDurationMin * SECONDS_PER_MINUTE)),
    );
  const isAllowed = (distanceM) =>
    distanceM <= maxDistanceM &&
    isWithinDuration(buildWorkout(type, distanceM, ability), maxDurationMin);

  const { steps } = buildWorkout(type, calculateDistanceAtSpeedM(ability.speeds.easyKmh), ability);
  let distanceM = calculateDistanceAtSpeedM(Math.min(...steps.map((step) => step.speedKmh)));
  while (isAllowed(distanceM + DISTANCE_INCREMENT_M)) distanceM += DISTANCE_INCREMENT_M;
  return Math.min(distanceM, maxDistanceM);
}

/** Returns `workout` for a changed ability, shortened if slower speeds would make it too long. */
export function rebuildWithinLimits({ type, targetDistanceM }, ability) {
  const maxDistanceM = findMaxDistanceM(type, WORKOUT_LIMITS[type].maxDurationMin, ability);
  return buildWorkout(type, Math.min(targetDistanceM, maxDistanceM), ability);
}
