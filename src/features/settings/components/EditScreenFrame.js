import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/shared/components/ActionButton';
import { UnsavedChangesGuard } from '@/shared/components/form/UnsavedChangesGuard';
import { PageTitle } from '@/shared/components/PageTitle';
import { Screen } from '@/shared/components/Screen';
import { TopBar } from '@/shared/components/TopBar';

/** The frame of a screen that edits one form. `children` are its fields. */
export function EditScreenFrame({ control, title, description, isSaving, onSave, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      topBar={<TopBar onBack={navigation.goBack} />}
      footer={<ActionButton label={t('common.save')} isLoading={isSaving} onPress={onSave} />}
    >
      <PageTitle title={title} description={description} />
      {children}
      <UnsavedChangesGuard control={control} />
    </Screen>
  );
}
