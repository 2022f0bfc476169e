import { getLiveTotals } from '@/domain/recording/recording';
import { isRunTooShort } from '@/domain/runLimits';
import { propagateRunChange } from '@/services/propagateRunChange';
import { finishRecording } from '@/storage/recordingRepository';
import { deleteRunRow } from '@/storage/runRepository';

/** Stores `recording` as a finished run and returns true, or deletes it if it is too short. */
export async function endRecording(transaction, { recording, today }) {
  const { id: runId, localDate } = recording;
  const isKept = !isRunTooShort(getLiveTotals(recording));
  if (isKept) await finishRecording(transaction, recording);
  else await deleteRunRow(transaction, runId);
  await propagateRunChange(transaction, { runId, localDate, today });
  return isKept;
}
