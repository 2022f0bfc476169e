import { calculateDistanceM } from './speed';
import { SECONDS_PER_MINUTE } from './units';

// ACSM metabolic equations. VO2 is in ml of oxygen per kg per minute; costs are per metre.
const RESTING_VO2 = 3.5;
const WALKING_OXYGEN_COST = { horizontal: 0.1, vertical: 1.8 };
const RUNNING_OXYGEN_COST = { horizontal: 0.2, vertical: 0.9 };
export const MIN_RUNNING_SPEED_KMH = 8;
const KCAL_PER_ML_OXYGEN = 0.005;

/**
 * Returns the gross kcal of a constant effort.
 *
 * distanceScale is corrected distance ÷ recorded distance. It scales the speed but not the choice
 * of equation: otherwise correcting 4.00 km to 3.95 km at 8 km/h would nearly halve the result.
 */
export function calculateCalories({
  speedKmh,
  inclinePct,
  durationSec,
  weightKg,
  distanceScale = 1,
}) {
  const oxygenCost = speedKmh < MIN_RUNNING_SPEED_KMH ? WALKING_OXYGEN_COST : RUNNING_OXYGEN_COST;
  const metresPerMinute = calculateDistanceM(speedKmh, SECONDS_PER_MINUTE) * distanceScale;
  const grade = inclinePct / 100;
  const vo2 = RESTING_VO2 + metresPerMinute * (oxygenCost.horizontal + oxygenCost.vertical * grade);
  return vo2 * weightKg * KCAL_PER_ML_OXYGEN * (durationSec / SECONDS_PER_MINUTE);
}
