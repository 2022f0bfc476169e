import { roundPlanDistance } from '@/domain/plan/planDistance';
import { RACE_DISTANCES_M } from '@/domain/raceDistances';
import { calculateDistanceM, calculateDurationSec } from '@/domain/speed';
import { SECONDS_PER_MINUTE } from '@/domain/units';

import { alternateSteps, createStep, sumStepDistanceM, sumStepDurationSec } from './createSteps';
import { createWalkBreak, needsWalkBreak } from './walkBreaks';

// The warm-up's share of the distance outside the main steps. The cool-down takes the rest.
const WARMUP_SHARE = 0.6;

const TEMPO_WORK = { maxShare: 0.6, maxDurationSec: 30 * SECONDS_PER_MINUTE };
const TEMPO_INCREMENT_M = 500;

const INTERVAL_WORK = { maxShare: 0.4, maxDurationSec: 25 * SECONDS_PER_MINUTE };
const MIN_REPEAT_COUNT = 3;
const MAX_REPEAT_SEC = 5 * SECONDS_PER_MINUTE;
const SHORT_REPEAT = { fastM: 400, recoverM: 200 };
// Longest first. minWorkM is the total of fast running from which a repeat length is used.
const LONG_REPEATS = [
  { fastM: 1000, recoverM: 400, minWorkM: 5000 },
  { fastM: 800, recoverM: 400, minWorkM: 4000 },
  { fastM: 600, recoverM: 300, minWorkM: 3600 },
];

function calculateWorkDistanceM(distanceM, speedKmh, { maxShare, maxDurationSec }) {
  return Math.min(distanceM * maxShare, calculateDistanceM(speedKmh, maxDurationSec));
}

function addWarmupAndCooldown(mainSteps, distanceM, speeds) {
  const remainingM = roundPlanDistance(distanceM - sumStepDistanceM(mainSteps));
  const warmupM = roundPlanDistance(remainingM * WARMUP_SHARE);
  return [
    createStep('warmup', speeds.warmupKmh, { distanceM: warmupM }),
    ...mainSteps,
    createStep('cooldown', speeds.cooldownKmh, { distanceM: remainingM - warmupM }),
  ];
}

function createTempoStep(maxDistanceM, speedKmh) {
  const distanceM = Math.floor(maxDistanceM / TEMPO_INCREMENT_M) * TEMPO_INCREMENT_M;
  return createStep('tempo', speedKmh, { distanceM: Math.max(TEMPO_INCREMENT_M, distanceM) });
}

export function buildTempoSteps(distanceM, ability) {
  const { speeds, continuousRunMin } = ability;
  const workM = calculateWorkDistanceM(distanceM, speeds.tempoKmh, TEMPO_WORK);
  const steps = addWarmupAndCooldown([createTempoStep(workM, speeds.tempoKmh)], distanceM, speeds);
  if (!needsWalkBreak(sumStepDurationSec(steps), ability)) return steps;

  const continuousM = calculateDistanceM(speeds.tempoKmh, continuousRunMin * SECONDS_PER_MINUTE);
  const tempoStep = createTempoStep(Math.min(workM, continuousM), speeds.tempoKmh);
  const walkBreak = createWalkBreak(ability);
  return addWarmupAndCooldown([walkBreak, tempoStep, walkBreak], distanceM, speeds);
}

export function buildIntervalSteps(distanceM, { speeds }) {
  const workM = calculateWorkDistanceM(distanceM, speeds.fastKmh, INTERVAL_WORK);
  const isSuitable = ({ fastM, minWorkM }) =>
    workM >= minWorkM && calculateDurationSec(fastM, speeds.fastKmh) <= MAX_REPEAT_SEC;
  const { fastM, recoverM } = LONG_REPEATS.find(isSuitable) ?? SHORT_REPEAT;
  const mainSteps = alternateSteps(
    createStep('fast', speeds.fastKmh, { distanceM: fastM }),
    createStep('recover', speeds.recoverKmh, { distanceM: recoverM }),
    Math.max(MIN_REPEAT_COUNT, Math.floor(workM / fastM)),
  );
  return addWarmupAndCooldown(mainSteps, distanceM, speeds);
}

export function buildTest5kSteps(distanceM, { speeds }) {
  const testStep = createStep('bestEffort', speeds.bestEffortKmh, {
    distanceM: RACE_DISTANCES_M.fiveK,
  });
  return addWarmupAndCooldown([testStep], distanceM, speeds);
}
