import { roundToDecimals } from '@/domain/math';

import { upsertRow } from './rowStatements';

// About 0.1 m.
const COORDINATE_DECIMAL_COUNT = 6;

export function upsertTrackSummary(connection, runId, { route, timeline }) {
  const routeTuples = route.map(({ lat, lon, polylineIndex }) => [
    roundToDecimals(lat, COORDINATE_DECIMAL_COUNT),
    roundToDecimals(lon, COORDINATE_DECIMAL_COUNT),
    polylineIndex,
  ]);
  return upsertRow(connection, 'TrackSummary', {
    runId,
    routeJson: JSON.stringify(routeTuples),
    timelineJson: JSON.stringify(timeline),
  });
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
