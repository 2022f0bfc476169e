/**
 * Marks a run from its recovery after a kill until it resumes.
 *
 * @typedef {object} Interruption
 * @property {number} stoppedAtMs The time of the last write before the kill.
 * @property {boolean} canCountGap Whether countInterruptionGap applies.
 */

import { MS_PER_SECOND, SECONDS_PER_HOUR } from '@/domain/units';

import { advanceRecording, pauseRecording, resumeRecording } from './recording';
import { revertPause } from './runTimer';

const ABANDONED_RUN_TIMEOUT_MS = 6 * SECONDS_PER_HOUR * MS_PER_SECOND;

// Android can end the location task's process after each batch of fixes. A write this recent
// therefore means that fixes kept arriving.
const LOCATION_TASK_TIMEOUT_MS = 30_000;

export function isRunAbandoned({ savedAtMs, nowMs }) {
  return nowMs - savedAtMs > ABANDONED_RUN_TIMEOUT_MS;
}

/**
 * Decides what happens to an unfinished run.
 *
 * @param {object} situation
 * @param {'treadmill'|'outdoor'} situation.mode
 * @param {number} situation.savedAtMs The time of the run's last write.
 * @param {number} situation.nowMs
 * @param {boolean} situation.wasKilled The run was read from the database, not held in memory.
 * @param {boolean} situation.isAppActive False when the location task started this process.
 * @returns {'finalise'|'pause'|'continue'}
 */
export function resolveInterruptedRun({ mode, savedAtMs, nowMs, wasKilled, isAppActive }) {
  if (isRunAbandoned({ savedAtMs, nowMs })) return 'finalise';
  if (!wasKilled) return 'continue';
  const isReceivingFixes =
    mode === 'outdoor' && (!isAppActive || nowMs - savedAtMs <= LOCATION_TASK_TIMEOUT_MS);
  return isReceivingFixes ? 'continue' : 'pause';
}

/** Pauses a killed run at its last write. */
export function interruptRecording(recording) {
  if (recording.interruption) return recording;
  const { mode, timer } = recording;
  const interruption = {
    stoppedAtMs: timer.updatedAtMs,
    canCountGap: mode === 'treadmill' && !timer.isPaused,
  };
  return { ...pauseRecording(recording), interruption };
}

/** Continues an interrupted treadmill run as if it had never stopped. */
export function countInterruptionGap(recording) {
  if (!recording.interruption?.canCountGap) return recording;
  const resumed = resumeRecording({ ...recording, timer: revertPause(recording.timer) });
  return advanceRecording(resumed, recording.timer.updatedAtMs);
}
