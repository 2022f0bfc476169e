import { LONGEST_RUN_LIMITS_MIN, RECENT_5K_LIMITS_MIN } from '@/domain/profileLimits';
import { SECONDS_PER_MINUTE } from '@/domain/units';
import { i18n } from '@/shared/i18n/i18n';
import { createDurationRule, createNumberRule } from '@/shared/utils/validateInput';

export function createLongestRunRule() {
  const rangeMessage = i18n.t('profile.fitness.longestRunRange', LONGEST_RUN_LIMITS_MIN);
  return createNumberRule({ ...LONGEST_RUN_LIMITS_MIN, isInteger: true, rangeMessage });
}

export function createRecent5kRule() {
  return createDurationRule({
    isOptional: true,
    min: RECENT_5K_LIMITS_MIN.min * SECONDS_PER_MINUTE,
    max: RECENT_5K_LIMITS_MIN.max * SECONDS_PER_MINUTE,
    rangeMessage: i18n.t('profile.fitness.recent5kRange', RECENT_5K_LIMITS_MIN),
  });
}
