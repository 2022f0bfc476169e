import { getDayIndex, getWeekStart } from '@/domain/calendar';
import { selectWorkout } from '@/storage/plannedWorkoutRepository';
import { selectWeek } from '@/storage/planWeekRepository';

import { saveWorkoutDay } from './moveWorkout';

/**
 * Returns the workout that a run is starting from, or null if it no longer exists. An undone
 * workout of today's week moves to today, because a run matches only the workouts of its own date.
 */
export async function claimWorkout(transaction, { workoutId, today }) {
  const week = await selectWeek(transaction, getWeekStart(today));
  const workout = week?.workouts.find(({ id }) => id === workoutId);
  if (workout?.state === 'planned') {
    await saveWorkoutDay(transaction, { week, workout, day: getDayIndex(today) });
  }
  return selectWorkout(transaction, workoutId);
}
