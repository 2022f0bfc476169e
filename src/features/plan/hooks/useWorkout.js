import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

export function useWorkout(workoutId) {
  return useServiceQuery(['getWorkout', workoutId], ({ plan }) => plan.getWorkout(workoutId));
}
