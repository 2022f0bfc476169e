import { i18n } from '@/shared/i18n/i18n';

import { formatWeekday } from './formatDate';
import { formatDistance } from './formatQuantity';

// Rounding a week to 100 m would otherwise show a taper to 75% as 76%.
const SHARE_INCREMENT_PCT = 5;

/** Returns the sentence that explains the distance of a plan week. */
export function formatWeekReason(week, units) {
  const { startDay, plannedDistanceM, fullDistanceM, basisDistanceM } = week;
  if (startDay !== null && plannedDistanceM < fullDistanceM) {
    return i18n.t('plan.reasons.shortWeek', {
      weekday: formatWeekday(startDay, 'weekday'),
      fullDistance: formatDistance(fullDistanceM, units).text,
    });
  }
  const sharePct = (fullDistanceM / basisDistanceM) * 100;
  return i18n.t(`plan.reasons.${week.volumeReason}`, {
    context: week.state,
    distance: formatDistance(basisDistanceM, units).text,
    percent: Math.round(sharePct / SHARE_INCREMENT_PCT) * SHARE_INCREMENT_PCT,
  });
}
