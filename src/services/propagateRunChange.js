import { updateGoalStatus } from './goal/updateGoalStatus';
import { updateRunAnalysis } from './history/updateRunAnalysis';
import { reconcilePlan } from './plan/reconcilePlan';

/**
 * Updates everything that depends on a run. Call it in the transaction that finished, added,
 * edited, deleted or discarded the run with `runId`, which belongs to `localDate`.
 */
export async function propagateRunChange(transaction, { runId, localDate, today }) {
  await updateRunAnalysis(transaction, runId);
  await reconcilePlan(transaction, { localDate, today });
  await updateGoalStatus(transaction);
}
