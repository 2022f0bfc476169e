// What is derived from finished runs: track summaries, best efforts and the records among them.

import { roundToDecimals } from '@/domain/math';

import { insertRow } from './rowStatements';

// About 0.1 m.
const COORDINATE_DECIMAL_COUNT = 6;

export async function upsertTrackSummary(connection, runId, { route, timeline }) {
  const routeTuples = route.map(({ lat, lon, polylineIndex }) => [
    roundToDecimals(lat, COORDINATE_DECIMAL_COUNT),
    roundToDecimals(lon, COORDINATE_DECIMAL_COUNT),
    polylineIndex,
  ]);
  await connection.runAsync(
    'INSERT OR REPLACE INTO TrackSummary (runId, routeJson, timelineJson) VALUES (?, ?, ?)',
    [runId, JSON.stringify(routeTuples), JSON.stringify(timeline)],
  );
}

/** Returns `{ route, timeline }` of a finished outdoor run. */
export async function selectTrackSummary(connection, runId) {
  const { routeJson, timelineJson } = await connection.getFirstAsync(
    'SELECT routeJson, timelineJson FROM TrackSummary WHERE runId = ?',
    [runId],
  );
  return {
    route: JSON.parse(routeJson).map(([lat, lon, polylineIndex]) => ({ lat, lon, polylineIndex })),
    timeline: JSON.parse(timelineJson),
  };
}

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

/** Returns null without a finished run. The earliest run wins a tie. */
export function selectLongestRun(connection) {
  return connection.getFirstAsync(
    `SELECT id AS runId, localDate, distanceM, durationSec
     FROM Run WHERE state = 'finished' ORDER BY ROUND(distanceM) DESC, startedAt LIMIT 1`,
  );
}
