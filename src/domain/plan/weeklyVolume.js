/**
 * A week's distance before the floor and the ceiling, with its explanation.
 *
 * @typedef {object} Volume
 * @property {number} distanceM
 * @property {string} reason The rule that gave distanceM.
 * @property {number} basisDistanceM The distance that the rule started from.
 */

import { clamp } from '@/domain/math';
import { calculateDistanceM } from '@/domain/speed';
import { SECONDS_PER_MINUTE } from '@/domain/units';

import { reachesTarget } from './matchRuns';
import { roundPlanDistance } from './planDistance';
import { isWorkoutOpen } from './workoutState';

const FIRST_WEEK_LIMITS_M = { min: 15000, max: 60000 };
const GROWTH_FACTOR = 1.1;
const REDUCTION_FACTOR = 0.8;
// A run continues for a few seconds after its last step, which is not exceeding the plan.
const AS_PLANNED_TOLERANCE_FACTOR = 1.02;
// The reasons with which the weekly rule can give less than the previous week's plan.
const SHRINKING_REASONS = ['belowPlan', 'noRuns', 'floor'];

export function createVolume(reason, basisDistanceM, factor = 1) {
  return { reason, basisDistanceM, distanceM: roundPlanDistance(basisDistanceM * factor) };
}

export function calculateFirstWeekDistanceM({ longestRunMin, runsPerWeek }, easyKmh) {
  const distanceM = calculateDistanceM(easyKmh, longestRunMin * runsPerWeek * SECONDS_PER_MINUTE);
  return roundPlanDistance(clamp(distanceM, FIRST_WEEK_LIMITS_M.min, FIRST_WEEK_LIMITS_M.max));
}

/** max(actual × 0.8, min(actual × 1.1, planned × 1.1)), or planned × 0.8 without a run. */
function applyWeeklyRule({ plannedDistanceM, actualDistanceM }) {
  if (actualDistanceM === 0) return createVolume('noRuns', plannedDistanceM, REDUCTION_FACTOR);

  const increase = createVolume('increase', actualDistanceM, GROWTH_FACTOR);
  const upperBound = createVolume('limitedIncrease', plannedDistanceM, GROWTH_FACTOR);
  const lowerBound = createVolume('overshoot', actualDistanceM, REDUCTION_FACTOR);
  if (increase.distanceM < plannedDistanceM) return { ...increase, reason: 'belowPlan' };
  if (lowerBound.distanceM > upperBound.distanceM) return lowerBound;
  if (actualDistanceM > plannedDistanceM * AS_PLANNED_TOLERANCE_FACTOR) return upperBound;
  return { ...increase, distanceM: Math.min(increase.distanceM, upperBound.distanceM) };
}

/** @returns {Volume} The volume that follows previousWeek when no race is near. */
export function calculateNextVolume(previousWeek) {
  const { startDay, plannedDistanceM, actualDistanceM, fullDistanceM } = previousWeek;
  const volume = applyWeeklyRule(previousWeek);
  const wasShortWeek = startDay !== null && startDay > 0;
  const isFullWeekDue =
    wasShortWeek && (actualDistanceM === 0 || reachesTarget(actualDistanceM, plannedDistanceM));
  return isFullWeekDue && volume.distanceM < fullDistanceM
    ? createVolume('firstFullWeek', fullDistanceM)
    : volume;
}

/** Returns the distance that the taper and the recovery week are shares of. */
export function getPreTaperDistanceM({ phase, basisDistanceM, fullDistanceM }) {
  return phase === 'build' ? fullDistanceM : basisDistanceM;
}

export function canKeepLastWeekDistance(week) {
  return (
    week.state === 'current' &&
    SHRINKING_REASONS.includes(week.volumeReason) &&
    week.fullDistanceM < week.previousFullDistanceM &&
    week.workouts.some(isWorkoutOpen)
  );
}
