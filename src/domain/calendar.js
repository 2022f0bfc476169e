// A localDate is a 'YYYY-MM-DD' string. It has no time zone, so travel and clock changes never
// move it, and string comparison orders it chronologically.

import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

export const DAYS_PER_WEEK = 7;
export const MAX_LOCAL_DATE = '9999-12-31';

/** Accepts a Date or a timestamp in milliseconds. */
export function toLocalDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the UTC text in which an instant is stored. Accepts what toLocalDate does. */
export function toIsoTimestamp(instant) {
  return new Date(instant).toISOString();
}

/** Returns the Date at which localDate begins in the current time zone. */
export function parseLocalDate(localDate) {
  return parseISO(localDate);
}

export function addLocalDays(localDate, dayCount) {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(parseLocalDate(toDate), parseLocalDate(fromDate));
}

export function isInSameYear(localDate, otherDate) {
  return isSameYear(parseLocalDate(localDate), parseLocalDate(otherDate));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getDayIndex(localDate) {
  return getISODay(parseLocalDate(localDate)) - 1;
}

export function getWeekStart(localDate) {
  return addLocalDays(localDate, -getDayIndex(localDate));
}

export function listWeekDates(weekStart) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addLocalDays(weekStart, dayIndex));
}

/** Returns the inclusive Monday-to-Sunday range that contains localDate. */
export function getWeekRange(localDate) {
  const fromDate = getWeekStart(localDate);
  return { fromDate, toDate: addLocalDays(fromDate, DAYS_PER_WEEK - 1) };
}

/** Returns the inclusive range of the month that contains localDate. */
export function getMonthRange(localDate) {
  const date = parseLocalDate(localDate);
  return { fromDate: toLocalDate(startOfMonth(date)), toDate: toLocalDate(endOfMonth(date)) };
}
