import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { SheetBody } from '@/shared/components/sheet/SheetBody';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { formatRunDistance } from '@/shared/utils/formatQuantity';

import { parseDistanceM } from '../../utils/runEntryRules';
import { RunDistanceField } from '../entry/RunDistanceField';

export function EditDistanceForm({ run, onDone }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { distance: formatRunDistance(run.distanceM, units).value },
  });
  const { save, isSaving } = useServiceMutation(
    ({ history }, { distance }) =>
      history.editRunDistance({ runId: run.id, distanceM: parseDistanceM(distance, units) }),
    { onSuccess: onDone },
  );
  // The prefilled text is rounded down, so saving it untouched would shorten the run.
  const handleSave = formState.isDirty ? handleSubmit(save) : onDone;

  return (
    <SheetBody
      footer={<ActionButton label={t('common.save')} isLoading={isSaving} onPress={handleSave} />}
    >
      <AppText>{t('summary.editDistance.description')}</AppText>
      <RunDistanceField control={control} getDurationSec={() => run.durationSec} />
    </SheetBody>
  );
}
