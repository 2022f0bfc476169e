/**
 * What the screens, the cues and the notification know about an unfinished run. No value depends
 * on the profile's units.
 *
 * @typedef {object} LiveRun
 * @property {number} id
 * @property {'treadmill'|'outdoor'} mode
 * @property {'active'|'paused'} state
 * @property {string|null} workoutType Null for a free run.
 * @property {number} updatedAtMs The clock time at which the totals were computed.
 * @property {number} elapsedMs Active time.
 * @property {number} durationSec elapsedMs in whole seconds.
 * @property {number} distanceM Can fall by a few metres when a speed change is merged.
 * @property {number} kcal
 * @property {number} averageSpeedKmh
 * @property {number} speedKmh The treadmill's setting, or outdoors the mean of the last 10 s.
 * @property {number} inclinePct 0 outdoors.
 * @property {'searching'|'good'|'weak'|null} signal Null on a treadmill.
 * @property {LiveGuidance|null} guidance Null for a free run.
 * @property {import('./interruptedRun').Interruption|null} interruption
 * @property {boolean} hasFinishFailed
 *
 * @typedef {object} LiveGuidance
 * @property {WorkoutStep[]} steps As planned; the same array throughout the run.
 * @property {number} stepIndex Equals steps.length after the last step.
 * @property {WorkoutStep|null} step At the speed to run it. Null after the last step.
 * @property {WorkoutStep|null} nextStep Null from the last step on.
 * @property {number|null} remainingSec Whole seconds left of `step`; an estimate for an outdoor
 *   distance step. Null after the last step.
 * @property {number|null} remainingM Null unless `step` is a distance step.
 * @property {number} stepProgress From 0 to 1.
 *
 * @typedef {import('@/domain/workoutSteps').WorkoutStep} WorkoutStep
 */

import { calculateSpeedKmh } from '@/domain/speed';

import { findStepEndSec, getStep } from './guidance';
import { calculateCurrentSpeedKmh, getSignalState } from './outdoorMetrics';
import { getLiveTotals } from './recording';
import { getElapsedMs } from './runTimer';

function describeMovement({ mode, segment, track, timer }) {
  if (mode === 'treadmill') {
    return { speedKmh: segment.speedKmh, inclinePct: segment.inclinePct, signal: null };
  }
  const signal = getSignalState(track.filter.lastFix, getElapsedMs(timer));
  const isSpeedKnown = signal === 'good' && !timer.isPaused;
  const speedKmh = isSpeedKnown ? calculateCurrentSpeedKmh(track.speedSamples) : 0;
  return { speedKmh, inclinePct: 0, signal };
}

function describeGuidance(guidance, { durationSec, distanceM, speedKmh }) {
  const { steps, stepIndex, stepStartDistanceM } = guidance;
  const step = getStep(guidance);
  const position = { steps, stepIndex, step, nextStep: getStep(guidance, stepIndex + 1) };
  if (!step) return { ...position, remainingSec: null, remainingM: null, stepProgress: 1 };

  const projectedLeg = {
    startSec: durationSec,
    startDistanceM: distanceM,
    speedKmh: speedKmh > 0 ? speedKmh : step.speedKmh,
  };
  const remainingSec = findStepEndSec(guidance, projectedLeg) - durationSec;
  if (step.durationSec) {
    const stepProgress = 1 - remainingSec / step.durationSec;
    return { ...position, remainingSec, remainingM: null, stepProgress };
  }
  const remainingM = Math.max(0, stepStartDistanceM + step.distanceM - distanceM);
  return { ...position, remainingSec, remainingM, stepProgress: 1 - remainingM / step.distanceM };
}

/** @returns {LiveRun} */
export function toLiveRun(recording) {
  const { id, mode, workoutType, timer, guidance, interruption, hasFinishFailed } = recording;
  const metrics = { ...getLiveTotals(recording), ...describeMovement(recording) };
  return {
    id,
    mode,
    state: timer.isPaused ? 'paused' : 'active',
    workoutType,
    updatedAtMs: timer.updatedAtMs,
    elapsedMs: getElapsedMs(timer),
    ...metrics,
    averageSpeedKmh: calculateSpeedKmh(metrics.distanceM, metrics.durationSec),
    guidance: guidance && describeGuidance(guidance, metrics),
    interruption,
    hasFinishFailed,
  };
}
