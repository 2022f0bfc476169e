import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

export function useTrainingSettings() {
  return useServiceQuery(['trainingSettings'], async (services) => ({
    goal: await services.goal.getGoal(),
    fitness: await services.profile.getFitness(),
  }));
}
