import { listMoveTargets } from '@/domain/plan/rearrangeWorkouts';
import { isWorkoutOpen } from '@/domain/plan/workoutState';
import { updateWorkout } from '@/storage/plannedWorkoutRepository';
import { selectCurrentWeek } from '@/storage/planWeekRepository';

import { updateWeekProgress } from './updateWeekProgress';

/** Moves `workout` to `day` of `week`. An open workout on that day takes the vacated one. */
export async function saveWorkoutDay(transaction, { week, workout, day }) {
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
