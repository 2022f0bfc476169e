import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

export function useWeightHistory() {
  return useServiceQuery(['getWeightHistory'], ({ goal }) => goal.getWeightHistory());
}
