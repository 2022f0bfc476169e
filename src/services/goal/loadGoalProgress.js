import { calculateDailyMeanKcal } from '@/domain/goal/calorieTargets';
import { countDaysToRace, findRaceRun, isRaceDay, isRaceOver } from '@/domain/goal/raceGoal';
import { buildPrediction } from '@/domain/goal/racePrediction';
import {
  calculateKcalPerKm,
  calculateWeightProgress,
  getEasyRunRange,
} from '@/domain/goal/weightGoal';
import { getPredictionRange } from '@/domain/prediction';
import { loadTrainingSpeeds } from '@/services/plan/loadTrainingSpeeds';
import { selectGoalEffort } from '@/storage/bestEffortRepository';
import { selectBaseline } from '@/storage/profileRepository';
import { selectRunsInRange } from '@/storage/runRepository';
import {
  selectEasyRunTotals,
  selectQualifyingRuns,
  selectRunTotals,
} from '@/storage/runStatisticsRepository';

async function loadWeightProgress(connection, { goal, week, profile, today }) {
  const { kcal: burnedKcal } = await selectRunTotals(connection, { fromDate: goal.startDate });
  const easyRunTotals = await selectEasyRunTotals(connection, getEasyRunRange(today));
  const { easyKmh } = await loadTrainingSpeeds(connection);
  return calculateWeightProgress({
    goal,
    weightKg: profile.weightKg,
    burnedKcal,
    kcalPerKm: calculateKcalPerKm({ easyRunTotals, easyKmh, profile }),
    dailyKcal: calculateDailyMeanKcal(week, profile),
    today,
  });
}

export async function loadRaceRun(connection, goal) {
  const raceDay = { fromDate: goal.targetDate, toDate: goal.targetDate };
  return findRaceRun(goal, await selectRunsInRange(connection, raceDay));
}

async function loadRaceProgress(connection, { goal, today }) {
  const { recent5kSec } = await selectBaseline(connection);
  const qualifyingRuns = await selectQualifyingRuns(connection, getPredictionRange(today));
  const hasRaceDayBegun = isRaceDay(goal, today) || isRaceOver(goal, today);
  const raceRun = hasRaceDayBegun ? await loadRaceRun(connection, goal) : null;
  return {
    prediction: buildPrediction(qualifyingRuns, recent5kSec),
    goalEffort: goal.status === 'achieved' ? await selectGoalEffort(connection, goal) : null,
    raceRun,
    isRaceFinished: raceRun !== null || isRaceOver(goal, today),
    daysToRace: countDaysToRace(goal, today),
  };
}

/** `inputs` is `{ goal, week, profile, today }`. The shape of the result depends on goal.kind. */
export function loadGoalProgress(connection, inputs) {
  return inputs.goal.kind === 'weight'
    ? loadWeightProgress(connection, inputs)
    : loadRaceProgress(connection, inputs);
}
