import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

export function useOverview() {
  return useServiceQuery(['getOverview'], ({ goal }) => goal.getOverview());
}
