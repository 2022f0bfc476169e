import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseLocalDate, toLocalDate } from '@/domain/calendar';
import { ActionButton } from '@/shared/components/ActionButton';
import { DateField } from '@/shared/components/form/DateField';
import { NumberField } from '@/shared/components/form/NumberField';
import { SheetBody } from '@/shared/components/sheet/SheetBody';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { useToday } from '@/shared/hooks/useToday';
import { parseWeightKg, toWeightText } from '@/shared/profileForms/weightText';
import { formatWeight, getUnitLabel } from '@/shared/utils/formatQuantity';
import { createWeightRule } from '@/shared/utils/validateInput';

import { RecentWeighIns } from './RecentWeighIns';

export function WeighInForm({ weighIns, onSaved }) {
  const { t } = useTranslation();
  const { units, weightKg: latestWeightKg } = useProfile();
  const today = useToday();
  const latestWeightText = toWeightText(latestWeightKg, units);
  // Deleting the latest weigh-in changes these values; an edited field keeps its own.
  const { control, handleSubmit } = useForm({
    values: { weightText: latestWeightText, date: parseLocalDate(today) },
    resetOptions: { keepDirtyValues: true },
  });

  function logWeight({ goal }, { weightText, date }) {
    // Converting the rounded latestWeightText back would change an unedited weight.
    const weightKg =
      weightText === latestWeightText ? latestWeightKg : parseWeightKg(weightText, units);
    return goal.logWeight({ localDate: toLocalDate(date), weightKg });
  }

  const { save, isSaving } = useServiceMutation(logWeight, { onSuccess: onSaved });
  const selectedDate = toLocalDate(useWatch({ control, name: 'date' }));
  const replacedWeighIn = weighIns.find(({ localDate }) => localDate === selectedDate);

  return (
    <SheetBody
      footer={
        <ActionButton label={t('common.save')} isLoading={isSaving} onPress={handleSubmit(save)} />
      }
    >
      <NumberField
        control={control}
        name="weightText"
        label={t('weight.weightLabel')}
        unit={getUnitLabel('weight', units)}
        validate={createWeightRule(units)}
      />
      <DateField
        control={control}
        name="date"
        label={t('weight.dateLabel')}
        hint={
          replacedWeighIn &&
          t('weight.replaces', { weight: formatWeight(replacedWeighIn.weightKg, units).text })
        }
        maximumDate={parseLocalDate(today)}
        validate={(date) => toLocalDate(date) <= today || t('weight.futureDate')}
      />
      {/* The only weigh-in is the profile's weight, so it cannot be deleted. */}
      {weighIns.length > 1 && <RecentWeighIns weighIns={weighIns} />}
    </SheetBody>
  );
}
