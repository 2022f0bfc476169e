import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

/** One query for the panels whose height depends on their data, so they appear without shifting. */
export function useProgressOverview() {
  return useServiceQuery(['progressOverview'], async ({ progress, goal, history }) => ({
    lifetimeTotals: await progress.getLifetimeTotals(),
    predictionHistory: await goal.getPredictionHistory(),
    weightHistory: await goal.getWeightHistory(),
    records: await history.getPersonalRecords(),
  }));
}
