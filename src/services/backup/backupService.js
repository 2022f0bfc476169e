import { selectDataSummary } from '@/storage/backup/selectDataSummary';

import { deleteAllData, eraseResidualData } from './deleteAllData';
import { inspectBackup } from './inspectBackup';
import { restoreBackup } from './restoreBackup';
import { shareBackup } from './shareBackup';

/** Backs up, restores and deletes all data; see docs/data.md. */
export function createBackupService(context, { plan, recorder }) {
  const { files, logger } = context.platform;
  return {
    getDataSummary: () => context.database.read(selectDataSummary),
    shareBackup: (onProgress) => shareBackup(context, onProgress),

    // A restore calls these in order, and ends with either restoreBackup or cancelRestore.
    pickBackupFile: () => files.pickFile(),
    inspectBackup: (pickedFile) => inspectBackup(context, pickedFile),
    restoreBackup: (backup, onProgress) => restoreBackup(context, { plan, backup, onProgress }),
    cancelRestore: () => files.clearCache().catch(logger.logError),

    deleteAllData: () => deleteAllData(context, { recorder }),
    eraseResidualData: () => eraseResidualData(context),
  };
}
