import { isWeightGoalAchieved } from '@/domain/goal/weightGoal';
import { selectGoalEffort } from '@/storage/bestEffortRepository';
import { selectCurrentGoal, updateGoal } from '@/storage/goalRepository';
import { selectRunTotals } from '@/storage/runStatisticsRepository';

async function isGoalAchieved(connection, goal) {
  if (goal.kind === 'race') return (await selectGoalEffort(connection, goal)) !== null;
  const { kcal } = await selectRunTotals(connection, { fromDate: goal.startDate });
  return isWeightGoalAchieved(goal, kcal);
}

/** Derives the current goal's status from the runs, so deleting a run can make it active again. */
export async function updateGoalStatus(transaction) {
  const goal = await selectCurrentGoal(transaction);
  const status = (await isGoalAchieved(transaction, goal)) ? 'achieved' : 'active';
  if (status !== goal.status) await updateGoal(transaction, goal.id, { status });
}
