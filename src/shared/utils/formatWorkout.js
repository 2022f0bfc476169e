import { roundToDecimals } from '@/domain/math';
import { getRaceKey } from '@/domain/raceDistances';
import { SECONDS_PER_MINUTE, toDisplayDistance } from '@/domain/units';
import { isWorkStep } from '@/domain/workoutSteps';
import { i18n } from '@/shared/i18n/i18n';

import { getUnitLabel } from './formatQuantity';
import { joinWithDots } from './formatText';

const MAX_STEP_SHOWN_IN_SECONDS = 90;
const TYPES_NAMED_BY_REPEATS = ['interval', 'walkrun'];

function formatStepDistance(distanceM, units) {
  const distance = toDisplayDistance(distanceM, units);
  if (units === 'km' && distance < 1) return `${Math.round(distanceM)} ${i18n.t('units.metres')}`;
  // A treadmill that counts miles shows 400 m as 0.25.
  return `${roundToDecimals(distance, distance < 1 ? 2 : 1)} ${getUnitLabel('distance', units)}`;
}

function formatStepDuration(durationSec) {
  const durationMin = durationSec / SECONDS_PER_MINUTE;
  return durationSec <= MAX_STEP_SHOWN_IN_SECONDS && !Number.isInteger(durationMin)
    ? `${durationSec} ${i18n.t('units.seconds')}`
    : `${roundToDecimals(durationMin, 1)} ${i18n.t('units.minutes')}`;
}

/** Returns '400 m', '1 km', '0.25 mi', '90 s' or '2.5 min'. */
export function formatStepLength({ distanceM, durationSec }, units) {
  return distanceM ? formatStepDistance(distanceM, units) : formatStepDuration(durationSec);
}

/** Returns '6 × 400 m' for the work step of a repeated block. */
export function formatRepeats(step, units) {
  return `${step.repeatCount} × ${formatStepLength(step, units)}`;
}

/** Returns 'Easy run' or 'Intervals · 6 × 400 m'. */
export function formatWorkoutTitle({ type, steps }, units) {
  const repeatedStep = steps.find((step) => step.repeatCount > 1 && isWorkStep(step));
  const isNamedByRepeats = TYPES_NAMED_BY_REPEATS.includes(type) && repeatedStep;
  return joinWithDots([
    i18n.t(`workout.types.${type}`),
    isNamedByRepeats && formatRepeats(repeatedStep, units),
  ]);
}

/** Returns 'Half marathon' for 21097, and likewise for the other RACE_DISTANCES_M. */
export function formatRaceName(raceDistanceM) {
  return i18n.t(`workout.races.${getRaceKey(raceDistanceM)}`);
}
