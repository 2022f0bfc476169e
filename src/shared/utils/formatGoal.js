import { splitDuration, toRoundedDisplayWeight } from '@/domain/units';
import { i18n } from '@/shared/i18n/i18n';

import { formatDuration, getUnitLabel } from './formatQuantity';
import { formatRaceName } from './formatWorkout';

/** Returns a target time as runners say it: '4:00' for four hours, or '3:59:30'. */
export function formatTargetTime(targetTimeSec) {
  const { hours, seconds } = splitDuration(targetTimeSec);
  const text = formatDuration(targetTimeSec);
  return hours > 0 && seconds === 0 ? text.replace(/:00$/, '') : text;
}

/** Returns '4 kg' or '4.5 kg'. */
export function formatWeightLoss(lossKg, units) {
  return `${toRoundedDisplayWeight(lossKg, units)} ${getUnitLabel('weight', units)}`;
}

/** Returns 'Sub-4:00 marathon' or 'Lose 4 kg'. */
export function formatGoalTitle(goal, units) {
  if (goal.kind === 'weight') {
    return i18n.t('common.goalTitles.weight', { loss: formatWeightLoss(goal.targetLossKg, units) });
  }
  return i18n.t('common.goalTitles.race', {
    time: formatTargetTime(goal.targetTimeSec),
    race: formatRaceName(goal.raceDistanceM).toLowerCase(),
  });
}
