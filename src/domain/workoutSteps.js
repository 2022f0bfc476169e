/**
 * A workout is a flat array of steps, stored in PlannedWorkout.segmentsJson.
 *
 * @typedef {object} WorkoutStep
 * @property {'warmup'|'easy'|'tempo'|'fast'|'racePace'|'bestEffort'|'run'|'recover'|'walk'|'cooldown'} kind
 * @property {number} speedKmh
 * @property {number} inclinePct
 * @property {number} [distanceM] The step's length. Exactly one of distanceM and durationSec is set.
 * @property {number} [durationSec]
 * @property {number} [repeatIndex] Zero-based; set on the steps of a repeated block.
 * @property {number} [repeatCount] Set together with repeatIndex.
 */

import { calculateCalories } from './calories';
import { sumBy } from './math';
import { calculateDistanceM, calculateDurationSec, roundToTreadmillSpeed } from './speed';

const LOW_EFFORT_STEP_KINDS = ['warmup', 'recover', 'walk', 'cooldown'];

export function isWorkStep(step) {
  return !LOW_EFFORT_STEP_KINDS.includes(step.kind);
}

export function getStepDistanceM(step) {
  return step.distanceM ?? calculateDistanceM(step.speedKmh, step.durationSec);
}

export function getStepDurationSec(step) {
  return step.durationSec ?? calculateDurationSec(step.distanceM, step.speedKmh);
}

/** Returns `steps` at the speeds that a treadmill in `units` can be set to. */
export function roundStepSpeeds(steps, units) {
  return steps.map((step) => ({ ...step, speedKmh: roundToTreadmillSpeed(step.speedKmh, units) }));
}

/** Returns the totals of running `steps` at the speeds that the profile's units display. */
export function estimateWorkoutTotals(steps, { weightKg, units }) {
  const roundedSteps = roundStepSpeeds(steps, units);
  return {
    distanceM: sumBy(roundedSteps, getStepDistanceM),
    durationSec: sumBy(roundedSteps, getStepDurationSec),
    kcal: sumBy(roundedSteps, (step) =>
      calculateCalories({ ...step, durationSec: getStepDurationSec(step), weightKg }),
    ),
  };
}
