import { endOfDay } from 'date-fns/endOfDay';
import { useTranslation } from 'react-i18next';

import { parseLocalDate, toLocalDate } from '@/domain/calendar';
import { DateField } from '@/shared/components/form/DateField';
import { useServices } from '@/shared/hooks/useServices';
import { useToday } from '@/shared/hooks/useToday';

import { combineDateAndTime } from '../../utils/runEntryRules';

/** The form's `date` and `time`, neither of which may be in the future. */
export function RunStartFields({ control }) {
  const { t } = useTranslation();
  const { clock } = useServices().platform;
  const today = useToday();
  const isFutureDate = (date) => toLocalDate(date) > today;

  function validateTime(time, { date }) {
    // A future date already has its own message.
    const isValid = isFutureDate(date) || combineDateAndTime(date, time) <= clock.getTimeMs();
    return isValid || t('summary.errors.futureTime');
  }

  return (
    <>
      <DateField
        control={control}
        name="date"
        label={t('summary.addRun.date')}
        maximumDate={endOfDay(parseLocalDate(today))}
        validate={(date) => !isFutureDate(date) || t('summary.errors.futureDate')}
        deps="time"
      />
      <DateField
        control={control}
        name="time"
        mode="time"
        label={t('summary.addRun.time')}
        validate={validateTime}
      />
    </>
  );
}
