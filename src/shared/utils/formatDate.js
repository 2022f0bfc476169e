import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';

import { addLocalDays, isInSameYear, parseLocalDate } from '@/domain/calendar';
import { i18n } from '@/shared/i18n/i18n';

// Weekday names come from formatting the days of an arbitrary week.
const REFERENCE_MONDAY = '2024-01-01';

/** Formats a Date or timestamp. patternName is a key of common.datePatterns in the catalogue. */
export function formatInstant(instant, patternName) {
  return format(instant, i18n.t(`common.datePatterns.${patternName}`));
}

export function formatDate(localDate, patternName) {
  return formatInstant(parseLocalDate(localDate), patternName);
}

/** Returns '30 June', or '30 June 2028' outside the year of `today`. */
export function formatDayAndMonth(localDate, today) {
  return formatDate(localDate, isInSameYear(localDate, today) ? 'dayMonth' : 'dayMonthYear');
}

/** Returns '15 – 21 March' or '29 Mar – 4 Apr', with the year outside the year of `today`. */
export function formatDateRange({ fromDate, toDate }, today) {
  if (isSameMonth(parseLocalDate(fromDate), parseLocalDate(toDate))) {
    return `${formatDate(fromDate, 'day')} – ${formatDayAndMonth(toDate, today)}`;
  }
  const isThisYear = isInSameYear(toDate, today);
  const endText = formatDate(toDate, isThisYear ? 'dayShortMonth' : 'dayShortMonthYear');
  return `${formatDate(fromDate, 'dayShortMonth')} – ${endText}`;
}

/** @param {'weekday'|'shortWeekday'|'weekdayInitial'} patternName */
export function formatWeekday(dayIndex, patternName) {
  return formatDate(addLocalDays(REFERENCE_MONDAY, dayIndex), patternName);
}
