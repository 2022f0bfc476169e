import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

export function useRaceRun(raceGoal) {
  return useServiceQuery(['getRaceRun', raceGoal], ({ goal }) => goal.getRaceRun(raceGoal));
}
