import { getElapsedSec } from '@/domain/recording/runTimer';
import { i18n } from '@/shared/i18n/i18n';
import { updateRecording } from '@/storage/recordingRepository';

const SAVE_INTERVAL_SEC = 10;

/** Writes the progress of the current recording. A failed write never stops the run. */
export function createRunSaver({ platform, database, showToast }, recordingStore) {
  let savedElapsedSec = 0;
  let hasSaveFailed = false;

  function reportFailure(error) {
    // Every tick retries, so only the first failure of a series is reported.
    if (hasSaveFailed) return;
    hasSaveFailed = true;
    platform.logger.logError(error);
    showToast(i18n.t('recorder.saveFailed'));
  }

  async function saveRun() {
    const recording = recordingStore.getRecording();
    if (!recording) return;
    try {
      await database.write((transaction) => updateRecording(transaction, recording));
      recordingStore.markRowsSaved(recording.pendingRows);
      markSaved(recording);
    } catch (error) {
      reportFailure(error);
    }
  }

  async function saveRunIfDue() {
    const recording = recordingStore.getRecording();
    if (!recording) return;
    const unsavedSec = getElapsedSec(recording.timer) - savedElapsedSec;
    if (hasSaveFailed || unsavedSec >= SAVE_INTERVAL_SEC) await saveRun();
  }

  /** Declares that the database holds `recording`, which restarts the save interval. */
  function markSaved(recording) {
    savedElapsedSec = getElapsedSec(recording.timer);
    hasSaveFailed = false;
  }

  /** Makes the next tick save, after a failed write that the caller has reported itself. */
  function markSaveFailed() {
    hasSaveFailed = true;
  }

  return { saveRun, saveRunIfDue, markSaved, markSaveFailed };
}
