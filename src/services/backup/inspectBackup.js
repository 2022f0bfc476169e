import { assertBackupSize } from '@/domain/backup';
import { endRecording } from '@/services/recorder/endRecording';
import { assertIntegrity, assertOnboardingRows, assertTables } from '@/storage/backup/backupChecks';
import { assertBackupHeader, HEADER_SIZE_BYTES } from '@/storage/backup/backupHeader';
import { selectDataSummary } from '@/storage/backup/selectDataSummary';
import { selectTables } from '@/storage/backup/selectTables';
import { createDatabase } from '@/storage/database';
import { selectRecording } from '@/storage/recordingRepository';
import { countRunsAfter } from '@/storage/runStatisticsRepository';

/**
 * @typedef {object} InspectedBackup
 * @property {object} file The validated and migrated copy.
 * @property {import('@/storage/backup/selectDataSummary').DataSummary} summary
 * @property {number} newerRunCount The runs on this phone that started after the backup's last.
 */

/** A run cannot be resumed from a backup, so it ends at its last save, as an abandoned run does. */
async function finaliseUnfinishedRun(transaction) {
  const recording = await selectRecording(transaction);
  if (recording) await endRecording(transaction, { recording, today: recording.localDate });
}

async function createPrivateCopy(files, pickedFile) {
  assertBackupSize(pickedFile.sizeBytes);
  const file = await files.copyToCache(pickedFile);
  // An Android document provider may omit pickedFile.sizeBytes, so the copy is measured too.
  const sizeBytes = files.getSizeBytes(file);
  assertBackupSize(sizeBytes);
  assertBackupHeader(files.readFirstBytes(file, HEADER_SIZE_BYTES), sizeBytes);
  return file;
}

/** Validates and migrates `file`, and returns its summary. */
async function prepareCopy({ platform, database }, file) {
  const expectedTables = await database.read(selectTables);
  const connection = await platform.database.openFile(file);
  try {
    await assertIntegrity(connection);
    // Like the app's own database, it migrates on first use.
    const backupDatabase = createDatabase(async () => connection);
    return await backupDatabase.write(async (transaction) => {
      await assertTables(transaction, expectedTables);
      await assertOnboardingRows(transaction);
      await finaliseUnfinishedRun(transaction);
      return selectDataSummary(transaction);
    });
  } finally {
    await connection.closeAsync();
  }
}

/**
 * Prepares a private copy of pickedFile for restoreBackup. Modifies neither pickedFile nor the
 * app's data. Rejects with a RestoreError when pickedFile is not a usable backup.
 *
 * @returns {Promise<InspectedBackup>}
 */
export async function inspectBackup(context, pickedFile) {
  const { files, logger } = context.platform;
  try {
    const file = await createPrivateCopy(files, pickedFile);
    const summary = await prepareCopy(context, file);
    const newerRunCount = await context.database.read((connection) =>
      countRunsAfter(connection, summary.lastRunStartedAt),
    );
    return { file, summary, newerRunCount };
  } catch (error) {
    await files.clearCache().catch(logger.logError);
    throw error;
  }
}
