import { DISTANCE_INCREMENT_M, roundPlanDistance } from '@/domain/plan/planDistance';
import { calculateDistanceM, calculateDurationSec } from '@/domain/speed';
import { SECONDS_PER_MINUTE } from '@/domain/units';

import { createStep, repeatSteps, sumStepDistanceM } from './createSteps';
import { createWalkBreak, getMaxUnbrokenSec, needsWalkBreak } from './walkBreaks';

const MIN_RACE_PACE_RUN_M = 12000;
const RACE_PACE_SHARE = 0.2;

/** Covers distanceM at speedKmh, with as few walk breaks as the runner's ability allows. */
function buildSteadySteps({ kind, speedKmh, distanceM }, ability) {
  const runSec = Math.floor(ability.continuousRunMin) * SECONDS_PER_MINUTE;
  const cycle = [createStep(kind, speedKmh, { durationSec: runSec }), createWalkBreak(ability)];
  const excessM = Math.max(0, distanceM - calculateDistanceM(speedKmh, getMaxUnbrokenSec(ability)));
  const cycleSteps = repeatSteps(cycle, Math.ceil(Math.round(excessM) / sumStepDistanceM(cycle)));
  const remainingM = roundPlanDistance(distanceM - sumStepDistanceM(cycleSteps));
  const finalM = Math.max(DISTANCE_INCREMENT_M, remainingM);
  return [...cycleSteps, createStep(kind, speedKmh, { distanceM: finalM })];
}

export function buildEasySteps(distanceM, ability) {
  return buildSteadySteps({ kind: 'easy', speedKmh: ability.speeds.easyKmh, distanceM }, ability);
}

export function buildLongSteps(distanceM, ability) {
  const { easyKmh, racePaceKmh } = ability.speeds;
  if (racePaceKmh === null || distanceM < MIN_RACE_PACE_RUN_M) {
    return buildEasySteps(distanceM, ability);
  }

  const racePaceM = roundPlanDistance(distanceM * RACE_PACE_SHARE);
  const unbrokenSec =
    calculateDurationSec(distanceM - racePaceM, easyKmh) +
    calculateDurationSec(racePaceM, racePaceKmh);
  const finalSteps = [
    ...(needsWalkBreak(unbrokenSec, ability) ? [createWalkBreak(ability)] : []),
    ...buildSteadySteps({ kind: 'racePace', speedKmh: racePaceKmh, distanceM: racePaceM }, ability),
  ];
  return [...buildEasySteps(distanceM - sumStepDistanceM(finalSteps), ability), ...finalSteps];
}
