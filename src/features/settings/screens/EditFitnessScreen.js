import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { QueryScreen } from '@/shared/components/QueryScreen';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { FitnessFields } from '@/shared/profileForms/fitness/FitnessFields';
import { parseFitnessValues, toFitnessValues } from '@/shared/profileForms/fitness/fitnessValues';
import { formatInstant } from '@/shared/utils/formatDate';

import { EditScreenFrame } from '../components/EditScreenFrame';
import { RestartSheet } from '../components/RestartSheet';
import { useFitness } from '../hooks/useFitness';

function FitnessEditor({ fitness, onSaved }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: toFitnessValues(fitness) });
  const [isRestartSheetOpen, setIsRestartSheetOpen] = useState(false);

  async function saveFitness(services, { values, restartsVolume }) {
    await services.profile.updateFitness({ fitness: parseFitnessValues(values), restartsVolume });
    services.showToast(t(restartsVolume ? 'settings.fitness.restarted' : 'settings.fitness.saved'));
  }
  const { save, isSaving } = useServiceMutation(saveFitness, { onSuccess: onSaved });

  function openRestartSheet() {
    Keyboard.dismiss();
    setIsRestartSheetOpen(true);
  }

  function handleSave({ restartsVolume }) {
    setIsRestartSheetOpen(false);
    // UnsavedChangesGuard lets the screen close only during a submit.
    const submitForm = handleSubmit((values) => save({ values, restartsVolume }));
    submitForm();
  }

  return (
    <EditScreenFrame
      control={control}
      title={t('settings.fitness.title')}
      description={t('settings.fitness.description', {
        date: formatInstant(new Date(fitness.recordedAt), 'dayMonthYear'),
      })}
      isSaving={isSaving}
      onSave={handleSubmit(openRestartSheet)}
    >
      <FitnessFields control={control} />
      <RestartSheet
        isOpen={isRestartSheetOpen}
        onSave={handleSave}
        onClose={() => setIsRestartSheetOpen(false)}
      />
    </EditScreenFrame>
  );
}

export function EditFitnessScreen({ navigation }) {
  const fitnessQuery = useFitness();
  return (
    <QueryScreen query={fitnessQuery}>
      {(fitness) => <FitnessEditor fitness={fitness} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
