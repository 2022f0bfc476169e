import { getWeekRange } from '@/domain/calendar';
import { buildNextWeek } from '@/domain/plan/buildPlanWeek';
import { selectCurrentWeek, updateWeek } from '@/storage/planWeekRepository';
import { hasUnfinishedRun } from '@/storage/runRepository';

import { loadPlanInputs } from './loadPlanInputs';
import { saveNewWeek } from './saveWeek';
import { updateWeekProgress } from './updateWeekProgress';

/** Returns the current week if it has ended and holds no unfinished run, and otherwise null. */
export async function findDueWeek(connection, today) {
  const week = await selectCurrentWeek(connection);
  if (!week) return null;
  const range = getWeekRange(week.weekStart);
  const isDue = today > range.toDate && !(await hasUnfinishedRun(connection, range));
  return isDue ? week : null;
}

async function closeWeek(transaction, week) {
  await updateWeek(transaction, week.id, { state: 'closed' });
  await updateWeekProgress(transaction, week.weekStart);
  const inputs = await loadPlanInputs(transaction, getWeekRange(week.weekStart).toDate);
  await saveNewWeek(transaction, buildNextWeek(inputs, week));
}

/** Closes each elapsed week in order, building the next one from it. */
export async function closeDueWeeks(transaction, today) {
  let week = await findDueWeek(transaction, today);
  while (week) {
    await closeWeek(transaction, week);
    week = await findDueWeek(transaction, today);
  }
}
