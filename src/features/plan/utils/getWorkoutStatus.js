import { isWorkoutOpen } from '@/domain/plan/workoutState';

/** Returns the status for StatusTag, or null while `workout` is only planned. */
export function getWorkoutStatus(workout) {
  if (isWorkoutOpen(workout)) return null;
  return workout.isInProgress ? 'inProgress' : workout.state;
}
