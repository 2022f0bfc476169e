import { buildNextWeek, buildStartingWeek } from '@/domain/plan/buildPlanWeek';
import { sumTargetDistanceM } from '@/domain/plan/planDistance';
import { calculateReferenceSpeed } from '@/domain/plan/trainingSpeeds';

import { buildOnboardingAnswers } from './onboardingAnswers';

/** Returns PlanInputs. `fitness` and `goal` are as in buildOnboardingAnswers. */
export function buildPlanInputs({ runDays = null, keptSpeeds = [], ...answers } = {}) {
  const { fitness, goal } = buildOnboardingAnswers(answers);
  const referenceSpeedKmh = calculateReferenceSpeed(fitness.recent5kSec, []);
  return { baseline: fitness, goal, runDays, keptSpeeds, referenceSpeedKmh };
}

export function buildFirstWeek({ startDate = '2027-03-15', ...options } = {}) {
  return buildStartingWeek(buildPlanInputs(options), { startDate, weekNumber: 1 });
}

/** Returns a closed week of 20 km, run exactly as planned, with `overrides` applied. */
export function buildClosedWeek({ plannedDistanceM = 20000, ...overrides } = {}) {
  return {
    weekStart: '2027-03-15',
    weekNumber: 2,
    startDay: null,
    phase: 'build',
    plannedDistanceM,
    fullDistanceM: plannedDistanceM,
    actualDistanceM: plannedDistanceM,
    continuousRunMin: 120,
    workouts: [{ state: 'missed' }],
    ...overrides,
  };
}

/** Returns the week of 22 March for which the weekly rule gives distanceM. */
export function buildWeekOfDistance(
  distanceM,
  { weekNumber = 3, continuousRunMin = 120, ...options } = {},
) {
  const previousWeek = buildClosedWeek({
    plannedDistanceM: distanceM / 1.1,
    weekNumber: weekNumber - 1,
    continuousRunMin,
  });
  const fitness = { longestRunMin: 0, ...options.fitness };
  return buildNextWeek(buildPlanInputs({ ...options, fitness }), previousWeek);
}

/** Returns builtWeek as it is stored after the runner covered `adherence` × each workout. */
function completeWeek(builtWeek, adherence) {
  const plannedDistanceM = sumTargetDistanceM(builtWeek.workouts);
  const state = adherence >= 0.7 ? 'done' : 'missed';
  return {
    ...builtWeek,
    plannedDistanceM,
    actualDistanceM: Math.round(plannedDistanceM * adherence),
    workouts: builtWeek.workouts.map((workout) => ({ ...workout, state })),
  };
}

/** Returns one completed week for each element of `adherences`. */
export function simulateSeason({ adherences, startDate, ...options }) {
  const inputs = buildPlanInputs(options);
  // Run days are chosen in Settings, so the first week never has them.
  const firstWeek = buildFirstWeek({ ...options, startDate, runDays: null });
  const weeks = [completeWeek(firstWeek, adherences[0])];
  for (const adherence of adherences.slice(1)) {
    weeks.push(completeWeek(buildNextWeek(inputs, weeks.at(-1)), adherence));
  }
  return weeks;
}

/** Returns `[day, type, targetDistanceM]` for each workout of `week`. */
export function summariseWorkouts(week) {
  return week.workouts.map(({ day, type, targetDistanceM }) => [day, type, targetDistanceM]);
}

export function listWorkoutValues(week, propertyName) {
  return week.workouts.map((workout) => workout[propertyName]);
}
