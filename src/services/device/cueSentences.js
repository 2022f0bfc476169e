import { roundToDecimals } from '@/domain/math';
import { calculatePaceSec } from '@/domain/speed';
import { METRES_PER_KM, splitDuration, toDisplayDistance } from '@/domain/units';
import { isWorkStep } from '@/domain/workoutSteps';
import { i18n } from '@/shared/i18n/i18n';
import { formatSpeed } from '@/shared/utils/formatQuantity';

// Speech engines read '7:05' as a time of day.
function spellDuration(durationSec) {
  return Object.entries(splitDuration(durationSec))
    .filter(([, count]) => count > 0)
    .map(([unitName, count]) => i18n.t(`device.speech.${unitName}`, { count }))
    .join(' ');
}

function spellStepLength({ distanceM, durationSec }, units) {
  if (durationSec) return spellDuration(durationSec);
  const isUnderOneKm = distanceM < METRES_PER_KM;
  if (isUnderOneKm && units === 'km') {
    return i18n.t('device.speech.metres', { count: Math.round(distanceM) });
  }
  // As on screen, 400 m is 0.25 miles.
  const count = roundToDecimals(toDisplayDistance(distanceM, units), isUnderOneKm ? 2 : 1);
  return i18n.t(`device.speech.${units}`, { count });
}

function spellStepName(step) {
  const name = i18n.t(`workout.steps.${step.kind}`);
  const isNumbered = step.repeatCount > 1 && isWorkStep(step);
  if (!isNumbered) return name;
  return i18n.t('device.speech.repeat', {
    step: name,
    number: step.repeatIndex + 1,
    total: step.repeatCount,
  });
}

function spellStepTarget({ speedKmh }, mode, units) {
  return mode === 'treadmill'
    ? formatSpeed(speedKmh, units).value
    : spellDuration(calculatePaceSec(speedKmh, units));
}

export function buildDistanceSentence({ unitCount, durationSec }, units) {
  return i18n.t('device.speech.distanceCue', {
    distance: i18n.t(`device.speech.${units}`, { count: unitCount }),
    duration: spellDuration(durationSec),
    pace: spellDuration(durationSec / unitCount),
  });
}

/** @param {'countdown'|'stepChange'|'workoutEnd'} cueKind */
export function buildStepSentence(cueKind, { mode, guidance }, units) {
  const { step, nextStep, remainingSec } = guidance;
  if (cueKind === 'workoutEnd') return i18n.t('device.speech.workoutComplete');
  if (cueKind === 'countdown') {
    return i18n.t(`device.speech.upcomingStep.${mode}`, {
      step: i18n.t(`workout.steps.${nextStep.kind}`),
      countdown: spellDuration(remainingSec),
      target: spellStepTarget(nextStep, mode, units),
    });
  }
  return i18n.t(`device.speech.currentStep.${mode}`, {
    step: spellStepName(step),
    target: spellStepTarget(step, mode, units),
    length: spellStepLength(step, units),
  });
}
