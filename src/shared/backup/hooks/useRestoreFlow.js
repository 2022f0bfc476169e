import { useTranslation } from 'react-i18next';

import { RestoreError } from '@/domain/backup';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServices } from '@/shared/hooks/useServices';

/** Returns the function that starts a restore in `sheet`, a result of useStepSheet. */
export function useRestoreFlow(sheet, { onRestore } = {}) {
  const { t } = useTranslation();
  const { backup, platform, showToast } = useServices();
  const hasExistingData = useProfile() !== null;

  function handleError(error, file) {
    const isRefusal = error instanceof RestoreError;
    if (!isRefusal) platform.logger.logError(error);
    const name = isRefusal ? error.reason : 'restoreFailed';
    sheet.showStep({ name, file, onConfirm: pickFile });
  }

  function pickFile() {
    sheet.runTask(async () => {
      const file = await backup.pickBackupFile();
      if (file) await inspectFile(file).catch((error) => handleError(error, file));
    }, handleError);
  }

  async function inspectFile(file) {
    sheet.showStep({ name: 'checking', file, isBusy: true });
    const inspectedBackup = await backup.inspectBackup(file);
    const { summary, newerRunCount } = inspectedBackup;
    sheet.showStep({
      name: hasExistingData ? 'confirmReplace' : 'confirmRestore',
      summary,
      warning: newerRunCount > 0 ? t('backup.newerRunsWarning', { count: newerRunCount }) : null,
      isDestructive: hasExistingData,
      onConfirm: () => restoreBackup(inspectedBackup),
      onCancel: backup.cancelRestore,
    });
  }

  function showProgress(progressRatio) {
    sheet.showStep({ name: 'restoring', isBusy: true, progressRatio });
  }

  function restoreBackup(inspectedBackup) {
    sheet.runTask(async () => {
      showProgress(0);
      await backup.restoreBackup(inspectedBackup, showProgress);
      sheet.closeSheet();
      platform.haptics.playEffect('success');
      showToast(t('backup.restored'));
      onRestore?.();
    }, handleError);
  }

  return pickFile;
}
