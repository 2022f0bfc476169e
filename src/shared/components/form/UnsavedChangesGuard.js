import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '../sheet/ConfirmationSheet';

/** Asks before the user leaves a screen whose form has changes. Leaving while submitting is free. */
export function UnsavedChangesGuard({ control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isSubmitting, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      isDestructive
      title={t('forms.unsavedChanges.title')}
      description={t('forms.unsavedChanges.description')}
      confirmLabel={t('forms.unsavedChanges.confirm')}
      cancelLabel={t('forms.unsavedChanges.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
