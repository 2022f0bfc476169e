import { useServices } from '@/shared/hooks/useServices';

import { useSummaryLoader } from './useSummaryLoader';

/** Returns the function that starts a backup in `sheet`, a result of useStepSheet. */
export function useBackupFlow(sheet) {
  const { backup, platform } = useServices();
  const loadSummary = useSummaryLoader();

  async function showConfirmation() {
    sheet.showStep({ name: 'confirmBackup', summary: await loadSummary(), onConfirm: shareBackup });
  }

  function showProgress(progressRatio) {
    sheet.showStep({ name: 'backingUp', isBusy: true, progressRatio });
  }

  function handleError(error) {
    platform.logger.logError(error);
    sheet.showStep({ name: 'backupFailed', onConfirm: shareBackup });
  }

  function shareBackup() {
    sheet.runTask(async () => {
      showProgress(0);
      await backup.shareBackup(showProgress);
      sheet.closeSheet();
    }, handleError);
  }

  return showConfirmation;
}
