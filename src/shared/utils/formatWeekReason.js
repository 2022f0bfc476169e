import { i18n } from '@/shared/i18n/i18n';

import { formatWeekday } from './formatDate';
import { formatDistance } from './formatQuantity';

/** Returns the sentence that explains the distance of a plan week. */
export function formatWeekReason(week, units) {
  const { startDay, plannedDistanceM, fullDistanceM, basisDistanceM } = week;
  if (startDay !== null && plannedDistanceM < fullDistanceM) {
    return i18n.t('plan.reasons.shortWeek', {
      weekday: formatWeekday(startDay, 'weekday'),
      fullDistance: formatDistance(fullDistanceM, units).text,
    });
  }
  return i18n.t(`plan.reasons.${week.volumeReason}`, {
    context: week.state,
    distance: formatDistance(basisDistanceM, units).text,
    percent: Math.round((fullDistanceM / basisDistanceM) * 100),
  });
}
