import { useTranslation } from 'react-i18next';

import { colors } from '@/shared/theme/tokens';

import { ActionButton } from '../ActionButton';

/** The footer of a sheet that asks a question. */
export function ConfirmationButtons({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirming = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  return (
    <>
      <ActionButton
        label={confirmLabel}
        accent={isDestructive ? colors.destructive : undefined}
        isLoading={isConfirming}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <ActionButton
        variant="outlined"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </>
  );
}
