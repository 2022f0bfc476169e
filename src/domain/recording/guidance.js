/**
 * The position of a guided run in its workout.
 *
 * @typedef {object} Guidance
 * @property {import('@/domain/workoutSteps').WorkoutStep[]} steps As planned.
 * @property {number} stepIndex Equals steps.length once the workout is complete.
 * @property {number} stepStartSec
 * @property {number} stepStartDistanceM
 * @property {Object<string, number>} speedKmhByKind The speeds that the runner changed.
 */

import { roundUp } from '@/domain/math';

import { getDistanceAtSec, getSecAtDistance } from './leg';

export function startGuidance(steps) {
  return { steps, stepIndex: 0, stepStartSec: 0, stepStartDistanceM: 0, speedKmhByKind: {} };
}

/** Returns false for a free run (`guidance` is null) and after the last step. */
export function hasCurrentStep(guidance) {
  return guidance !== null && guidance.stepIndex < guidance.steps.length;
}

/** Returns the step at the speed to run it, or null when stepIndex is past the last step. */
export function getStep(guidance, stepIndex = guidance.stepIndex) {
  const step = guidance.steps[stepIndex];
  if (!step) return null;
  return { ...step, speedKmh: guidance.speedKmhByKind[step.kind] ?? step.speedKmh };
}

/** Sets the speed of the current step and of its later repeats. */
export function overrideStepSpeed(guidance, speedKmh) {
  const { kind } = getStep(guidance);
  return { ...guidance, speedKmhByKind: { ...guidance.speedKmhByKind, [kind]: speedKmh } };
}

/**
 * Returns the whole second at which the current step ends if `leg` continues, or Infinity if it
 * never does. A distance step rounds up, so that it covers at least its distance.
 */
export function findStepEndSec(guidance, leg) {
  if (!hasCurrentStep(guidance)) return Infinity;
  const step = getStep(guidance);
  if (step.durationSec) return guidance.stepStartSec + Math.ceil(step.durationSec);
  return roundUp(getSecAtDistance(leg, guidance.stepStartDistanceM + step.distanceM));
}

export function startNextStep(guidance, leg, startSec) {
  return {
    ...guidance,
    stepIndex: guidance.stepIndex + 1,
    stepStartSec: startSec,
    stepStartDistanceM: getDistanceAtSec(leg, startSec),
  };
}

/**
 * A step can start between two fixes, before its start distance is known. This removes from the
 * step the part of `leg` that was run before it.
 */
export function correctStepStart(guidance, leg) {
  if (!hasCurrentStep(guidance) || guidance.stepStartSec <= leg.startSec) return guidance;
  const stepStartDistanceM = getDistanceAtSec(leg, Math.min(guidance.stepStartSec, leg.endSec));
  return { ...guidance, stepStartDistanceM };
}

/** Returns the RunStep row of the current step. */
export function toStepRow(guidance, endSec) {
  return { stepIndex: guidance.stepIndex, startSec: guidance.stepStartSec, endSec };
}
