import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

/** `workout` is null for a free run, and lastRun is undefined before the first run. */
async function loadRunSetupData({ plan, history }, workoutId) {
  const { runs } = await history.getRunPage(null, 1);
  return {
    workout: workoutId ? await plan.getWorkout(workoutId) : null,
    trainingSpeeds: await plan.getTrainingSpeeds(),
    lastRun: runs[0],
  };
}

export function useRunSetupData(workoutId) {
  return useServiceQuery(['runSetup', workoutId], (services) =>
    loadRunSetupData(services, workoutId),
  );
}
