import { getRaceKey } from '@/domain/raceDistances';
import { METRES_PER_KM, SECONDS_PER_MINUTE } from '@/domain/units';
import { isWorkStep } from '@/domain/workoutSteps';
import { i18n } from '@/shared/i18n/i18n';

import { formatDistance, formatDuration } from './formatQuantity';
import { joinWithDots } from './formatText';

const MAX_STEP_SHOWN_IN_SECONDS = 90;
const TYPES_NAMED_BY_REPEATS = ['interval', 'walkrun'];

function formatStepDistance(distanceM, units) {
  if (distanceM >= METRES_PER_KM) return formatDistance(distanceM, units).text;
  // A treadmill that counts miles shows 400 m as 0.25.
  return units === 'mi'
    ? formatDistance(distanceM, units, 2).text
    : `${Math.round(distanceM)} ${i18n.t('units.metres')}`;
}

function formatStepDuration(durationSec) {
  if (durationSec % SECONDS_PER_MINUTE === 0) {
    return `${durationSec / SECONDS_PER_MINUTE} ${i18n.t('units.minutes')}`;
  }
  return durationSec <= MAX_STEP_SHOWN_IN_SECONDS
    ? `${durationSec} ${i18n.t('units.seconds')}`
    : formatDuration(durationSec);
}

/** Returns '400 m', '1.5 km', '90 s', '5 min' or '2:30'. */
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
