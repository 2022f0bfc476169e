import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/hooks/useServices';

import { useSummaryLoader } from './useSummaryLoader';

/** Returns the function that starts delete-all in `sheet`, a result of useStepSheet. */
export function useDeleteFlow(sheet, { hasUnfinishedRun, onBackUp }) {
  const { t } = useTranslation();
  const { backup, platform, showToast } = useServices();
  const loadSummary = useSummaryLoader();

  async function showFirstConfirmation() {
    sheet.showStep({
      name: 'confirmDelete',
      summary: await loadSummary(),
      warning: hasUnfinishedRun ? t('backup.unfinishedRunWarning') : null,
      isDestructive: true,
      onConfirm: showSecondConfirmation,
    });
  }

  function showSecondConfirmation() {
    platform.haptics.playEffect('warning');
    sheet.showStep({
      name: 'confirmDeleteAgain',
      isDestructive: true,
      isConfirmDelayed: true,
      onConfirm: deleteAllData,
      onBackUp,
    });
  }

  function handleError(error) {
    platform.logger.logError(error);
    sheet.showStep({ name: 'deleteFailed', isDestructive: true, onConfirm: deleteAllData });
  }

  function deleteAllData() {
    sheet.runTask(async () => {
      sheet.showStep({ name: 'deleting', isBusy: true });
      await backup.deleteAllData();
      sheet.closeSheet();
      showToast(t('backup.deleted'));
    }, handleError);
  }

  return showFirstConfirmation;
}
