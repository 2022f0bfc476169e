import {
  calculateGoalPace,
  CUSTOM_DISTANCE_LIMITS,
  getGoalTimeLimitsSec,
} from '@/domain/goal/goalPace';
import { getRaceKey, RACE_DISTANCES_M } from '@/domain/raceDistances';
import { fromDisplayDistance } from '@/domain/units';
import { useProfile } from '@/shared/hooks/useProfile';
import { i18n } from '@/shared/i18n/i18n';
import { formatDuration, getUnitLabel } from '@/shared/utils/formatQuantity';
import { parseDecimal, parseDuration, toDurationTexts } from '@/shared/utils/parseInput';
import { createDurationRule, createNumberRule } from '@/shared/utils/validateInput';

import { useCalculatorForm } from './useCalculatorForm';

const PREFILL_WITHOUT_RACE_GOAL = { distanceM: RACE_DISTANCES_M.fiveK, durationSec: 1800 };
const CUSTOM_DISTANCE_PREFILL = { km: '15', mi: '10' };

function createCustomDistanceRule(units) {
  const rangeMessage = i18n.t('tools.goalPace.distanceRange', {
    ...CUSTOM_DISTANCE_LIMITS,
    unit: getUnitLabel('distance', units),
  });
  return createNumberRule({ ...CUSTOM_DISTANCE_LIMITS, rangeMessage });
}

/** Returns null for an invalid custom distance. */
function getSelectedDistanceM({ distanceKey, customDistance }, units) {
  if (distanceKey !== 'custom') return RACE_DISTANCES_M[distanceKey];
  if (createCustomDistanceRule(units)(customDistance) !== true) return null;
  return fromDisplayDistance(parseDecimal(customDistance).value, units);
}

/** While the distance is invalid, the time has no limits to check; the distance shows the error. */
function validateGoalTime(texts, units) {
  const distanceM = getSelectedDistanceM(texts, units);
  if (distanceM === null) return true;
  const { min, max } = getGoalTimeLimitsSec(distanceM, units);
  const rangeMessage = i18n.t('tools.goalPace.timeRange', {
    min: formatDuration(min),
    max: formatDuration(max),
  });
  return createDurationRule({ min, max, rangeMessage })(texts.goalTime);
}

/** goalPace is null while an input is invalid. */
export function useGoalPaceForm(raceGoal) {
  const { units } = useProfile();
  const prefill = raceGoal ?? PREFILL_WITHOUT_RACE_GOAL;
  const { control, texts } = useCalculatorForm({
    distanceKey: getRaceKey(prefill.distanceM),
    customDistance: CUSTOM_DISTANCE_PREFILL[units],
    goalTime: toDurationTexts(prefill.durationSec),
  });

  const distanceM = getSelectedDistanceM(texts, units);
  const durationSec = parseDuration(texts.goalTime).value;
  const rules = {
    customDistance: createCustomDistanceRule(units),
    goalTime: (goalTime, currentTexts) => validateGoalTime(currentTexts, units),
  };
  const isValid = distanceM !== null && validateGoalTime(texts, units) === true;

  return {
    control,
    rules,
    isCustomDistance: texts.distanceKey === 'custom',
    goalPace: isValid ? calculateGoalPace({ distanceM, durationSec }, units) : null,
  };
}
