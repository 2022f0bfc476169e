import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

export function useRunSummary(runId) {
  return useServiceQuery(['getRunSummary', runId], ({ history }) => history.getRunSummary(runId));
}
