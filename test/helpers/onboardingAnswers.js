export const MARATHON_GOAL = { kind: 'race', raceDistanceM: 42195, targetTimeSec: 4 * 3600 };
export const HALF_MARATHON_GOAL = { kind: 'race', raceDistanceM: 21097, targetTimeSec: 2 * 3600 };
export const WEIGHT_GOAL = { kind: 'weight', targetLossKg: 4, targetDate: '2027-06-30' };

/** Returns the argument of completeOnboarding. `body` and `fitness` are merged over the defaults. */
export function buildOnboardingAnswers({ units = 'km', body, fitness, goal = MARATHON_GOAL } = {}) {
  return {
    units,
    body: { weightKg: 70, heightCm: 175, birthYear: 1990, sex: 'f', ...body },
    fitness: { longestRunMin: 30, runsPerWeek: 3, recent5kSec: null, ...fitness },
    goal,
  };
}
