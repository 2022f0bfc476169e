import { exportDatabase, selectDataSizeBytes } from '@/storage/backup/databaseFile';

const PROGRESS_INTERVAL_MS = 100;

/** The export is a single statement, so its progress is read from the size of outputFile. */
async function writeBackup({ platform, database }, outputFile, onProgress) {
  const expectedSizeBytes = await database.read(selectDataSizeBytes);
  const cancelInterval = platform.clock.startInterval(
    () => onProgress?.(platform.files.getSizeBytes(outputFile) / expectedSizeBytes),
    PROGRESS_INTERVAL_MS,
  );
  try {
    await database.read((connection) => exportDatabase(connection, outputFile.path));
  } finally {
    cancelInterval();
  }
  onProgress?.(1);
}

/**
 * Hands a copy of the database to the share sheet. The copy stays in the cache until the next
 * backup, restore, delete-all or launch: on Android, the receiving app can read it after the share
 * sheet has closed.
 */
export async function shareBackup(context, onProgress) {
  const { files, logger } = context.platform;
  await files.clearCache();
  const outputFile = files.createCacheFile(`treadline-${context.getToday()}.sqlite`);
  try {
    await writeBackup(context, outputFile, onProgress);
    await files.shareFile(outputFile);
  } catch (error) {
    await files.clearCache().catch(logger.logError);
    throw error;
  }
}
