import { calculateCalories } from './calories';
import { SECONDS_PER_HOUR } from './units';

const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;

// Mifflin-St Jeor equation, in kcal per day. The offset for 'x' is the mean of the other two.
const KCAL_PER_KG = 10;
const KCAL_PER_CM = 6.25;
const KCAL_PER_YEAR_OF_AGE = -5;
const OFFSET_KCAL_BY_SEX = { m: 5, f: -161, x: -78 };

export function calculateDailyRestingKcal({ weightKg, heightCm, ageYears, sex }) {
  return (
    KCAL_PER_KG * weightKg +
    KCAL_PER_CM * heightCm +
    KCAL_PER_YEAR_OF_AGE * ageYears +
    OFFSET_KCAL_BY_SEX[sex]
  );
}

/** Returns the gross kcal of a constant effort, and the part of it above resting energy. */
export function calculateCalorieBreakdown({ speedKmh, inclinePct, durationSec }, body) {
  const { weightKg } = body;
  const totalKcal = calculateCalories({ speedKmh, inclinePct, durationSec, weightKg });
  const restingKcal = (calculateDailyRestingKcal(body) * durationSec) / SECONDS_PER_DAY;
  // The two equations are independent, so restingKcal can exceed totalKcal at the lowest speeds.
  return { totalKcal, aboveRestingKcal: Math.max(0, totalKcal - restingKcal) };
}
