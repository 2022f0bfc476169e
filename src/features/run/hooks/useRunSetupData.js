import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

/** Loads `{ workout, trainingSpeeds }`. `workout` is null for a free run. */
export function useRunSetupData(workoutId) {
  return useServiceQuery(['runSetup', workoutId], async ({ plan }) => ({
    workout: workoutId ? await plan.getWorkout(workoutId) : null,
    trainingSpeeds: await plan.getTrainingSpeeds(),
  }));
}
