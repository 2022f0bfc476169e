import { sumTargetDistanceM } from '@/domain/plan/planDistance';
import { omitReplacedWorkouts } from '@/domain/plan/rearrangeWorkouts';
import { isWorkoutOpen } from '@/domain/plan/workoutState';
import { deleteWorkout, insertWorkout } from '@/storage/plannedWorkoutRepository';
import { insertWeek, updateWeek } from '@/storage/planWeekRepository';

import { updateWeekProgress } from './updateWeekProgress';

/** Stores builtWeek as the current week. */
export async function saveNewWeek(transaction, builtWeek) {
  const weekId = await insertWeek(transaction, {
    ...builtWeek,
    plannedDistanceM: sumTargetDistanceM(builtWeek.workouts),
    actualDistanceM: 0,
    state: 'current',
  });
  for (const workout of builtWeek.workouts) await insertWorkout(transaction, weekId, workout);
  await updateWeekProgress(transaction, builtWeek.weekStart);
}

/** Replaces storedWeek with builtWeek. Workouts that are done or in progress stay. */
export async function saveRebuiltWeek(transaction, storedWeek, builtWeek) {
  const openWorkouts = storedWeek.workouts.filter(isWorkoutOpen);
  const lockedWorkouts = storedWeek.workouts.filter((workout) => !isWorkoutOpen(workout));
  const newWorkouts = omitReplacedWorkouts(builtWeek.workouts, lockedWorkouts);

  for (const workout of openWorkouts) await deleteWorkout(transaction, workout.id);
  for (const workout of newWorkouts) await insertWorkout(transaction, storedWeek.id, workout);
  await updateWeek(transaction, storedWeek.id, {
    ...builtWeek,
    plannedDistanceM: sumTargetDistanceM([...lockedWorkouts, ...newWorkouts]),
  });
  await updateWeekProgress(transaction, storedWeek.weekStart);
}
