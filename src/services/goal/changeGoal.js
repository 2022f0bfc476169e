import { continuesGoal } from '@/domain/goal/goalChange';
import { hasReachedTargetWeight } from '@/domain/goal/weightGoal';
import { replaceCurrentGoal, selectCurrentGoal, updateGoal } from '@/storage/goalRepository';
import { selectProfile } from '@/storage/profileRepository';

import { updateGoalStatus } from './updateGoalStatus';

/** Saves newGoal. The current week keeps its workouts; the next one is built for newGoal. */
export async function changeGoal(transaction, { newGoal, today }) {
  const currentGoal = await selectCurrentGoal(transaction);
  const { weightKg } = await selectProfile(transaction);
  if (continuesGoal(currentGoal, newGoal) && !hasReachedTargetWeight(currentGoal, weightKg)) {
    await updateGoal(transaction, currentGoal.id, { targetDate: newGoal.targetDate });
    return;
  }
  await replaceCurrentGoal(transaction, { ...newGoal, startDate: today, startWeightKg: weightKg });
  await updateGoalStatus(transaction);
}
