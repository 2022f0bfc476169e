import { getTargetWeightKg } from '@/domain/goal/weightGoal';
import { selectCurrentGoal, updateGoal } from '@/storage/goalRepository';
import { updateProfile } from '@/storage/profileRepository';
import {
  deleteWeighIn,
  selectLatestWeighIns,
  selectWeightOnDate,
  upsertWeighIn,
} from '@/storage/weighInRepository';

const MAX_HISTORY_WEIGH_IN_COUNT = 180;

/** Derives the profile's weight and the goal's start weight from the weigh-ins. */
async function propagateWeighInChange(transaction) {
  const [latestWeighIn] = await selectLatestWeighIns(transaction, 1);
  if (!latestWeighIn) throw new RangeError('the only WeighIn row cannot be deleted');
  await updateProfile(transaction, { weightKg: latestWeighIn.weightKg });

  const goal = await selectCurrentGoal(transaction);
  const startWeightKg = await selectWeightOnDate(transaction, goal.startDate);
  await updateGoal(transaction, goal.id, { startWeightKg });
}

export async function recordWeighIn(transaction, { localDate, weightKg }) {
  await upsertWeighIn(transaction, { localDate, weightKg });
  await propagateWeighInChange(transaction);
}

/** Rejects when localDate holds the only weigh-in. */
export async function removeWeighIn(transaction, localDate) {
  await deleteWeighIn(transaction, localDate);
  await propagateWeighInChange(transaction);
}

export async function loadWeightHistory(connection) {
  const goal = await selectCurrentGoal(connection);
  const weighIns = await selectLatestWeighIns(connection, MAX_HISTORY_WEIGH_IN_COUNT);
  return { goal, targetWeightKg: getTargetWeightKg(goal), weighIns };
}
