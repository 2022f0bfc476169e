// A run's segments, steps and track points.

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

/** Removes everything after durationSec from the run's segments and steps. */
export async function truncateRunDetails(connection, runId, durationSec) {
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
