import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

/**
 * Wraps `saveData(services, input)`. `save(input)` never rejects: a failure is logged and shown as
 * a toast. A call made while another is pending only waits for it, so a double tap saves once.
 */
export function useServiceMutation(saveData, { onSuccess } = {}) {
  const services = useServices();
  const { t } = useTranslation();
  // isPending changes only on the next render, which a second tap can precede.
  const pendingSaveRef = useRef(null);
  const mutation = useMutation({ mutationFn: (input) => saveData(services, input), onSuccess });

  async function runMutation(input) {
    try {
      await mutation.mutateAsync(input);
    } catch (error) {
      services.platform.logger.logError(error);
      services.showToast(t('common.saveFailed'));
    } finally {
      pendingSaveRef.current = null;
    }
  }

  function save(input) {
    pendingSaveRef.current ??= runMutation(input);
    return pendingSaveRef.current;
  }

  return { save, isSaving: mutation.isPending };
}
