import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekStart,
  parseLocalDate,
  toLocalDate,
} from '@/domain/calendar';
import { createFakePlatform, startProcess } from '@test/fakes/fakePlatform';

import { addRunHistory } from './addRunHistory';
import { simulateTraining } from './simulateTraining';

const MARATHON_RUNNER = {
  body: { weightKg: 70, heightCm: 175, birthYear: 1990, sex: 'f' },
  fitness: { longestRunMin: 40, runsPerWeek: 4, recent5kSec: 1620 },
  goal: { kind: 'race', raceDistanceM: 42195, targetTimeSec: 4 * 3600 },
};

export function buildHistoryScenario({ weekCount, runCount }) {
  return {
    ...MARATHON_RUNNER,
    weekCount,
    addRuns: (app, dateRange) => addRunHistory(app, { ...dateRange, runCount }),
  };
}

// Each entry maps today's date to the onboarding answers and the number of past weeks to simulate.
const SCENARIOS = {
  'fresh-install': () => null,
  'race-goal': () => ({ ...MARATHON_RUNNER, weekCount: 7 }),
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
  'long-history': () => buildHistoryScenario({ weekCount: 520, runCount: 2000 }),
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** Returns the database file of a runner who has used the real services until timeMs. */
export async function generateDatabase(scenario, { sqlJs, timeMs }) {
  const { weekCount, addRuns = simulateTraining, ...answers } = scenario;
  const today = toLocalDate(timeMs);
  const startDate =
    weekCount === 0 ? today : addLocalDays(getWeekStart(today), -weekCount * DAYS_PER_WEEK);
  const platform = createFakePlatform({ sqlJs, timeMs: parseLocalDate(startDate).getTime() });
  const services = startProcess(platform);

  await services.profile.completeOnboarding({ units: 'km', ...answers });
  await addRuns({ platform, services }, { startDate, endDate: today });
  return platform.database.exportFile();
}

/** Returns the database file of a named scenario, or null for a fresh install. */
export function generateScenario(scenarioName, { sqlJs, timeMs }) {
  if (!SCENARIO_NAMES.includes(scenarioName)) {
    throw new RangeError(
      `scenario must be one of ${SCENARIO_NAMES.join(', ')}, received ${scenarioName}`,
    );
  }
  const scenario = SCENARIOS[scenarioName](toLocalDate(timeMs));
  return scenario && generateDatabase(scenario, { sqlJs, timeMs });
}
