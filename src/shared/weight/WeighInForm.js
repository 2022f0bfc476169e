import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseLocalDate, toLocalDate } from '@/domain/calendar';
import { toRoundedDisplayWeight } from '@/domain/units';
import { ActionButton } from '@/shared/components/ActionButton';
import { DateField } from '@/shared/components/form/DateField';
import { NumberField } from '@/shared/components/form/NumberField';
import { SheetBody } from '@/shared/components/sheet/SheetBody';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { useToday } from '@/shared/hooks/useToday';
import { i18n } from '@/shared/i18n/i18n';
import { parseWeightKg, toWeightText } from '@/shared/profileForms/weightText';
import { formatDayAndMonth } from '@/shared/utils/formatDate';
import { formatWeightLoss } from '@/shared/utils/formatGoal';
import { formatWeight, getUnitLabel } from '@/shared/utils/formatQuantity';
import { createWeightRule } from '@/shared/utils/validateInput';

import { RecentWeighIns } from './RecentWeighIns';

/** Compares the typed weight with weighIn, so that a typing error stands out before it is saved. */
function formatWeightChange(weightText, weighIn, { units, today }) {
  const weightKg = parseWeightKg(weightText, units);
  if (weightKg === null) return null;
  const changeKg = weightKg - weighIn.weightKg;
  if (toRoundedDisplayWeight(changeKg, units) === 0) return null;
  return i18n.t(changeKg > 0 ? 'weight.gain' : 'weight.loss', {
    change: formatWeightLoss(Math.abs(changeKg), units),
    date: formatDayAndMonth(weighIn.localDate, today),
  });
}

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
  const values = useWatch({ control });
  const selectedDate = toLocalDate(values.date);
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
        hint={formatWeightChange(values.weightText, weighIns.at(-1), { units, today })}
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
