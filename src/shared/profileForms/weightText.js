import { fromDisplayWeight, toRoundedDisplayWeight } from '@/domain/units';
import { parseDecimal } from '@/shared/utils/parseInput';

export function toWeightText(weightKg, units) {
  return String(toRoundedDisplayWeight(weightKg, units));
}

/** Returns null when `text` is not a number. */
export function parseWeightKg(text, units) {
  const { value, errorCode } = parseDecimal(text);
  return errorCode ? null : fromDisplayWeight(value, units);
}

/** Returns the same weight in toUnits. Text that is not a number is returned unchanged. */
export function convertWeightText(text, { fromUnits, toUnits }) {
  const weightKg = parseWeightKg(text, fromUnits);
  return weightKg === null ? text : toWeightText(weightKg, toUnits);
}
