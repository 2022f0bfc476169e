import { useTranslation } from 'react-i18next';

import { colors } from '@/shared/theme/tokens';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { BottomSheet } from './BottomSheet';
import { SheetBody } from './SheetBody';

export function ConfirmationSheet({
  isOpen,
  title,
  description,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirming = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ActionButton
        label={confirmLabel}
        accent={isDestructive ? colors.destructive : undefined}
        isLoading={isConfirming}
        onPress={onConfirm}
      />
      <ActionButton
        variant="outlined"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </>
  );
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onCancel}>
      <SheetBody footer={footer}>
        <AppText>{description}</AppText>
        {children}
      </SheetBody>
    </BottomSheet>
  );
}
