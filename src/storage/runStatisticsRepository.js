// Aggregates over finished runs. fromDate and toDate are inclusive local dates.

import { QUALIFYING_RUN_CRITERIA } from '@/domain/prediction';

export function selectRunTotals(connection, { fromDate, toDate }) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) AS runCount, TOTAL(distanceM) AS distanceM, TOTAL(kcal) AS kcal
     FROM Run WHERE state = 'finished' AND localDate BETWEEN ? AND ?`,
    [fromDate, toDate],
  );
}

/** Returns the runs that count for a race prediction, oldest first. */
export function selectQualifyingRuns(connection, { fromDate, toDate }) {
  const { minDistanceM, maxPaceSecPerKm, excludedWorkoutTypes } = QUALIFYING_RUN_CRITERIA;
  return connection.getAllAsync(
    `SELECT id, localDate, ROUND(distanceM) AS distanceM, durationSec
     FROM Run
     WHERE state = 'finished' AND localDate BETWEEN ? AND ?
       AND ROUND(distanceM) >= ?
       AND durationSec * 1000 <= ? * ROUND(distanceM)
       AND (workoutType IS NULL OR workoutType NOT IN (SELECT value FROM json_each(?)))
     ORDER BY localDate, startedAt`,
    [fromDate, toDate, minDistanceM, maxPaceSecPerKm, JSON.stringify(excludedWorkoutTypes)],
  );
}
