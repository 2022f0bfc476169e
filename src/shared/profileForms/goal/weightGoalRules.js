import { toLocalDate } from '@/domain/calendar';

import { parseWeightKg } from '../weightText';
import { createTargetLossRule, validateTargetDate } from './goalRules';
import { findGoalChanges } from './goalValues';

/**
 * Returns the rules of a weight goal's fields; each receives its value and all the form's values.
 * A stored goal whose loss is unchanged keeps its progress, so only its remainder must fit the date.
 */
export function createWeightGoalRules({ body, storedGoal, units, today }) {
  const validateNewLoss = createTargetLossRule(body, units);

  function keepsProgress(values) {
    if (!storedGoal) return false;
    return findGoalChanges(storedGoal, values, { units, today }).targetLossKg === undefined;
  }

  function validateLoss(text, values) {
    return keepsProgress(values) || validateNewLoss(text);
  }

  function validateDate(date, values) {
    const targetDate = toLocalDate(date);
    if (keepsProgress(values)) {
      if (targetDate === storedGoal.targetDate) return true;
      return validateTargetDate({ targetDate, lossKg: storedGoal.remainingLossKg, today, units });
    }
    // An invalid loss has its own message, so the date is checked without it.
    const isLossValid = validateNewLoss(values.targetLoss) === true;
    const lossKg = isLossValid ? parseWeightKg(values.targetLoss, units) : 0;
    return validateTargetDate({ targetDate, lossKg, today, units });
  }

  return { keepsProgress, validateLoss, validateDate };
}
