import { interruptRecording, resolveInterruptedRun } from '@/domain/recording/interruptedRun';
import { extendRoute } from '@/domain/route';
import { i18n } from '@/shared/i18n/i18n';
import { selectRecording } from '@/storage/recordingRepository';
import { selectTrackPoints } from '@/storage/runDetailRepository';

/** Handles a run after a kill or a time in the background. The recorder serialises the calls. */
export function createRunRecovery(context, { recordingStore, saver, lifecycle }) {
  const { database, showToast } = context;
  const { appState, clock, location, logger } = context.platform;

  async function finaliseRun(recording) {
    const { status } = await lifecycle.finishRun(recording);
    if (status === 'saved') showToast(i18n.t('recorder.finalised'));
    if (status === 'tooShort') showToast(i18n.t('recorder.finalisedTooShort'));
  }

  /** Finalises, pauses or continues the unfinished run, reading it from the database if need be. */
  async function resolveRun() {
    const wasKilled = recordingStore.getRecording() === null;
    const recording = recordingStore.getRecording() ?? (await database.read(selectRecording));
    if (!recording) return lifecycle.closeRun();

    const resolution = resolveInterruptedRun({
      mode: recording.mode,
      savedAtMs: recording.timer.updatedAtMs,
      nowMs: clock.getTimeMs(),
      wasKilled,
      isAppActive: appState.isActive(),
    });
    if (resolution === 'finalise') {
      await finaliseRun(recording);
    } else if (resolution === 'pause') {
      lifecycle.openRun(interruptRecording(recording));
      await saver.saveRun();
    } else if (wasKilled) {
      lifecycle.openRun(recording);
    }
  }

  /** The location task's registration outlives the process, and Android's service does not. */
  async function reconcileLocationUpdates() {
    const isOutdoor = recordingStore.getRecording()?.mode === 'outdoor';
    await (isOutdoor ? location.startUpdates() : location.stopUpdates()).catch(logger.logError);
  }

  /** Separate from resolveRun, so that the location task never reads the whole track. */
  async function loadRoute() {
    const recording = recordingStore.getRecording();
    if (recording?.mode !== 'outdoor') return;
    const savedPoints = await database.read((connection) =>
      selectTrackPoints(connection, recording.id),
    );
    const { trackPoints: unsavedPoints } = recordingStore.getRecording().pendingRows;
    recordingStore.setRoute(extendRoute(savedPoints, unsavedPoints));
  }

  return { resolveRun, reconcileLocationUpdates, loadRoute };
}
