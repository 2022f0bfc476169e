// A period is `{ kind: 'week'|'month'|'year', fromDate, toDate }`, with inclusive local dates.
// Its chart has one bar per bucket: a month of a year, or a day of a week or month.

import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import { getMonthRange, getWeekRange, parseLocalDate, toLocalDate } from '@/domain/calendar';

function getYearRange(localDate) {
  const [year] = localDate.split('-');
  return { fromDate: `${year}-01-01`, toDate: `${year}-12-31` };
}

const PERIOD_KIND_RULES = {
  week: { getRange: getWeekRange, bucketUnit: 'day' },
  month: { getRange: getMonthRange, bucketUnit: 'day' },
  year: { getRange: getYearRange, bucketUnit: 'month' },
};

export const PERIOD_KINDS = Object.keys(PERIOD_KIND_RULES);

/** Returns the period of `kind` that contains localDate. */
export function getPeriod(kind, localDate) {
  return { kind, ...PERIOD_KIND_RULES[kind].getRange(localDate) };
}

export function getBucketUnit(period) {
  return PERIOD_KIND_RULES[period.kind].bucketUnit;
}

/** Returns the first date of each bucket. */
export function listBucketDates(period) {
  const listDates = getBucketUnit(period) === 'month' ? eachMonthOfInterval : eachDayOfInterval;
  const interval = { start: parseLocalDate(period.fromDate), end: parseLocalDate(period.toDate) };
  return listDates(interval).map(toLocalDate);
}

/** Splits `runs`, sorted newest first, into `{ month, runs }` groups, where `month` is a period. */
export function groupRunsByMonth(runs) {
  const groups = [];
  for (const run of runs) {
    const lastGroup = groups.at(-1);
    if (lastGroup && run.localDate >= lastGroup.month.fromDate) lastGroup.runs.push(run);
    else groups.push({ month: getPeriod('month', run.localDate), runs: [run] });
  }
  return groups;
}
