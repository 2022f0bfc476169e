import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

export function usePeriodTotals(period) {
  return useServiceQuery(['getPeriodTotals', period], ({ progress }) =>
    progress.getPeriodTotals(period),
  );
}
