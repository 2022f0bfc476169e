import { getDayIndex, getWeekStart } from '@/domain/calendar';
import { listMoveTargets } from '@/domain/plan/rearrangeWorkouts';
import { isWorkoutOpen } from '@/domain/plan/workoutState';
import { selectWorkout, updateWorkout } from '@/storage/plannedWorkoutRepository';
import { selectCurrentWeek, selectWeek } from '@/storage/planWeekRepository';

import { updateWeekProgress } from './updateWeekProgress';

/** Moves `workout` to `day` of `week`. An open workout on that day takes the vacated one. */
async function saveWorkoutDay(transaction, { week, workout, day }) {
  const displacedWorkout = week.workouts.find((other) => other.day === day && isWorkoutOpen(other));
  if (displacedWorkout) await updateWorkout(transaction, displacedWorkout.id, { day: workout.day });
  await updateWorkout(transaction, workout.id, { day });
}

export async function moveWorkout(transaction, { workoutId, day, today }) {
  const week = await selectCurrentWeek(transaction);
  const workout = week.workouts.find(({ id }) => id === workoutId);
  const targets = workout ? listMoveTargets(week, workout, today) : [];
  if (!targets.some((target) => target.day === day)) {
    throw new RangeError(`workoutId ${workoutId} cannot move to day ${day} on ${today}`);
  }
  await saveWorkoutDay(transaction, { week, workout, day });
  await updateWeekProgress(transaction, week.weekStart);
}

/**
 * Returns the workout that a run is starting from, or null if it no longer exists. An undone
 * workout of today's week moves to today, because a run matches only the workouts of its own date.
 */
export async function moveWorkoutToToday(transaction, { workoutId, today }) {
  const week = await selectWeek(transaction, getWeekStart(today));
  const workout = week?.workouts.find(({ id }) => id === workoutId);
  if (workout?.state === 'planned') {
    await saveWorkoutDay(transaction, { week, workout, day: getDayIndex(today) });
  }
  return selectWorkout(transaction, workoutId);
}
