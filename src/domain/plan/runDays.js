// Days are indexes, from 0 for Monday to 6 for Sunday, in ascending order.

import { DAYS_PER_WEEK } from '../calendar';

export const DEFAULT_RUN_DAYS = [0, 1, 3, 4, 6];

/** Weeks repeat, so Sunday and Monday are one day apart. */
function countDaysApart(firstDay, secondDay) {
  const difference = Math.abs(firstDay - secondDay);
  return Math.min(difference, DAYS_PER_WEEK - difference);
}

/** Returns the latest of `days` that is not next to all the others, or undefined. */
function findLongRunDay(days) {
  return days.findLast((day) => days.some((otherDay) => countDaysApart(day, otherDay) > 1));
}

export function hasNonAdjacentDays(days) {
  return findLongRunDay(days) !== undefined;
}

/**
 * Returns `days` in the order in which a week fills them: the long run's day first, then always the
 * day farthest from those already taken. The second day therefore suits the quality session.
 */
export function sortDaysByPriority(days) {
  const sortedDays = [findLongRunDay(days) ?? days.at(-1)];
  const getGap = (day) => Math.min(...sortedDays.map((takenDay) => countDaysApart(day, takenDay)));
  while (sortedDays.length < days.length) {
    const largestGap = Math.max(...days.map(getGap));
    sortedDays.push(days.findLast((day) => getGap(day) === largestGap));
  }
  return sortedDays;
}
