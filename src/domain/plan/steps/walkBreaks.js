import { SECONDS_PER_MINUTE } from '@/domain/units';

import { createStep } from './createSteps';

const WALK_BREAK_SEC = 60;
// The multiple of continuousRunMin that may be run without a walk break.
const MAX_UNBROKEN_FACTOR = 1.5;

export function getMaxUnbrokenSec({ continuousRunMin }) {
  return continuousRunMin * MAX_UNBROKEN_FACTOR * SECONDS_PER_MINUTE;
}

export function needsWalkBreak(durationSec, ability) {
  return Math.round(durationSec) > getMaxUnbrokenSec(ability);
}

export function createWalkBreak({ speeds }) {
  return createStep('walk', speeds.walkKmh, { durationSec: WALK_BREAK_SEC });
}
