import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseLocalDate, toLocalDate } from '@/domain/calendar';
import { getEarliestTargetDate } from '@/domain/goal/goalLimits';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { DateField } from '@/shared/components/form/DateField';
import { SheetBody } from '@/shared/components/sheet/SheetBody';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { useToday } from '@/shared/hooks/useToday';
import { validateTargetDate } from '@/shared/profileForms/goal/goalRules';
import { formatDayAndMonth } from '@/shared/utils/formatDate';
import { formatWeightLoss } from '@/shared/utils/formatGoal';

/** Moves the date of a weight goal. The limits apply to the loss that remains. */
export function TargetDateForm({ goal, progress: { remainingLossKg, projectedDate }, onSaved }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const today = useToday();
  const earliestDate = getEarliestTargetDate(today, remainingLossKg);
  const suggestedDate = projectedDate > earliestDate ? projectedDate : earliestDate;
  const { control, handleSubmit } = useForm({
    defaultValues: { targetDate: parseLocalDate(suggestedDate) },
  });
  const { save, isSaving } = useServiceMutation(
    (services, { targetDate }) =>
      services.goal.changeGoal({ ...goal, targetDate: toLocalDate(targetDate) }),
    { onSuccess: onSaved },
  );

  return (
    <SheetBody
      footer={
        <ActionButton label={t('common.save')} isLoading={isSaving} onPress={handleSubmit(save)} />
      }
    >
      <AppText>
        {t('home.newDate.description', {
          loss: formatWeightLoss(remainingLossKg, units),
          projectedDate: formatDayAndMonth(projectedDate, today),
        })}
      </AppText>
      <DateField
        control={control}
        name="targetDate"
        label={t('home.weightGoal.targetDate')}
        minimumDate={parseLocalDate(earliestDate)}
        validate={(date) =>
          validateTargetDate({
            targetDate: toLocalDate(date),
            lossKg: remainingLossKg,
            today,
            units,
          })
        }
      />
    </SheetBody>
  );
}
