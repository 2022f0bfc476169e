import { addLocalDays, countDaysBetween } from '@/domain/calendar';
import { SUGGESTED_INCLINE_PCT } from '@/domain/plan/steps/createSteps';
import { METRES_PER_KM } from '@/domain/units';
import { estimateWorkoutTotals } from '@/domain/workoutSteps';

const KCAL_PER_KG = 7700;
const EASY_RUN_WINDOW_DAYS = 42;
// Half of the displayed decimal, so that logging the target as it is shown reaches it.
const TARGET_WEIGHT_TOLERANCE_KG = 0.05;

/** The workout types whose runs give the kcal per km of the remaining distance. */
export const EASY_WORKOUT_TYPES = ['easy', 'walkrun'];

export function getEasyRunRange(today) {
  return { fromDate: addLocalDays(today, -EASY_RUN_WINDOW_DAYS), toDate: today };
}

function getTargetKcal(goal) {
  return goal.targetLossKg * KCAL_PER_KG;
}

export function isWeightGoalAchieved(goal, burnedKcal) {
  return burnedKcal >= getTargetKcal(goal);
}

/** Returns null for a race goal. */
export function getTargetWeightKg(goal) {
  return goal.kind === 'weight' ? goal.startWeightKg - goal.targetLossKg : null;
}

export function hasReachedTargetWeight(goal, weightKg) {
  return goal.kind === 'weight' && weightKg <= getTargetWeightKg(goal) + TARGET_WEIGHT_TOLERANCE_KG;
}

/**
 * Divides the recorded totals instead of applying the formula to their mean speed, whose result
 * would jump by 80% between 8.0 and 7.9 km/h. Without easy runs, it estimates a planned one.
 */
export function calculateKcalPerKm({ easyRunTotals, easyKmh, profile }) {
  if (easyRunTotals.distanceM > 0) {
    return (easyRunTotals.kcal * METRES_PER_KM) / easyRunTotals.distanceM;
  }
  const step = { speedKmh: easyKmh, inclinePct: SUGGESTED_INCLINE_PCT, distanceM: METRES_PER_KM };
  return estimateWorkoutTotals([step], profile).kcal;
}

function getWeightGoalState({ goal, weightKg, today }) {
  if (goal.status === 'achieved') return 'achieved';
  if (hasReachedTargetWeight(goal, weightKg)) return 'weightReached';
  return today > goal.targetDate ? 'overdue' : 'active';
}

/**
 * burnedKcal is the total since goal.startDate. projectedDate is when dailyKcal would reach the
 * target, and projectedLossKg is what it would reach by goal.targetDate.
 */
export function calculateWeightProgress({
  goal,
  weightKg,
  burnedKcal,
  kcalPerKm,
  dailyKcal,
  today,
}) {
  const targetKcal = getTargetKcal(goal);
  const remainingKcal = Math.max(0, targetKcal - burnedKcal);
  const remainingDayCount = Math.max(0, countDaysBetween(today, goal.targetDate));
  return {
    state: getWeightGoalState({ goal, weightKg, today }),
    targetKcal,
    burnedKcal,
    burnedLossKg: burnedKcal / KCAL_PER_KG,
    remainingLossKg: remainingKcal / KCAL_PER_KG,
    remainingDistanceM: (remainingKcal / kcalPerKm) * METRES_PER_KM,
    projectedDate: addLocalDays(today, Math.ceil(remainingKcal / dailyKcal)),
    projectedLossKg: (burnedKcal + remainingDayCount * dailyKcal) / KCAL_PER_KG,
  };
}
