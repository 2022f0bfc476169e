import { pauseRecording, startRecording } from '@/domain/recording/recording';
import { roundStepSpeeds } from '@/domain/workoutSteps';
import { moveWorkoutToToday } from '@/services/plan/moveWorkout';
import { selectProfile } from '@/storage/profileRepository';
import { insertRecording } from '@/storage/recordingRepository';

import { endRecording } from './endRecording';

/**
 * @typedef {object} StartOptions
 * @property {'treadmill'|'outdoor'} mode
 * @property {number} [workoutId] The planned workout, which moves to today.
 * @property {boolean} [isGuided] False runs workoutId as a free run. Defaults to true.
 * @property {number} [speedKmh] Required for a free treadmill run, as is inclinePct.
 * @property {number} [inclinePct]
 *
 * @typedef {{ status: 'saved'|'tooShort'|'failed'|'noRun', runId?: number }} FinishResult
 */

/** Creates and ends runs. The recorder serialises the calls. */
export function createRunLifecycle(context, { recordingStore, saver }) {
  const { commitChange, getToday } = context;
  const { clock, location, logger } = context.platform;

  async function insertRun(transaction, { mode, workoutId, isGuided = true, ...settings }) {
    const { weightKg, units } = await selectProfile(transaction);
    const workout = workoutId
      ? await moveWorkoutToToday(transaction, { workoutId, today: getToday() })
      : null;
    const guidedWorkout =
      workout && isGuided ? { ...workout, steps: roundStepSpeeds(workout.steps, units) } : null;
    const nowMs = clock.getTimeMs();
    const recording = startRecording({ mode, weightKg, workout: guidedWorkout, settings, nowMs });
    return { ...recording, id: await insertRecording(transaction, recording, workout?.id) };
  }

  /** Makes `recording`, which the database already holds, the current one. */
  function openRun(recording) {
    saver.markSaved(recording);
    recordingStore.setRecording(recording);
  }

  async function closeRun(finishedRunId) {
    recordingStore.clearRecording(finishedRunId);
    await location.stopUpdates().catch(logger.logError);
  }

  /**
   * Returns the id of the new run, or of the run that is already in progress. Returns null, and
   * creates no run, when an outdoor run has no location access.
   *
   * @param {StartOptions} options
   */
  async function startRun(options) {
    if (recordingStore.getRecording()) return recordingStore.getRecording().id;
    if (options.mode === 'outdoor') {
      const access = await location.getAccess();
      if (access.status !== 'granted') return null;
      await location.startUpdates();
    }
    try {
      const recording = await commitChange((transaction) => insertRun(transaction, options));
      openRun(recording);
      return recording.id;
    } catch (error) {
      await closeRun();
      throw error;
    }
  }

  async function commitFinish(recording) {
    const isKept = await commitChange((transaction) =>
      endRecording(transaction, { recording, today: getToday() }),
    );
    if (!isKept) {
      await closeRun();
      return { status: 'tooShort' };
    }
    await closeRun(recording.id);
    return { status: 'saved', runId: recording.id };
  }

  /**
   * Ends the run at the last update of `recording`. If the write fails, the run is kept, paused.
   *
   * @returns {Promise<FinishResult>}
   */
  async function finishRun(recording) {
    try {
      return await commitFinish(recording);
    } catch (error) {
      logger.logError(error);
      recordingStore.setRecording({ ...pauseRecording(recording), hasFinishFailed: true });
      saver.markSaveFailed();
      return { status: 'failed' };
    }
  }

  return { startRun, finishRun, openRun, closeRun };
}
