import { insertRow } from './rowStatements';

export async function replaceBestEfforts(connection, runId, efforts) {
  await connection.runAsync('DELETE FROM BestEffort WHERE runId = ?', [runId]);
  for (const { distanceM, durationSec } of efforts) {
    await insertRow(connection, 'BestEffort', { runId, distanceM, durationSec });
  }
}

/** Returns null when no run covers distanceM. The earliest run wins a tie. */
export function selectFastestEffort(connection, distanceM) {
  return connection.getFirstAsync(
    `SELECT runId, localDate, BestEffort.distanceM, BestEffort.durationSec
     FROM BestEffort JOIN Run ON Run.id = runId
     WHERE BestEffort.distanceM = ? ORDER BY BestEffort.durationSec, startedAt LIMIT 1`,
    [distanceM],
  );
}

/**
 * Returns `{ runId, localDate, durationSec }` for the fastest raceDistanceM under targetTimeSec
 * within any run since startDate, or null.
 */
export function selectGoalEffort(connection, { raceDistanceM, targetTimeSec, startDate }) {
  return connection.getFirstAsync(
    `SELECT runId, localDate, BestEffort.durationSec
     FROM BestEffort JOIN Run ON id = runId
     WHERE BestEffort.distanceM = ? AND BestEffort.durationSec < ? AND localDate >= ?
     ORDER BY BestEffort.durationSec LIMIT 1`,
    [raceDistanceM, targetTimeSec, startDate],
  );
}
