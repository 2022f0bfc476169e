import { selectCurrentGoal } from '@/storage/goalRepository';

/**
 * @typedef {object} DataSummary What the app's database or a backup holds.
 * @property {object} goal
 * @property {'km'|'mi'} units
 * @property {number} weekCount
 * @property {number} runCount
 * @property {number} distanceM
 * @property {string|null} lastRunDate A local date.
 * @property {string|null} lastRunStartedAt
 */

/** @returns {Promise<DataSummary>} */
export async function selectDataSummary(connection) {
  const totals = await connection.getFirstAsync(
    `SELECT (SELECT units FROM Profile) AS units, (SELECT COUNT(*) FROM PlanWeek) AS weekCount,
       COUNT(*) AS runCount, TOTAL(distanceM) AS distanceM,
       MAX(localDate) AS lastRunDate, MAX(startedAt) AS lastRunStartedAt
     FROM Run WHERE state = 'finished'`,
  );
  return { ...totals, goal: await selectCurrentGoal(connection) };
}
