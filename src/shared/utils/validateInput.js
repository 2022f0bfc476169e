// Each function returns a react-hook-form `validate` rule, which yields true or the error message.

import { WEIGHT_LIMITS_KG } from '@/domain/profileLimits';
import { getDisplaySpeedLimits, INCLINE_LIMITS_PCT } from '@/domain/speed';
import { toRoundedDisplayWeight } from '@/domain/units';
import { i18n } from '@/shared/i18n/i18n';

import { getUnitLabel } from './formatQuantity';
import { parseDecimal, parseDuration, parseFeetAndInches } from './parseInput';

function checkRange({ value, errorCode }, { min, max, isInteger, rangeMessage }) {
  if (errorCode === 'empty') return rangeMessage;
  if (errorCode) return i18n.t(`forms.errors.${errorCode}`);
  if (value < min || value > max) return rangeMessage;
  if (isInteger && !Number.isInteger(value)) return i18n.t('forms.errors.notWholeNumber');
  return true;
}

/** @param {{ min: number, max: number, isInteger?: boolean, rangeMessage: string }} limits */
export function createNumberRule(limits) {
  return (text) => checkRange(parseDecimal(text), limits);
}

/** min and max are in seconds. With isOptional, blank inputs are valid. */
export function createDurationRule({ isOptional = false, ...limits }) {
  return (texts) => {
    const parsed = parseDuration(texts);
    return (isOptional && parsed.errorCode === 'empty') || checkRange(parsed, limits);
  };
}

/** min and max are in centimetres. */
export function createFeetAndInchesRule(limits) {
  return (texts) => checkRange(parseFeetAndInches(texts), limits);
}

/** For a ChoiceField whose value is null until the user chooses. */
export function createChoiceRule(requiredMessage) {
  return (value) => value !== null || requiredMessage;
}

export function createSpeedRule(units) {
  const limits = getDisplaySpeedLimits(units);
  const unit = getUnitLabel('speed', units);
  return createNumberRule({
    ...limits,
    rangeMessage: i18n.t('forms.speedRange', { ...limits, unit }),
  });
}

export function createInclineRule() {
  const rangeMessage = i18n.t('forms.inclineRange', INCLINE_LIMITS_PCT);
  return createNumberRule({ ...INCLINE_LIMITS_PCT, rangeMessage });
}

export function createWeightRule(units) {
  // Rounded to the decimal that a weight is shown with, so that every stored weight is valid.
  const min = toRoundedDisplayWeight(WEIGHT_LIMITS_KG.min, units);
  const max = toRoundedDisplayWeight(WEIGHT_LIMITS_KG.max, units);
  const unit = getUnitLabel('weight', units);
  return createNumberRule({
    min,
    max,
    rangeMessage: i18n.t('forms.weightRange', { min, max, unit }),
  });
}
