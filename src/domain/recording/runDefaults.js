import { SUGGESTED_INCLINE_PCT } from '@/domain/plan/steps/createSteps';
import { calculateSpeedKmh, roundToTreadmillSpeed, roundUpToTreadmillSpeed } from '@/domain/speed';

/**
 * Returns the `{ mode, settings }` that Run Setup opens with. raceGoal is set for the race itself,
 * and `workout` for a planned workout.
 */
export function getRunDefaults({ raceGoal, workout, trainingSpeeds, lastRun }, units) {
  if (raceGoal) {
    const goalSpeedKmh = calculateSpeedKmh(raceGoal.raceDistanceM, raceGoal.targetTimeSec);
    return {
      mode: 'outdoor',
      settings: {
        speedKmh: roundUpToTreadmillSpeed(goalSpeedKmh, units),
        inclinePct: SUGGESTED_INCLINE_PCT,
      },
    };
  }
  const firstStep = workout?.steps[0];
  return {
    mode: lastRun?.mode ?? 'treadmill',
    settings: {
      speedKmh: roundToTreadmillSpeed(firstStep?.speedKmh ?? trainingSpeeds.easyKmh, units),
      inclinePct: firstStep?.inclinePct ?? SUGGESTED_INCLINE_PCT,
    },
  };
}
