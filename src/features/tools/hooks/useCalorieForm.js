import { parseLocalDate } from '@/domain/calendar';
import { calculateCalorieBreakdown } from '@/domain/restingEnergy';
import { fromDisplaySpeed, fromDisplayWeight, SECONDS_PER_MINUTE } from '@/domain/units';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { i18n } from '@/shared/i18n/i18n';
import { formatSpeed, formatWeight } from '@/shared/utils/formatQuantity';
import { parseDecimal } from '@/shared/utils/parseInput';
import {
  createInclineRule,
  createNumberRule,
  createSpeedRule,
  createWeightRule,
} from '@/shared/utils/validateInput';

import { useCalculatorForm } from './useCalculatorForm';

const DURATION_LIMITS_MIN = { min: 1, max: 600 };

function createRules(units) {
  return {
    speed: createSpeedRule(units),
    incline: createInclineRule(),
    minutes: createNumberRule({
      ...DURATION_LIMITS_MIN,
      rangeMessage: i18n.t('tools.calories.durationRange', DURATION_LIMITS_MIN),
    }),
    weight: createWeightRule(units),
  };
}

function calculateFromTexts(texts, { units, heightCm, birthYear, sex }, today) {
  const parseField = (fieldName) => parseDecimal(texts[fieldName]).value;
  const effort = {
    speedKmh: fromDisplaySpeed(parseField('speed'), units),
    inclinePct: parseField('incline'),
    durationSec: parseField('minutes') * SECONDS_PER_MINUTE,
  };
  const weightKg = fromDisplayWeight(parseField('weight'), units);
  const ageYears = parseLocalDate(today).getFullYear() - birthYear;
  return calculateCalorieBreakdown(effort, { weightKg, heightCm, ageYears, sex });
}

/** `calories` is null while an input is invalid. */
export function useCalorieForm(easyKmh) {
  const profile = useProfile();
  const today = useToday();
  const { control, texts } = useCalculatorForm({
    speed: formatSpeed(easyKmh, profile.units).value,
    incline: '1',
    minutes: '30',
    weight: formatWeight(profile.weightKg, profile.units).value,
  });
  const rules = createRules(profile.units);
  const isValid = Object.entries(rules).every(([name, validate]) => validate(texts[name]) === true);

  return { control, rules, calories: isValid ? calculateFromTexts(texts, profile, today) : null };
}
