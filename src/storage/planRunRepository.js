// The plan's view of the Run table. fromDate and toDate are inclusive local dates.

import { updateRow } from './rowStatements';

export function selectRunsToMatch(connection, { fromDate, toDate }) {
  return connection.getAllAsync(
    `SELECT id, localDate, distanceM, durationSec, plannedWorkoutId
     FROM Run WHERE state = 'finished' AND localDate BETWEEN ? AND ?
     ORDER BY localDate, startedAt`,
    [fromDate, toDate],
  );
}

export async function hasUnfinishedRun(connection, { fromDate, toDate }) {
  const row = await connection.getFirstAsync(
    "SELECT id FROM Run WHERE state IN ('active', 'paused') AND localDate BETWEEN ? AND ?",
    [fromDate, toDate],
  );
  return row !== null;
}

export function updateRunWorkout(connection, runId, plannedWorkoutId) {
  return updateRow(connection, 'Run', runId, { plannedWorkoutId });
}

export async function hasRunAfter(connection, localDate) {
  const row = await connection.getFirstAsync('SELECT id FROM Run WHERE localDate > ?', [localDate]);
  return row !== null;
}
