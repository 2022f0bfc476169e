// continuousRunMin is how long the runner can run without walking.

import { clamp } from '@/domain/math';

import { countDoneWorkouts } from './workoutState';

const MIN_CONTINUOUS_RUN_MIN = 1;
// At this length, even the longest workout needs no walk break.
const MAX_CONTINUOUS_RUN_MIN = 120;
const BEGINNER_THRESHOLD_MIN = 10;
const WEEKLY_GROWTH_FACTOR = 1.5;

export function isBeginner(continuousRunMin) {
  return continuousRunMin < BEGINNER_THRESHOLD_MIN;
}

export function getInitialContinuousRunMin(baseline) {
  return Math.max(MIN_CONTINUOUS_RUN_MIN, baseline.longestRunMin);
}

export function calculateNextContinuousRunMin(previousWeek, baseline) {
  const { workouts, continuousRunMin } = previousWeek;
  const growthFactor =
    countDoneWorkouts(workouts) >= workouts.length / 2 ? WEEKLY_GROWTH_FACTOR : 1;
  return clamp(
    continuousRunMin * growthFactor,
    getInitialContinuousRunMin(baseline),
    MAX_CONTINUOUS_RUN_MIN,
  );
}
