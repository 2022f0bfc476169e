import { useController } from 'react-hook-form';

import { calculateGoalPace } from '@/domain/goal/goalPace';
import { calculatePaceSec, calculateSpeedKmh, getDisplaySpeedLimits } from '@/domain/speed';
import { fromDisplaySpeed, getUnitLengthM, SECONDS_PER_HOUR } from '@/domain/units';
import { useProfile } from '@/shared/hooks/useProfile';
import { i18n } from '@/shared/i18n/i18n';
import { formatSpeed, getUnitLabel } from '@/shared/utils/formatQuantity';
import { parseDecimal, parseDuration, toDurationTexts } from '@/shared/utils/parseInput';
import { createDurationRule, createSpeedRule } from '@/shared/utils/validateInput';

import { useCalculatorForm } from './useCalculatorForm';

function toPaceTexts(paceSec) {
  return toDurationTexts(paceSec, { hasHours: false });
}

/** Returns '60:00' and not '1:00:00', because the pace has no input for hours. */
function formatPaceLimit(paceSec) {
  const { minutes, seconds } = toPaceTexts(paceSec);
  return `${minutes}:${seconds}`;
}

function createPaceRule(units) {
  const speedLimits = getDisplaySpeedLimits(units);
  const min = Math.round(SECONDS_PER_HOUR / speedLimits.max);
  const max = Math.round(SECONDS_PER_HOUR / speedLimits.min);
  const rangeMessage = i18n.t('tools.speedPace.paceRange', {
    min: formatPaceLimit(min),
    max: formatPaceLimit(max),
    unit: getUnitLabel('pace', units),
  });
  return createDurationRule({ min, max, rangeMessage });
}

function validateEntry({ source, speed, pace }, units) {
  return source === 'speed' ? createSpeedRule(units)(speed) : createPaceRule(units)(pace);
}

/** Returns null for an invalid entry. */
function parseSpeedKmh(entry, units) {
  if (validateEntry(entry, units) !== true) return null;
  return entry.source === 'speed'
    ? fromDisplaySpeed(parseDecimal(entry.speed).value, units)
    : calculateSpeedKmh(getUnitLengthM(units), parseDuration(entry.pace).value);
}

function buildSpeedEntry(speed, units) {
  const speedKmh = parseSpeedKmh({ source: 'speed', speed }, units);
  const paceSec = speedKmh === null ? null : calculatePaceSec(speedKmh, units);
  return { source: 'speed', speed, pace: toPaceTexts(paceSec) };
}

function buildPaceEntry(pace, units) {
  const speedKmh = parseSpeedKmh({ source: 'pace', pace }, units);
  const speed = speedKmh === null ? '' : formatSpeed(speedKmh, units).value;
  return { source: 'pace', speed, pace };
}

/**
 * Speed and pace are one field, `{ source, speed, pace }`. `source` names the one that was typed.
 * The other is rounded, so results never derive from it.
 */
export function useSpeedPaceForm({ raceGoal, easyKmh }) {
  const { units } = useProfile();
  const prefillKmh = raceGoal ? calculateGoalPace(raceGoal, units).treadmillSpeedKmh : easyKmh;
  const { control } = useCalculatorForm({
    entry: buildSpeedEntry(formatSpeed(prefillKmh, units).value, units),
  });
  const { field, fieldState } = useController({
    control,
    name: 'entry',
    rules: { validate: (entry) => validateEntry(entry, units) },
  });

  return {
    entry: field.value,
    error: fieldState.error,
    speedKmh: parseSpeedKmh(field.value, units),
    changeSpeed: (speed) => field.onChange(buildSpeedEntry(speed, units)),
    changePace: (pace) => field.onChange(buildPaceEntry(pace, units)),
  };
}
