import { MAX_LOCAL_DATE } from '@/domain/calendar';

import { insertRow, updateRow } from './rowStatements';

// Sorts after every run.
const FIRST_PAGE_CURSOR = { localDate: MAX_LOCAL_DATE, startedAt: '', id: 0 };

/** Returns null unless runId is a finished run. plannedSteps is empty without guidance. */
export async function selectFinishedRun(connection, runId) {
  const row = await connection.getFirstAsync(
    `SELECT id, mode, localDate, startedAt, endedAt, savedAt, durationSec, distanceM, kcal, weightKg,
       plannedWorkoutId, workoutType, stepsJson
     FROM Run WHERE id = ? AND state = 'finished'`,
    [runId],
  );
  if (!row) return null;
  const { savedAt, stepsJson, ...columns } = row;
  // Only the recorder sets savedAt.
  return { ...columns, isRecorded: savedAt !== null, plannedSteps: JSON.parse(stepsJson) ?? [] };
}

/** Returns up to rowCount runs that precede `cursor` (`{ localDate, startedAt, id }`), newest first. */
export function selectRunsBefore(connection, cursor, rowCount) {
  const { localDate, startedAt, id } = cursor ?? FIRST_PAGE_CURSOR;
  return connection.getAllAsync(
    `SELECT Run.id, mode, localDate, startedAt, distanceM, durationSec, kcal,
       COALESCE(PlannedWorkout.type, Run.workoutType) AS workoutType
     FROM Run LEFT JOIN PlannedWorkout ON PlannedWorkout.id = plannedWorkoutId
     WHERE Run.state = 'finished' AND (localDate, startedAt, Run.id) < (?, ?, ?)
     ORDER BY localDate DESC, startedAt DESC, Run.id DESC LIMIT ?`,
    [localDate, startedAt, id, rowCount],
  );
}

/** Returns the finished runs from fromDate to toDate inclusive, oldest first. */
export function selectRunsInRange(connection, { fromDate, toDate }) {
  return connection.getAllAsync(
    `SELECT id, localDate, distanceM, durationSec, plannedWorkoutId
     FROM Run WHERE state = 'finished' AND localDate BETWEEN ? AND ?
     ORDER BY localDate, startedAt`,
    [fromDate, toDate],
  );
}

export async function hasFinishedRun(connection) {
  const row = await connection.getFirstAsync("SELECT id FROM Run WHERE state = 'finished' LIMIT 1");
  return row !== null;
}

export async function hasUnfinishedRun(connection, { fromDate, toDate }) {
  const row = await connection.getFirstAsync(
    "SELECT id FROM Run WHERE state IN ('active', 'paused') AND localDate BETWEEN ? AND ?",
    [fromDate, toDate],
  );
  return row !== null;
}

export async function hasRunAfter(connection, localDate) {
  const row = await connection.getFirstAsync('SELECT id FROM Run WHERE localDate > ?', [localDate]);
  return row !== null;
}

/** Returns the new run's id. */
export async function insertPastRun(connection, { run, segment }) {
  const runId = await insertRow(connection, 'Run', run);
  await insertRow(connection, 'RunSegment', { runId, ...segment });
  return runId;
}

export function updateRunTotals(connection, runId, { endedAt, durationSec, distanceM, kcal }) {
  return updateRow(connection, 'Run', runId, { endedAt, durationSec, distanceM, kcal });
}

export function updateRunWorkout(connection, runId, plannedWorkoutId) {
  return updateRow(connection, 'Run', runId, { plannedWorkoutId });
}

export async function deleteRunRow(connection, runId) {
  await connection.runAsync('DELETE FROM Run WHERE id = ?', [runId]);
}
