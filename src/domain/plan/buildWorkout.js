/**
 * What the runner can do in one week.
 *
 * @typedef {object} Ability
 * @property {object} speeds The result of calculateTrainingSpeeds.
 * @property {number} continuousRunMin
 */

import { isWorkStep } from '@/domain/workoutSteps';

import { SUGGESTED_INCLINE_PCT, sumStepDurationSec } from './steps/createSteps';
import { buildEasySteps, buildLongSteps } from './steps/enduranceSteps';
import { buildIntervalSteps, buildTempoSteps, buildTest5kSteps } from './steps/qualitySteps';
import { buildWalkRunSteps } from './steps/walkRunSteps';

const STEP_BUILDERS = {
  easy: buildEasySteps,
  long: buildLongSteps,
  tempo: buildTempoSteps,
  interval: buildIntervalSteps,
  test5k: buildTest5kSteps,
  walkrun: buildWalkRunSteps,
};

/** @param {Ability} ability */
export function buildWorkout(type, distanceM, ability) {
  const steps = STEP_BUILDERS[type](distanceM, ability);
  return {
    type,
    targetDistanceM: distanceM,
    targetDurationSec: type === 'walkrun' ? sumStepDurationSec(steps) : null,
    speedKmh: steps.find(isWorkStep).speedKmh,
    inclinePct: SUGGESTED_INCLINE_PCT,
    steps,
  };
}
