import { sumBy } from '@/domain/math';
import { getStepDistanceM, getStepDurationSec } from '@/domain/workoutSteps';

export const SUGGESTED_INCLINE_PCT = 1;

/** `length` is `{ distanceM }` or `{ durationSec }`. */
export function createStep(kind, speedKmh, length) {
  return { kind, speedKmh, inclinePct: SUGGESTED_INCLINE_PCT, ...length };
}

/** Returns `steps` repeatCount times. A single pass is not marked as a repeated block. */
export function repeatSteps(steps, repeatCount) {
  if (repeatCount === 1) return steps;
  return Array.from({ length: repeatCount }, (_, repeatIndex) =>
    steps.map((step) => ({ ...step, repeatIndex, repeatCount })),
  ).flat();
}

/** Omits the last restStep, because the cool-down follows. */
export function alternateSteps(workStep, restStep, repeatCount) {
  return repeatSteps([workStep, restStep], repeatCount).slice(0, -1);
}

export function sumStepDistanceM(steps) {
  return sumBy(steps, getStepDistanceM);
}

export function sumStepDurationSec(steps) {
  return sumBy(steps, getStepDurationSec);
}
