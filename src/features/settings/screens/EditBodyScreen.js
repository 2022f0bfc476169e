import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { BodyFields } from '@/shared/profileForms/body/BodyFields';
import { findBodyChanges, toBodyValues } from '@/shared/profileForms/body/bodyValues';

import { EditScreenFrame } from '../components/EditScreenFrame';

export function EditBodyScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { units } = profile;
  const { control, handleSubmit } = useForm({ defaultValues: toBodyValues(profile, units) });
  const { save, isSaving } = useServiceMutation(
    (services, values) => services.profile.updateBody(findBodyChanges(profile, values, units)),
    { onSuccess: () => navigation.goBack() },
  );

  return (
    <EditScreenFrame
      control={control}
      title={t('settings.body.title')}
      description={t('settings.body.description')}
      isSaving={isSaving}
      onSave={handleSubmit(save)}
    >
      <BodyFields control={control} units={units} weightHint={t('settings.body.weightHint')} />
    </EditScreenFrame>
  );
}
