import { parseLocalDate } from '@/domain/calendar';
import { AGE_LIMITS_YEARS, HEIGHT_LIMITS_CM } from '@/domain/profileLimits';
import { i18n } from '@/shared/i18n/i18n';
import { formatHeight } from '@/shared/utils/formatHeight';
import { createFeetAndInchesRule, createNumberRule } from '@/shared/utils/validateInput';

export function createHeightRule(units) {
  const createRule = units === 'mi' ? createFeetAndInchesRule : createNumberRule;
  const rangeMessage = i18n.t('profile.body.heightRange', {
    min: formatHeight(HEIGHT_LIMITS_CM.min, units),
    max: formatHeight(HEIGHT_LIMITS_CM.max, units),
  });
  return createRule({ ...HEIGHT_LIMITS_CM, rangeMessage });
}

export function createBirthYearRule(today) {
  const year = parseLocalDate(today).getFullYear();
  const limits = { min: year - AGE_LIMITS_YEARS.max, max: year - AGE_LIMITS_YEARS.min };
  const rangeMessage = i18n.t('profile.body.birthYearRange', limits);
  return createNumberRule({ ...limits, isInteger: true, rangeMessage });
}
