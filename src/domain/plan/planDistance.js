import { sumBy } from '@/domain/math';

/** Every planned distance is a multiple of this, the finest that a treadmill console shows. */
export const DISTANCE_INCREMENT_M = 100;

export const MIN_WORKOUT_DISTANCE_M = 2000;

export function roundPlanDistance(distanceM) {
  return Math.round(distanceM / DISTANCE_INCREMENT_M) * DISTANCE_INCREMENT_M;
}

export function floorPlanDistance(distanceM) {
  // Rounding to the metre first keeps a floating-point 8999.999 from becoming 8900.
  return Math.floor(Math.round(distanceM) / DISTANCE_INCREMENT_M) * DISTANCE_INCREMENT_M;
}

export function sumTargetDistanceM(workouts) {
  return sumBy(workouts, (workout) => workout.targetDistanceM);
}
