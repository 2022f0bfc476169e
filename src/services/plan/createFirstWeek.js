import { buildStartingWeek } from '@/domain/plan/buildPlanWeek';

import { loadPlanInputs } from './loadPlanInputs';
import { saveNewWeek } from './saveWeek';

/** Call it in the transaction that stored the profile, the baseline and the goal. */
export async function createFirstWeek(transaction, today) {
  const inputs = await loadPlanInputs(transaction, today);
  await saveNewWeek(transaction, buildStartingWeek(inputs, { startDate: today, weekNumber: 1 }));
}
