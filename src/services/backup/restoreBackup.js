import { RestoreError } from '@/domain/backup';
import { assertForeignKeys } from '@/storage/backup/backupChecks';
import { detachBackup, importBackupRows } from '@/storage/backup/backupImport';
import { deleteAllRows, truncateWriteAheadLog } from '@/storage/backup/databaseFile';
import { selectRecording } from '@/storage/recordingRepository';

async function assertNoUnfinishedRun(transaction) {
  const recording = await selectRecording(transaction);
  if (recording) throw new RestoreError('unfinishedRun', `run ${recording.id} must be finished`);
}

/**
 * Replaces all data with `backup`, a result of inspectBackup, in one transaction. Rejects only when
 * the data is unchanged: a failure after the commit is logged.
 */
export async function restoreBackup(context, { plan, backup, onProgress }) {
  const { database, announceChange } = context;
  const { files, logger } = context.platform;
  try {
    await database.writeWithoutForeignKeys(async (transaction) => {
      await assertNoUnfinishedRun(transaction);
      await deleteAllRows(transaction);
      await importBackupRows(transaction, backup.file.path, onProgress);
      await assertForeignKeys(transaction);
    });
  } finally {
    await database.read(detachBackup).catch(logger.logError);
    await files.clearCache().catch(logger.logError);
    await database.read(truncateWriteAheadLog).catch(logger.logError);
  }
  await plan.closeElapsedWeeks().catch(logger.logError);
  announceChange();
}
