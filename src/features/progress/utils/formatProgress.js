import { isInSameYear } from '@/domain/calendar';
import { i18n } from '@/shared/i18n/i18n';
import { formatDate, formatDateRange } from '@/shared/utils/formatDate';
import { formatDistance, formatNumber } from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';

function formatRunCount(runCount) {
  return i18n.t('progress.runCount', { count: runCount, formattedCount: formatNumber(runCount) });
}

/** Returns '22 runs · 102.4 km'. */
export function formatRunTotals({ runCount, distanceM }, units) {
  return joinWithDots([formatRunCount(runCount), formatDistance(distanceM, units).text]);
}

/** Returns '15 – 21 March', 'March 2027' or '2027'. */
export function formatPeriod(period, today) {
  if (period.kind === 'week') return formatDateRange(period, today);
  return formatDate(period.fromDate, period.kind === 'month' ? 'monthYear' : 'year');
}

/** Returns 'Today', '14 Mar', or '14 Mar 2026' outside the year of `today`. */
export function formatShortDate(localDate, today) {
  if (localDate === today) return i18n.t('progress.today');
  const isThisYear = isInSameYear(localDate, today);
  return formatDate(localDate, isThisYear ? 'dayShortMonth' : 'dayShortMonthYear');
}
