import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/sheet/BottomSheet';
import { SheetBody } from '@/shared/components/sheet/SheetBody';

/** Both buttons save, through `onSave({ restartsVolume })`. Closing returns to the form. */
export function RestartSheet({ isOpen, onSave, onClose }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ActionButton
        label={t('settings.fitness.restart.decline')}
        onPress={() => onSave({ restartsVolume: false })}
      />
      <ActionButton
        variant="outlined"
        label={t('settings.fitness.restart.confirm')}
        onPress={() => onSave({ restartsVolume: true })}
      />
    </>
  );
  return (
    <BottomSheet isOpen={isOpen} title={t('settings.fitness.restart.title')} onClose={onClose}>
      <SheetBody footer={footer}>
        <AppText>{t('settings.fitness.restart.description')}</AppText>
      </SheetBody>
    </BottomSheet>
  );
}
