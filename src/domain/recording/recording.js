/**
 * The complete state of an unfinished run: immutable, serialisable as JSON and bounded in size.
 * A function without a nowMs parameter acts at the time of the last advanceRecording.
 *
 * @typedef {object} Recording
 * @property {number} id The Run row's id, added once that row exists.
 * @property {'treadmill'|'outdoor'} mode
 * @property {string} localDate
 * @property {number} weightKg
 * @property {string|null} workoutType Null for a free run.
 * @property {import('./runTimer').RunTimer} timer
 * @property {import('./guidance').Guidance|null} guidance Null for a free run.
 * @property {import('./openSegment').OpenSegment|null} segment Null outdoors.
 * @property {import('./outdoorRecording').Track|null} track Null on a treadmill.
 * @property {import('./interruptedRun').Interruption|null} interruption
 * @property {boolean} hasFinishFailed Set from a failed finish until the resume.
 * @property {import('./pendingRows').PendingRows} pendingRows
 */

import { toLocalDate } from '@/domain/calendar';

import { hasCurrentStep, startGuidance, toStepRow } from './guidance';
import { getTreadmillTotals, openFirstSegment } from './openSegment';
import {
  advanceOutdoor,
  calculateFinalOutdoorKcal,
  endOutdoorStep,
  getOutdoorTotals,
  INITIAL_TRACK,
} from './outdoorRecording';
import { NO_PENDING_ROWS } from './pendingRows';
import { advanceTimer, getElapsedSec, pauseTimer, resumeTimer, startTimer } from './runTimer';
import { advanceTreadmill, endTreadmillStep } from './treadmillRecording';

/**
 * A guided run has `workout` (`{ type, steps }`). A free treadmill run has `settings`
 * (`{ speedKmh, inclinePct }`).
 */
export function startRecording({ mode, weightKg, workout, settings, nowMs }) {
  const isTreadmill = mode === 'treadmill';
  return {
    mode,
    localDate: toLocalDate(nowMs),
    weightKg,
    workoutType: workout?.type ?? null,
    timer: startTimer(nowMs),
    guidance: workout ? startGuidance(workout.steps) : null,
    segment: isTreadmill ? openFirstSegment(workout?.steps[0] ?? settings) : null,
    track: isTreadmill ? null : INITIAL_TRACK,
    interruption: null,
    hasFinishFailed: false,
    pendingRows: NO_PENDING_ROWS,
  };
}

export function advanceRecording(recording, nowMs) {
  const advanced = { ...recording, timer: advanceTimer(recording.timer, nowMs) };
  return recording.mode === 'treadmill' ? advanceTreadmill(advanced) : advanceOutdoor(advanced);
}

export function pauseRecording(recording) {
  return { ...recording, timer: pauseTimer(recording.timer) };
}

export function resumeRecording(recording) {
  const timer = resumeTimer(recording.timer);
  return { ...recording, timer, interruption: null, hasFinishFailed: false };
}

export function skipCurrentStep(recording) {
  if (!hasCurrentStep(recording.guidance)) return recording;
  const endStep = recording.mode === 'treadmill' ? endTreadmillStep : endOutdoorStep;
  return endStep(recording, getElapsedSec(recording.timer));
}

/** Returns `{ durationSec, distanceM, kcal }` so far. */
export function getLiveTotals({ mode, timer, segment, track, weightKg }) {
  const totals =
    mode === 'treadmill' ? getTreadmillTotals(segment, weightKg) : getOutdoorTotals(track);
  return { durationSec: getElapsedSec(timer), ...totals };
}

/** Returns the totals to store if the run ends now. */
export function getFinalTotals(recording) {
  const totals = getLiveTotals(recording);
  if (recording.mode === 'treadmill') return totals;
  return { ...totals, kcal: calculateFinalOutdoorKcal(recording) };
}

/** Returns the rows that a save writes: the pending ones, the open segment and the open step. */
export function getRowsToSave({ pendingRows, segment, guidance, timer }) {
  const openSteps = hasCurrentStep(guidance) ? [toStepRow(guidance, getElapsedSec(timer))] : [];
  return {
    segments: pendingRows.segments.concat(segment ?? []),
    steps: pendingRows.steps.concat(openSteps),
    trackPoints: pendingRows.trackPoints,
  };
}
