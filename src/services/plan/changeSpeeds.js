import { addLocalDays } from '@/domain/calendar';
import { sumTargetDistanceM } from '@/domain/plan/planDistance';
import { getSpeedName } from '@/domain/plan/trainingSpeeds';
import { rebuildWithinLimits } from '@/domain/plan/workoutLimits';
import { isWorkoutOpen } from '@/domain/plan/workoutState';
import { upsertKeptSpeed } from '@/storage/keptSpeedRepository';
import { updateWorkout } from '@/storage/plannedWorkoutRepository';
import { selectCurrentWeek, updateWeek } from '@/storage/planWeekRepository';

import { loadPlanInputs } from './loadPlanInputs';
import { loadTrainingSpeeds } from './loadTrainingSpeeds';

async function applyTrainingSpeeds(transaction, week) {
  const speeds = await loadTrainingSpeeds(transaction);
  const ability = { speeds, continuousRunMin: week.continuousRunMin };
  for (const workout of week.workouts.filter(isWorkoutOpen)) {
    await updateWorkout(transaction, workout.id, rebuildWithinLimits(workout, ability));
  }
  const { workouts } = await selectCurrentWeek(transaction);
  await updateWeek(transaction, week.id, { plannedDistanceM: sumTargetDistanceM(workouts) });
}

/** Makes stepSpeeds, chosen in a workout of workoutType, the speeds of open and future workouts. */
export async function keepStepSpeeds(transaction, { stepSpeeds, workoutType }) {
  const week = await selectCurrentWeek(transaction);
  for (const { kind, speedKmh } of stepSpeeds) {
    await upsertKeptSpeed(transaction, {
      speedName: getSpeedName(kind, workoutType),
      speedKmh,
      referenceSpeedKmh: week.referenceSpeedKmh,
    });
  }
  await applyTrainingSpeeds(transaction, week);
}

/** Lowers the open workouts' speeds if the run that set them has been corrected or deleted. */
export async function correctReferenceSpeed(transaction) {
  const week = await selectCurrentWeek(transaction);
  // A week is built from the runs up to its startDay, or else up to the previous Sunday.
  const lastRunDate = addLocalDays(week.weekStart, week.startDay ?? -1);
  const { referenceSpeedKmh } = await loadPlanInputs(transaction, lastRunDate);
  if (referenceSpeedKmh >= week.referenceSpeedKmh) return;
  await updateWeek(transaction, week.id, { referenceSpeedKmh });
  await applyTrainingSpeeds(transaction, week);
}
