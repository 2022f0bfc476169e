import { keepPreviousData } from '@tanstack/react-query';

import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

/** The previous period stays on screen until `period` has loaded, so the panel keeps its height. */
export function useDistanceChart(period) {
  return useServiceQuery(
    ['getDistanceChart', period],
    ({ progress }) => progress.getDistanceChart(period),
    { placeholderData: keepPreviousData },
  );
}
