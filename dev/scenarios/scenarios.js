import { addLocalDays, DAYS_PER_WEEK, getWeekStart, toLocalDate } from '@/domain/calendar';
import { createFakePlatform, startProcess } from '@test/fakes/fakePlatform';

import { simulateTraining } from './simulateTraining';

const MARATHON_GOAL = { kind: 'race', raceDistanceM: 42195, targetTimeSec: 4 * 3600 };

// Each entry maps today's date to the onboarding answers and the number of past weeks to simulate.
const SCENARIOS = {
  'fresh-install': () => null,
  'race-goal': () => ({
    weekCount: 7,
    body: { weightKg: 70, heightCm: 175, birthYear: 1990, sex: 'f' },
    fitness: { longestRunMin: 40, runsPerWeek: 4, recent5kSec: 1620 },
    goal: MARATHON_GOAL,
  }),
  'weight-goal': (today) => ({
    weekCount: 6,
    body: { weightKg: 93.5, heightCm: 180, birthYear: 1984, sex: 'm' },
    fitness: { longestRunMin: 25, runsPerWeek: 4, recent5kSec: null },
    goal: { kind: 'weight', targetLossKg: 6, targetDate: addLocalDays(today, 104) },
  }),
  beginner: (today) => ({
    weekCount: 0,
    body: { weightKg: 82, heightCm: 166, birthYear: 1978, sex: 'f' },
    fitness: { longestRunMin: 2, runsPerWeek: 0, recent5kSec: null },
    goal: { kind: 'weight', targetLossKg: 4, targetDate: addLocalDays(today, 140) },
  }),
};

/** Returns the database file of a runner who has used the real services up to timeMs. */
export async function generateScenario(scenarioName, { sqlJs, timeMs }) {
  const today = toLocalDate(timeMs);
  const scenario = SCENARIOS[scenarioName](today);
  if (!scenario) return undefined;
  const { weekCount, ...answers } = scenario;
  const startDate = weekCount
    ? addLocalDays(getWeekStart(today), -weekCount * DAYS_PER_WEEK)
    : today;
  const platform = createFakePlatform({ sqlJs, timeMs: new Date(`${startDate}T00:00`).getTime() });
  const services = startProcess(platform);
  await services.profile.completeOnboarding({ units: 'km', ...answers });
  await simulateTraining({ platform, services }, { startDate, endDate: today });
  return platform.database.exportFile();
}

export const SCENARIO_NAMES = Object.keys(SCENARIOS);
