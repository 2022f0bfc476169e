import { i18n } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/utils/formatDate';

/** Returns 'Today' or the weekday's name. */
export function formatDayName(localDate, today) {
  return localDate === today ? i18n.t('plan.today') : formatDate(localDate, 'weekday');
}
