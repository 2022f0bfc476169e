// Android suspends JS timers in the background, so active time is derived from timestamps.

/**
 * @typedef {object} RunTimer
 * @property {boolean} isPaused
 * @property {number} updatedAtMs The clock's time at the last update.
 * @property {number} clockOffsetMs The sum of the clock's backward moves. Adding it to a clock
 *   time gives a monotonic time.
 * @property {ActiveSpan} span
 * @property {ActiveSpan|null} previousSpan Kept for fixes that are delivered after a resume.
 *
 * @typedef {object} ActiveSpan A period without a pause, in monotonic time.
 * @property {number} startMs
 * @property {number} endMs
 * @property {number} startElapsedMs The active time before startMs.
 */

import { MS_PER_SECOND } from '@/domain/units';

function createSpan(startMs, startElapsedMs) {
  return { startMs, endMs: startMs, startElapsedMs };
}

function getElapsedMsAt(span, monotonicMs) {
  return span.startElapsedMs + Math.min(monotonicMs, span.endMs) - span.startMs;
}

export function startTimer(nowMs) {
  return {
    isPaused: false,
    updatedAtMs: nowMs,
    clockOffsetMs: 0,
    span: createSpan(nowMs, 0),
    previousSpan: null,
  };
}

export function getElapsedMs({ span }) {
  return getElapsedMsAt(span, span.endMs);
}

export function getElapsedSec(timer) {
  return Math.floor(getElapsedMs(timer) / MS_PER_SECOND);
}

export function advanceTimer(timer, nowMs) {
  const clockOffsetMs = timer.clockOffsetMs + Math.max(0, timer.updatedAtMs - nowMs);
  const span = timer.isPaused ? timer.span : { ...timer.span, endMs: nowMs + clockOffsetMs };
  return { ...timer, updatedAtMs: nowMs, clockOffsetMs, span };
}

/** Pauses at the last update. */
export function pauseTimer(timer) {
  return { ...timer, isPaused: true };
}

/** Resumes at the last update. */
export function resumeTimer(timer) {
  if (!timer.isPaused) return timer;
  const span = createSpan(timer.updatedAtMs + timer.clockOffsetMs, getElapsedMs(timer));
  return { ...timer, isPaused: false, span, previousSpan: timer.span };
}

/** Reverts the pause, so that the next advanceTimer counts the paused time as active. */
export function revertPause(timer) {
  return { ...timer, isPaused: false };
}

/**
 * Returns `{ monotonicMs, elapsedMs, spanStartMs }` for a clock time, or null when timestampMs is
 * before the start or inside a pause.
 */
export function locateTimestamp(timer, timestampMs) {
  // iOS reports fractions of a millisecond.
  const monotonicMs = Math.round(timestampMs + timer.clockOffsetMs);
  const span = monotonicMs >= timer.span.startMs ? timer.span : timer.previousSpan;
  if (!span || monotonicMs < span.startMs) return null;
  // Satellite time can be ahead of the phone's clock, so a running span has no upper bound.
  const isSpanRunning = span === timer.span && !timer.isPaused;
  if (monotonicMs > span.endMs && !isSpanRunning) return null;
  return { monotonicMs, elapsedMs: getElapsedMsAt(span, monotonicMs), spanStartMs: span.startMs };
}
