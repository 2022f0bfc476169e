import { predictRaceTime } from '@/domain/prediction';
import { RACE_DISTANCES_M } from '@/domain/raceDistances';
import { calculateSpeedKmh, roundToTreadmillSpeed, roundUpToTreadmillSpeed } from '@/domain/speed';

const DEFAULT_EASY_SPEED_KMH = 8;
const MAX_WALK_SPEED_KMH = 5.5;
const RECOVERY_SHARE_OF_EASY_SPEED = 0.75;
// Multiples of the reference 5K pace.
const PACE_FACTORS = { easy: 1.2, tempo: 1.06, bestEffort: 1, fast: 0.98 };
const DEFAULT_REFERENCE_SPEED_KMH = DEFAULT_EASY_SPEED_KMH * PACE_FACTORS.easy;
// A harder step stays at least this multiple of an easier one's speed, even if that was raised.
const MIN_SPEED_RATIO = 1.04;
// A run that is faster than all the others by more than this is taken to be mistyped.
const MAX_PLAUSIBLE_SPEED_RATIO = 1.5;

const WALK_RUN_SPEED_NAMES = {
  warmup: 'warmupWalkKmh',
  run: 'easyKmh',
  walk: 'walkKmh',
  cooldown: 'cooldownWalkKmh',
};

/** Returns the key of calculateTrainingSpeeds' result that a step of `stepKind` uses. */
export function getSpeedName(stepKind, workoutType) {
  return workoutType === 'walkrun' ? WALK_RUN_SPEED_NAMES[stepKind] : `${stepKind}Kmh`;
}

function raiseIfPlausible(referenceSpeedKmh, runSpeedKmh) {
  const maxPlausibleKmh =
    Math.max(referenceSpeedKmh, DEFAULT_REFERENCE_SPEED_KMH) * MAX_PLAUSIBLE_SPEED_RATIO;
  return runSpeedKmh > maxPlausibleKmh
    ? referenceSpeedKmh
    : Math.max(referenceSpeedKmh, runSpeedKmh);
}

/** Returns the 5K speed that all training speeds derive from. A slow run never lowers it. */
export function calculateReferenceSpeed(recent5kSec, qualifyingRuns) {
  const { fiveK } = RACE_DISTANCES_M;
  const enteredSpeedKmh = recent5kSec
    ? calculateSpeedKmh(fiveK, recent5kSec)
    : DEFAULT_REFERENCE_SPEED_KMH;
  const runSpeedsKmh = qualifyingRuns.map((run) =>
    calculateSpeedKmh(fiveK, predictRaceTime(run, fiveK)),
  );
  return runSpeedsKmh
    .sort((first, second) => first - second)
    .reduce(raiseIfPlausible, enteredSpeedKmh);
}

/**
 * A kept speed rises in proportion to the reference speed, but not past calculatedKmh: a runner who
 * sped up before a 5K test confirmed the gain would otherwise receive that gain twice.
 */
function adjustKeptSpeed(keptSpeed, calculatedKmh, referenceSpeedKmh) {
  const scaledKmh = (keptSpeed.speedKmh * referenceSpeedKmh) / keptSpeed.referenceSpeedKmh;
  return Math.max(keptSpeed.speedKmh, Math.min(scaledKmh, calculatedKmh));
}

/** The default reference is not a measurement, so a lower kept easyKmh takes priority over it. */
function limitReferenceSpeed(referenceSpeedKmh, easyKmh) {
  return referenceSpeedKmh === DEFAULT_REFERENCE_SPEED_KMH
    ? Math.min(referenceSpeedKmh, easyKmh * PACE_FACTORS.easy)
    : referenceSpeedKmh;
}

/**
 * Returns the speed of each kind of step. racePaceKmh is null unless the goal's pace lies between
 * easy and tempo, and always in the recovery week after a race.
 *
 * @param {object} inputs
 * @param {{speedName: string, speedKmh: number, referenceSpeedKmh: number}[]} inputs.keptSpeeds The
 *   speeds that the runner chose, each with the reference speed at the time of that choice.
 */
export function calculateTrainingSpeeds({ referenceSpeedKmh, keptSpeeds, goal, phase }) {
  function resolveSpeed(speedName, calculatedKmh) {
    const keptSpeed = keptSpeeds.find((candidate) => candidate.speedName === speedName);
    const speedKmh = keptSpeed
      ? adjustKeptSpeed(keptSpeed, calculatedKmh, referenceSpeedKmh)
      : calculatedKmh;
    return roundToTreadmillSpeed(speedKmh, 'km');
  }

  const easyKmh = resolveSpeed('easyKmh', referenceSpeedKmh / PACE_FACTORS.easy);

  function resolveHarderSpeed(stepKind, easierKmh) {
    const calculatedKmh = limitReferenceSpeed(referenceSpeedKmh, easyKmh) / PACE_FACTORS[stepKind];
    return resolveSpeed(
      getSpeedName(stepKind),
      Math.max(calculatedKmh, easierKmh * MIN_SPEED_RATIO),
    );
  }

  const tempoKmh = resolveHarderSpeed('tempo', easyKmh);
  const recoveryKmh = easyKmh * RECOVERY_SHARE_OF_EASY_SPEED;
  const walkKmh = resolveSpeed('walkKmh', Math.min(MAX_WALK_SPEED_KMH, recoveryKmh));
  const goalKmh =
    goal.kind === 'race' && phase !== 'recovery'
      ? calculateSpeedKmh(goal.raceDistanceM, goal.targetTimeSec)
      : null;
  const hasRacePace = goalKmh !== null && goalKmh > easyKmh && goalKmh < tempoKmh;

  return {
    easyKmh,
    tempoKmh,
    walkKmh,
    fastKmh: resolveHarderSpeed('fast', tempoKmh),
    bestEffortKmh: resolveHarderSpeed('bestEffort', tempoKmh),
    racePaceKmh: hasRacePace
      ? resolveSpeed('racePaceKmh', roundUpToTreadmillSpeed(goalKmh, 'km'))
      : null,
    recoverKmh: resolveSpeed('recoverKmh', recoveryKmh),
    warmupKmh: resolveSpeed('warmupKmh', easyKmh),
    cooldownKmh: resolveSpeed('cooldownKmh', easyKmh),
    warmupWalkKmh: resolveSpeed('warmupWalkKmh', walkKmh),
    cooldownWalkKmh: resolveSpeed('cooldownWalkKmh', walkKmh),
  };
}
