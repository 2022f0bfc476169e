import { addLocalDays, getWeekStart } from '@/domain/calendar';
import { buildNextWeek, buildStartingWeek } from '@/domain/plan/buildPlanWeek';
import { canKeepLastWeekDistance } from '@/domain/plan/weeklyVolume';
import { countDoneWorkouts } from '@/domain/plan/workoutState';
import { deleteKeptSpeeds } from '@/storage/keptSpeedRepository';
import { selectCurrentWeek, selectWeek } from '@/storage/planWeekRepository';

import { loadPlanInputs } from './loadPlanInputs';
import { saveRebuiltWeek } from './saveWeek';

// The properties of a week that depend on the previous week's runs.
const ADAPTED_PROPERTIES = [
  'volumeReason',
  'basisDistanceM',
  'continuousRunMin',
  'referenceSpeedKmh',
];

/** A new goal and new run days apply from next Monday, so a rebuilt week uses its original ones. */
async function loadRebuildInputs(transaction, week, lastRunDate) {
  const inputs = await loadPlanInputs(transaction, lastRunDate);
  return { ...inputs, goal: week.goal, runDays: week.runDays };
}

async function buildFromPreviousWeek(transaction, week, { keepsDistance }) {
  const previousSunday = addLocalDays(week.weekStart, -1);
  const previousWeek = await selectWeek(transaction, getWeekStart(previousSunday));
  const inputs = await loadRebuildInputs(transaction, week, previousSunday);
  return buildNextWeek(inputs, previousWeek, { keepsDistance });
}

/** Rebuilds the current `week` from the previous one, unless one of its workouts is done. */
export async function rebuildAfterRunChange(transaction, week) {
  const isStartingWeek = week.startDay !== null;
  if (isStartingWeek || countDoneWorkouts(week.workouts) > 0) return;

  const keepsDistance = week.volumeReason === 'kept';
  const builtWeek = await buildFromPreviousWeek(transaction, week, { keepsDistance });
  // Saving an equal week would only undo the runner's moves.
  if (ADAPTED_PROPERTIES.every((name) => builtWeek[name] === week[name])) return;
  await saveRebuiltWeek(transaction, week, builtWeek);
}

export async function keepLastWeekDistance(transaction) {
  const week = await selectCurrentWeek(transaction);
  if (!canKeepLastWeekDistance(week)) return;
  const builtWeek = await buildFromPreviousWeek(transaction, week, { keepsDistance: true });
  await saveRebuiltWeek(transaction, week, builtWeek);
}

/** Plans the rest of the current week as a first week, from the stored baseline. */
export async function restartVolume(transaction, today) {
  await deleteKeptSpeeds(transaction);
  const week = await selectCurrentWeek(transaction);
  const inputs = await loadRebuildInputs(transaction, week, today);
  const startDate = getWeekStart(today) === week.weekStart ? today : week.weekStart;
  const builtWeek = buildStartingWeek(inputs, { startDate, weekNumber: week.weekNumber });
  await saveRebuiltWeek(transaction, week, builtWeek);
}
