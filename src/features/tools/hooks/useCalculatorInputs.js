import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

/** Loads what prefills the calculators. raceGoal is null for a weight goal. */
export function useCalculatorInputs() {
  return useServiceQuery(['calculatorInputs'], async (services) => {
    const goal = await services.goal.getGoal();
    const { easyKmh } = await services.plan.getTrainingSpeeds();
    const raceGoal =
      goal.kind === 'race'
        ? { distanceM: goal.raceDistanceM, durationSec: goal.targetTimeSec }
        : null;
    return { raceGoal, easyKmh };
  });
}
