import { clamp } from '@/domain/math';
import { isBeginner } from '@/domain/plan/continuousRunning';
import { calculateDistanceM, calculateDurationSec } from '@/domain/speed';
import { SECONDS_PER_MINUTE } from '@/domain/units';
import { getStepDistanceM } from '@/domain/workoutSteps';

import { alternateSteps, createStep, sumStepDistanceM } from './createSteps';

const DURATION_INCREMENT_SEC = 30;
const MIN_WARMUP_SEC = 210;
const MIN_COOLDOWN_SEC = 210;
const BEGINNER_WALK_LIMITS_SEC = { min: 90, max: 180 };
// For a runner past the beginner stage, the walk-run is the week's lightest day.
const LIGHT_DAY_RUN_SEC = 240;
const LIGHT_DAY_WALK_LIMITS_SEC = { min: 60, max: 60 };

function roundDuration(durationSec, round = Math.round) {
  return Math.max(1, round(durationSec / DURATION_INCREMENT_SEC)) * DURATION_INCREMENT_SEC;
}

function createTimedStep(kind, speedKmh, distanceM) {
  const durationSec = roundDuration(calculateDurationSec(distanceM, speedKmh));
  return createStep(kind, speedKmh, { durationSec });
}

function getRepeatPattern(continuousRunMin) {
  return isBeginner(continuousRunMin)
    ? {
        maxRunSec: roundDuration(continuousRunMin * SECONDS_PER_MINUTE),
        walkLimitsSec: BEGINNER_WALK_LIMITS_SEC,
      }
    : { maxRunSec: LIGHT_DAY_RUN_SEC, walkLimitsSec: LIGHT_DAY_WALK_LIMITS_SEC };
}

/** Fits as many running steps as possible into availableM, then lengthens the walks between them. */
function buildRepeats(availableM, { speeds, continuousRunMin }) {
  const { easyKmh, walkKmh } = speeds;
  const { maxRunSec, walkLimitsSec } = getRepeatPattern(continuousRunMin);
  const availableRunSec = roundDuration(calculateDurationSec(availableM, easyKmh), Math.floor);
  const runStep = createStep('run', easyKmh, { durationSec: Math.min(maxRunSec, availableRunSec) });

  const runM = getStepDistanceM(runStep);
  const minWalkM = calculateDistanceM(walkKmh, walkLimitsSec.min);
  const repeatCount = Math.floor((availableM + minWalkM) / (runM + minWalkM));
  if (repeatCount <= 1) return [runStep];

  const availableWalkM = (availableM - repeatCount * runM) / (repeatCount - 1);
  const availableWalkSec = roundDuration(calculateDurationSec(availableWalkM, walkKmh), Math.floor);
  const walkSec = clamp(availableWalkSec, walkLimitsSec.min, walkLimitsSec.max);
  const walkStep = createStep('walk', walkKmh, { durationSec: walkSec });
  return alternateSteps(runStep, walkStep, repeatCount);
}

/** Every step is timed, so the steps cover distanceM only to within half a duration increment. */
export function buildWalkRunSteps(distanceM, ability) {
  const { warmupWalkKmh, cooldownWalkKmh } = ability.speeds;
  const reservedM =
    calculateDistanceM(warmupWalkKmh, MIN_WARMUP_SEC) +
    calculateDistanceM(cooldownWalkKmh, MIN_COOLDOWN_SEC);
  const repeats = buildRepeats(distanceM - reservedM, ability);

  const remainingM = distanceM - sumStepDistanceM(repeats);
  const warmup = createTimedStep('warmup', warmupWalkKmh, remainingM / 2);
  const cooldownM = remainingM - getStepDistanceM(warmup);
  return [warmup, ...repeats, createTimedStep('cooldown', cooldownWalkKmh, cooldownM)];
}
