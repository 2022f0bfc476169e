import { Mutex } from 'async-mutex';

import {
  countInterruptionGap,
  interruptRecording,
  isRunAbandoned,
} from '@/domain/recording/interruptedRun';
import { addFixes } from '@/domain/recording/outdoorRecording';
import {
  advanceRecording,
  pauseRecording,
  resumeRecording,
  skipCurrentStep,
} from '@/domain/recording/recording';
import { changeTreadmillSettings } from '@/domain/recording/treadmillRecording';
import { i18n } from '@/shared/i18n/i18n';

import { createRecordingStore } from './recordingStore';
import { createRunLifecycle } from './runLifecycle';
import { createRunRecovery } from './runRecovery';
import { createRunSaver } from './runSaver';
import { scheduleTicks } from './scheduleTicks';

/**
 * Records one run at a time; see docs/recording.md. Commands, ticks and fixes update the store at
 * once. Everything that awaits I/O goes through one mutex, so that a double tap cannot start or
 * finish twice and no row is saved twice.
 */
export function createRecorder(context) {
  const { appState, clock } = context.platform;
  const mutex = new Mutex();
  const recordingStore = createRecordingStore();
  const saver = createRunSaver(context, recordingStore);
  const lifecycle = createRunLifecycle(context, { recordingStore, saver });
  const recovery = createRunRecovery(context, { recordingStore, saver, lifecycle });
  const { store, getRecording, setRecording } = recordingStore;
  let isHeadless = true;

  function isRunning() {
    return store.getState().run?.state === 'active';
  }

  // On a return to the app, a tick or a fix can arrive before recoverRun is called. It must not
  // add the hours in between to an abandoned run.
  function canContinue() {
    const recording = getRecording();
    if (!recording) return false;
    return !isRunAbandoned({ savedAtMs: recording.timer.updatedAtMs, nowMs: clock.getTimeMs() });
  }

  function getAdvancedRecording() {
    return advanceRecording(getRecording(), clock.getTimeMs());
  }

  /** Applies `update` to the recording as of now, and saves the result. */
  async function applyCommand(update) {
    if (!getRecording()) return;
    setRecording(update(getAdvancedRecording()));
    await mutex.runExclusive(saver.saveRun);
  }

  async function handleTick() {
    if (isRunning() && !canContinue()) await mutex.runExclusive(recovery.resolveRun);
    if (isRunning()) setRecording(getAdvancedRecording());
    await mutex.runExclusive(saver.saveRunIfDue);
  }

  // Saving a paused run would postpone its finalisation, and lengthen the gap that it can count.
  async function handleAppStateChange(isActive) {
    if (!isActive && isRunning() && canContinue()) await applyCommand((recording) => recording);
  }

  /** Resolves once any save that it started is complete. Needs no earlier recoverRun. */
  async function recordFixes(fixes) {
    if (!canContinue()) await mutex.runExclusive(recovery.resolveRun);
    const recording = getRecording();
    if (recording?.mode !== 'outdoor') return;

    const updated = addFixes(recording, fixes, clock.getTimeMs());
    const previousPointCount = recording.pendingRows.trackPoints.length;
    setRecording(updated, updated.pendingRows.trackPoints.slice(previousPointCount));
    // Android may end a headless process as soon as this function returns.
    const mustSave = isHeadless && isRunning();
    await mutex.runExclusive(mustSave ? saver.saveRun : saver.saveRunIfDue);
  }

  /** Rejects when the database cannot be read, but not when a write fails. */
  async function recoverRun() {
    await recovery.resolveRun();
    if (isHeadless) await recovery.loadRoute();
    isHeadless = false;
    if (!getRecording()) return;
    if (isRunning()) setRecording(getAdvancedRecording());
    await saver.saveRunIfDue();
    await recovery.reconcileLocationUpdates();
  }

  async function finishRun() {
    if (!getRecording()) return { status: 'noRun' };
    const result = await lifecycle.finishRun(getAdvancedRecording());
    if (result.status === 'tooShort') context.showToast(i18n.t('recorder.tooShort'));
    return result;
  }

  /** Calls deleteRows, which must delete the run's rows, and ends the run before any other save. */
  async function closeRunAfter(deleteRows) {
    await deleteRows();
    await lifecycle.closeRun();
  }

  /** Leaves a running treadmill run as a kill would. For when the user swipes the app away. */
  async function interruptRun() {
    if (getRecording()?.mode === 'treadmill' && isRunning() && canContinue()) {
      await applyCommand(interruptRecording);
    }
  }

  scheduleTicks({ store, clock, onTick: handleTick });
  appState.subscribe(handleAppStateChange);

  return {
    store,
    recordFixes,
    interruptRun,
    recoverRun: () => mutex.runExclusive(recoverRun),
    startRun: (options) => mutex.runExclusive(() => lifecycle.startRun(options)),
    finishRun: () => mutex.runExclusive(finishRun),
    closeRunAfter: (deleteRows) => mutex.runExclusive(() => closeRunAfter(deleteRows)),
    changeSettings: (changes) =>
      applyCommand((recording) => changeTreadmillSettings(recording, changes)),
    skipStep: () => applyCommand(skipCurrentStep),
    pauseRun: () => applyCommand(pauseRecording),
    resumeRun: () => applyCommand(resumeRecording),
    countInterruption: () => applyCommand(countInterruptionGap),
  };
}
