import { keepPreviousData } from '@tanstack/react-query';

import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

/** Loads the current week when weekStart is null or, as after a restore, matches no week. */
export function usePlanWeek(weekStart) {
  return useServiceQuery(
    ['getWeek', weekStart],
    async ({ plan }) => (weekStart && (await plan.getWeek(weekStart))) ?? plan.getCurrentWeek(),
    { placeholderData: keepPreviousData },
  );
}
