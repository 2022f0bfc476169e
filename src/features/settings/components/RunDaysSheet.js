import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RUN_DAY_COUNT_LIMITS } from '@/domain/profileLimits';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { ChoiceField } from '@/shared/components/form/ChoiceField';
import { BottomSheet } from '@/shared/components/sheet/BottomSheet';
import { SheetBody } from '@/shared/components/sheet/SheetBody';
import { useProfile } from '@/shared/hooks/useProfile';

import { WeekdayChips } from './WeekdayChips';
import { useUpdatePreferences } from '../hooks/useUpdatePreferences';

function RunDaysForm({ onSaved }) {
  const { t } = useTranslation();
  const { runDays } = useProfile();
  const { control, handleSubmit } = useForm({ defaultValues: { runDays: runDays ?? [] } });
  const { save, isSaving } = useUpdatePreferences({ onSuccess: onSaved });
  const { min, max } = RUN_DAY_COUNT_LIMITS;

  function validateDayCount(days) {
    const isValid = days.length >= min && days.length <= max;
    return isValid || t('settings.runDays.countRange', { min, max });
  }

  const footer = (
    <>
      <ActionButton label={t('common.save')} isLoading={isSaving} onPress={handleSubmit(save)} />
      <ActionButton
        variant="outlined"
        label={t('settings.runDays.useAutomatic')}
        onPress={() => save({ runDays: null })}
      />
    </>
  );

  return (
    <SheetBody footer={footer}>
      <AppText>{t('settings.runDays.description', { min, max })}</AppText>
      <ChoiceField
        control={control}
        name="runDays"
        selector={WeekdayChips}
        validate={validateDayCount}
      />
    </SheetBody>
  );
}

export function RunDaysSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={isOpen} title={t('settings.runDays.title')} onClose={onClose}>
      <RunDaysForm onSaved={onClose} />
    </BottomSheet>
  );
}
