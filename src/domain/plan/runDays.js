// Days are indexes, from 0 for Monday to 6 for Sunday, in ascending order.

import { DAYS_PER_WEEK } from '@/domain/calendar';
import { RUN_DAY_COUNT_LIMITS } from '@/domain/profileLimits';

const ALL_DAYS = [0, 1, 2, 3, 4, 5, 6];
// Leaves a rest day before the quality session on Thursday and before the long run on Sunday.
const DEFAULT_RUN_DAYS = [0, 1, 3, 4, 6];
const REST_DAYS_BEFORE_RACE = 1;
// Leaves two rest days after a Sunday race.
const FIRST_RECOVERY_RUN_DAY = 2;

/** Returns the days that may hold a workout. The rest around a race can leave none. */
export function listAllowedDays({ runDays, phase, imminentRaceDay }) {
  const days = runDays ?? ALL_DAYS;
  if (imminentRaceDay !== null) {
    const firstRestDay = imminentRaceDay - REST_DAYS_BEFORE_RACE;
    return days.filter((day) => day < firstRestDay).slice(0, RUN_DAY_COUNT_LIMITS.max);
  }
  if (phase === 'recovery') return days.filter((day) => day >= FIRST_RECOVERY_RUN_DAY);
  return runDays ?? DEFAULT_RUN_DAYS;
}

/** Returns the day for the single minimal workout of a week without an allowed day. */
export function findFallbackDay({ runDays, imminentRaceDay }) {
  return (runDays ?? ALL_DAYS).findLast((day) => day !== imminentRaceDay);
}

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

/** Returns the day farthest from takenDays. In a tie it avoids the only rest day between two. */
function findNextRunDay(days, takenDays) {
  const getGap = (day) => Math.min(...takenDays.map((takenDay) => countDaysApart(day, takenDay)));
  const largestGap = Math.max(...days.map(getGap));
  const candidates = days.filter((day) => getGap(day) === largestGap);
  const isBetweenRuns = (day) => takenDays.includes(day - 1) && takenDays.includes(day + 1);
  return candidates.findLast((day) => !isBetweenRuns(day)) ?? candidates.at(-1);
}

/**
 * Returns `days` in the order in which a week fills them: the long run's day first, then always the
 * day farthest from those already taken. The second day therefore suits the quality session.
 */
export function sortDaysByPriority(days) {
  const sortedDays = [findLongRunDay(days) ?? days.at(-1)];
  while (sortedDays.length < days.length) sortedDays.push(findNextRunDay(days, sortedDays));
  return sortedDays;
}
