import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/hooks/useServices';

/** Returns a function that finishes the run and reports a failed save in a toast. */
export function useFinishRun() {
  const { t } = useTranslation();
  const { recorder, showToast } = useServices();

  return async function finishRun() {
    const { status } = await recorder.finishRun();
    if (status === 'failed') showToast(t('common.saveFailed'));
  };
}
