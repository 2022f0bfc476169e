import {
  getEarliestTargetDate,
  getMaxHealthyLossKg,
  getMaxLossByDateKg,
  MAX_WEEKLY_LOSS_KG,
  MIN_DAYS_TO_TARGET,
  MIN_HEALTHY_BMI,
  MIN_LOSS_KG,
  TARGET_TIME_LIMITS_HOURS,
} from '@/domain/goal/goalLimits';
import { SECONDS_PER_HOUR, toDisplayWeight, toRoundedDisplayWeight } from '@/domain/units';
import { i18n } from '@/shared/i18n/i18n';
import { formatDayAndMonth } from '@/shared/utils/formatDate';
import { formatWeightLoss } from '@/shared/utils/formatGoal';
import { getUnitLabel } from '@/shared/utils/formatQuantity';
import { parseDecimal } from '@/shared/utils/parseInput';
import { createDurationRule, createNumberRule } from '@/shared/utils/validateInput';

/** Rounds down to one decimal, so that the maximum which a message names is itself valid. */
function toDisplayMaximum(lossKg, units) {
  return Math.floor(toDisplayWeight(lossKg, units) * 10) / 10;
}

/** `body` is the `{ weightKg, heightCm }` that the loss starts from. */
export function createTargetLossRule(body, units) {
  const unit = getUnitLabel('weight', units);
  const min = toRoundedDisplayWeight(MIN_LOSS_KG, units);
  const max = toDisplayMaximum(getMaxHealthyLossKg(body), units);
  const rangeMessage = i18n.t('profile.goal.lossTooSmall', { min, unit });
  const validateMinimum = createNumberRule({ min, max: Infinity, rangeMessage });

  return (text) => {
    if (max < min) return i18n.t('profile.goal.noHealthyLoss', { bmi: MIN_HEALTHY_BMI });
    if (parseDecimal(text).value > max) {
      return i18n.t('profile.goal.lossTooLarge', { max, unit, bmi: MIN_HEALTHY_BMI });
    }
    return validateMinimum(text);
  };
}

/** Returns true or the error message. targetDate is a localDate; a race has no lossKg. */
export function validateTargetDate({ targetDate, lossKg, today, units }) {
  const earliestDate = getEarliestTargetDate(today, lossKg);
  if (targetDate >= earliestDate) return true;

  const date = formatDayAndMonth(earliestDate, today);
  if (targetDate < getEarliestTargetDate(today)) {
    return i18n.t('profile.goal.dateTooSoon', { dayCount: MIN_DAYS_TO_TARGET, date });
  }
  return i18n.t('profile.goal.lossTooFast', {
    weeklyLoss: formatWeightLoss(MAX_WEEKLY_LOSS_KG, units),
    max: toDisplayMaximum(getMaxLossByDateKg(today, targetDate), units),
    unit: getUnitLabel('weight', units),
    date,
  });
}

export function validateCustomTime(texts, { raceDistanceM }) {
  const limitsHours = TARGET_TIME_LIMITS_HOURS[raceDistanceM];
  const validateDuration = createDurationRule({
    min: limitsHours.min * SECONDS_PER_HOUR,
    max: limitsHours.max * SECONDS_PER_HOUR,
    rangeMessage: i18n.t('profile.goal.targetTimeRange', limitsHours),
  });
  return validateDuration(texts);
}
