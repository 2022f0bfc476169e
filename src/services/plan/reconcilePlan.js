import { addLocalDays, DAYS_PER_WEEK, getWeekStart } from '@/domain/calendar';
import { selectWeek } from '@/storage/planWeekRepository';

import { correctReferenceSpeed } from './changeSpeeds';
import { closeDueWeeks } from './closeWeeks';
import { rebuildAfterRunChange } from './rebuildWeek';
import { updateWeekProgress } from './updateWeekProgress';

/** Updates the plan after a run on localDate was finished, added, edited, deleted or discarded. */
export async function reconcilePlan(transaction, { localDate, today }) {
  const weekStart = getWeekStart(localDate);
  await updateWeekProgress(transaction, weekStart);

  const nextWeek = await selectWeek(transaction, addLocalDays(weekStart, DAYS_PER_WEEK));
  if (nextWeek?.state === 'current') await rebuildAfterRunChange(transaction, nextWeek);
  await correctReferenceSpeed(transaction);

  await closeDueWeeks(transaction, today);
}
