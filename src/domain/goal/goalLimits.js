import { addLocalDays, countDaysBetween, DAYS_PER_WEEK } from '@/domain/calendar';
import { roundToDecimals } from '@/domain/math';
import { RACE_DISTANCES_M } from '@/domain/raceDistances';

export const MIN_DAYS_TO_TARGET = 14;
export const MAX_WEEKLY_LOSS_KG = 1;
export const MIN_HEALTHY_BMI = 18.5;
// Shown as 0.5 kg or 1 lb.
export const MIN_LOSS_KG = 0.45;
// From about the world record to a brisk walk.
export const TARGET_TIME_LIMITS_HOURS = {
  [RACE_DISTANCES_M.half]: { min: 1, max: 4 },
  [RACE_DISTANCES_M.full]: { min: 2, max: 8 },
};
// A closer race date is allowed, with a warning.
export const TYPICAL_TRAINING_WEEKS = { [RACE_DISTANCES_M.half]: 10, [RACE_DISTANCES_M.full]: 16 };

const CM_PER_METRE = 100;
// Weights compare in whole grams, so that a floating-point error never refuses a limit itself.
const GRAM_DECIMAL_COUNT = 3;

/** Returns the first valid target date for losing lossKg. Without lossKg, that of a race. */
export function getEarliestTargetDate(today, lossKg = 0) {
  const weekCount = roundToDecimals(lossKg, GRAM_DECIMAL_COUNT) / MAX_WEEKLY_LOSS_KG;
  return addLocalDays(today, Math.max(MIN_DAYS_TO_TARGET, Math.ceil(weekCount * DAYS_PER_WEEK)));
}

/** Returns the largest loss that MAX_WEEKLY_LOSS_KG allows between today and targetDate. */
export function getMaxLossByDateKg(today, targetDate) {
  return (countDaysBetween(today, targetDate) / DAYS_PER_WEEK) * MAX_WEEKLY_LOSS_KG;
}

/** Returns the largest loss that ends at MIN_HEALTHY_BMI or above: 0 for someone already below. */
export function getMaxHealthyLossKg({ weightKg, heightCm }) {
  const minWeightKg = MIN_HEALTHY_BMI * (heightCm / CM_PER_METRE) ** 2;
  return Math.max(0, roundToDecimals(weightKg - minWeightKg, GRAM_DECIMAL_COUNT));
}
