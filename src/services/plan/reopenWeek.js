// A clock that was set far ahead closes weeks that have not happened. Once it is corrected, the plan
// would stay in the future, so those weeks are removed. Travel moves the date back by less than a
// week, and never reopens one.

import { addLocalDays, getWeekRange } from '@/domain/calendar';
import { deleteWeeksAfter, selectWeek, updateWeek } from '@/storage/planWeekRepository';
import { hasRunAfter } from '@/storage/runRepository';

import { updateWeekProgress } from './updateWeekProgress';

/** Returns today's week if even the next one is closed and no run is later, and otherwise null. */
export async function findWeekToReopen(connection, today) {
  const { fromDate, toDate } = getWeekRange(today);
  const nextWeek = await selectWeek(connection, addLocalDays(toDate, 1));
  const isPlanAhead = nextWeek?.state === 'closed' && !(await hasRunAfter(connection, toDate));
  return isPlanAhead ? selectWeek(connection, fromDate) : null;
}

export async function reopenWeek(transaction, today) {
  const week = await findWeekToReopen(transaction, today);
  if (!week) return;
  await deleteWeeksAfter(transaction, week.weekStart);
  await updateWeek(transaction, week.id, { state: 'current' });
  await updateWeekProgress(transaction, week.weekStart);
}
