import { toIsoTimestamp } from '@/domain/calendar';
import { NO_PENDING_ROWS } from '@/domain/recording/pendingRows';
import { getFinalTotals, getRowsToSave, getLiveTotals } from '@/domain/recording/recording';

import { insertRow, updateRow, upsertRow } from './rowStatements';

function toProgressColumns(recording) {
  const { timer, segment, track, interruption } = recording;
  // The steps never change, so they are written once, to stepsJson.
  const guidance = recording.guidance && { ...recording.guidance, steps: undefined };
  return {
    ...getLiveTotals(recording),
    state: timer.isPaused ? 'paused' : 'active',
    savedAt: toIsoTimestamp(timer.updatedAtMs),
    checkpointJson: JSON.stringify({ timer, guidance, segment, track, interruption }),
  };
}

async function upsertRunDetails(connection, recording) {
  const { segments, steps, trackPoints } = getRowsToSave(recording);
  for (const { startSec, endSec, speedKmh, inclinePct } of segments) {
    await connection.runAsync(
      `INSERT INTO RunSegment (runId, startSec, endSec, speedKmh, inclinePct) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT (runId, startSec) DO UPDATE
       SET endSec = excluded.endSec, speedKmh = excluded.speedKmh, inclinePct = excluded.inclinePct`,
      [recording.id, startSec, endSec, speedKmh, inclinePct],
    );
  }
  for (const { stepIndex, startSec, endSec } of steps) {
    await upsertRow(connection, 'RunStep', { runId: recording.id, stepIndex, startSec, endSec });
  }
  for (const point of trackPoints) {
    const { monotonicMs, lat, lon, accuracyM, elapsedMs, distanceM, polylineIndex } = point;
    await connection.runAsync(
      `INSERT INTO TrackPoint (runId, t, lat, lon, accuracyM, elapsedMs, distanceM, polylineIndex)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [recording.id, monotonicMs, lat, lon, accuracyM, elapsedMs, distanceM, polylineIndex],
    );
  }
}

/** Inserts the Run row of a new recording and returns its id. */
export async function insertRecording(connection, recording, plannedWorkoutId) {
  const { mode, localDate, weightKg, workoutType, guidance, timer } = recording;
  const id = await insertRow(connection, 'Run', {
    mode,
    startedAt: toIsoTimestamp(timer.span.startMs),
    localDate,
    weightKg,
    plannedWorkoutId,
    workoutType,
    stepsJson: guidance && JSON.stringify(guidance.steps),
    ...toProgressColumns(recording),
  });
  await upsertRunDetails(connection, { ...recording, id });
  return id;
}

export async function updateRecording(connection, recording) {
  await updateRow(connection, 'Run', recording.id, toProgressColumns(recording));
  await upsertRunDetails(connection, recording);
}

/** Stores the recording as a finished run that ended at its last active moment. */
export async function finishRecording(connection, recording) {
  await updateRow(connection, 'Run', recording.id, {
    ...getFinalTotals(recording),
    state: 'finished',
    savedAt: toIsoTimestamp(recording.timer.updatedAtMs),
    endedAt: toIsoTimestamp(recording.timer.span.endMs),
    checkpointJson: null,
  });
  await upsertRunDetails(connection, recording);
  await connection.runAsync('DELETE FROM RunSegment WHERE runId = ? AND startSec = endSec', [
    recording.id,
  ]);
}

/** Returns the unfinished run as of its last write, or null. It reads one row. */
export async function selectRecording(connection) {
  const row = await connection.getFirstAsync(
    `SELECT id, mode, localDate, weightKg, workoutType, stepsJson, checkpointJson
     FROM Run WHERE state IN ('active', 'paused')`,
  );
  if (!row) return null;
  const { stepsJson, checkpointJson, ...columns } = row;
  const checkpoint = JSON.parse(checkpointJson);
  return {
    ...columns,
    ...checkpoint,
    guidance: checkpoint.guidance && { ...checkpoint.guidance, steps: JSON.parse(stepsJson) },
    hasFinishFailed: false,
    pendingRows: NO_PENDING_ROWS,
  };
}
