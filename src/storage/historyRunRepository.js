// Finished runs and their child rows.

import { insertRow, updateRow } from './rowStatements';

// Sorts after every run.
const FIRST_PAGE_CURSOR = { localDate: '9999-12-31', startedAt: '', id: 0 };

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

export function selectSegments(connection, runId) {
  return connection.getAllAsync(
    'SELECT startSec, endSec, speedKmh, inclinePct FROM RunSegment WHERE runId = ? ORDER BY startSec',
    [runId],
  );
}

export function selectStepRows(connection, runId) {
  return connection.getAllAsync(
    'SELECT stepIndex, startSec, endSec FROM RunStep WHERE runId = ? ORDER BY stepIndex',
    [runId],
  );
}

export function selectTrackPoints(connection, runId) {
  return connection.getAllAsync(
    'SELECT lat, lon, polylineIndex, elapsedMs, distanceM FROM TrackPoint WHERE runId = ? ORDER BY t',
    [runId],
  );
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

/** Removes everything after durationSec from the run's segments and steps. */
export async function truncateChildRows(connection, runId, durationSec) {
  for (const tableName of ['RunSegment', 'RunStep']) {
    await connection.runAsync(`DELETE FROM ${tableName} WHERE runId = ? AND startSec >= ?`, [
      runId,
      durationSec,
    ]);
    await connection.runAsync(`UPDATE ${tableName} SET endSec = MIN(endSec, ?) WHERE runId = ?`, [
      durationSec,
      runId,
    ]);
  }
}

export async function deleteRunRow(connection, runId) {
  await connection.runAsync('DELETE FROM Run WHERE id = ?', [runId]);
}
