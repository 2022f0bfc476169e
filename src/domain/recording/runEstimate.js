import { estimateWorkoutTotals } from '@/domain/workoutSteps';

/** The length of the estimate for a run without a workout. */
const FREE_RUN_DURATION_SEC = 1800;

/**
 * Estimates `{ distanceM, durationSec, kcal }` before a run. A free run is estimated at `settings`,
 * over the distance of its workout if it has one.
 */
export function estimateRunTotals({ mode, workout, isGuided, settings }, profile) {
  const freeRunLength = workout
    ? { distanceM: workout.targetDistanceM }
    : { durationSec: FREE_RUN_DURATION_SEC };
  const steps = isGuided ? workout.steps : [{ ...settings, ...freeRunLength }];
  return estimateWorkoutTotals(
    mode === 'outdoor' ? steps.map((step) => ({ ...step, inclinePct: 0 })) : steps,
    profile,
  );
}
