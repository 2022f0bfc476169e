// Queries over finished runs. fromDate and toDate are inclusive local dates.

import { MAX_LOCAL_DATE } from '@/domain/calendar';
import { EASY_WORKOUT_TYPES } from '@/domain/goal/weightGoal';
import { QUALIFYING_RUN_CRITERIA } from '@/domain/prediction';
import { RACE_DISTANCES_M } from '@/domain/raceDistances';

/** Without toDate, sums every run from fromDate on. */
export function selectRunTotals(connection, { fromDate, toDate = MAX_LOCAL_DATE }) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) AS runCount, TOTAL(distanceM) AS distanceM, TOTAL(kcal) AS kcal
     FROM Run WHERE state = 'finished' AND localDate BETWEEN ? AND ?`,
    [fromDate, toDate],
  );
}

/** firstRunDate is null without a finished run. */
export function selectLifetimeTotals(connection) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) AS runCount, TOTAL(distanceM) AS distanceM, MIN(localDate) AS firstRunDate
     FROM Run WHERE state = 'finished'`,
  );
}

/**
 * Returns one row for each day or month of the range that has a finished run.
 *
 * @param {'day'|'month'} bucketUnit
 */
export function selectBucketDistances(connection, { fromDate, toDate }, bucketUnit) {
  return connection.getAllAsync(
    `SELECT DATE(localDate, ?) AS startDate, TOTAL(distanceM) AS distanceM
     FROM Run WHERE state = 'finished' AND localDate BETWEEN ? AND ?
     GROUP BY startDate`,
    [`start of ${bucketUnit}`, fromDate, toDate],
  );
}

/** Returns null without a finished run. The earliest run wins a tie. */
export function selectLongestRun(connection) {
  return connection.getFirstAsync(
    `SELECT id AS runId, localDate, distanceM, durationSec
     FROM Run WHERE state = 'finished' ORDER BY ROUND(distanceM) DESC, startedAt LIMIT 1`,
  );
}

/** Sums the runs that were started from, or else matched to, an easy or walk-run workout. */
export function selectEasyRunTotals(connection, { fromDate, toDate }) {
  return connection.getFirstAsync(
    `SELECT TOTAL(distanceM) AS distanceM, TOTAL(kcal) AS kcal
     FROM Run LEFT JOIN PlannedWorkout ON PlannedWorkout.id = plannedWorkoutId
     WHERE Run.state = 'finished' AND localDate BETWEEN ? AND ?
       AND COALESCE(workoutType, PlannedWorkout.type) IN (SELECT value FROM json_each(?))`,
    [fromDate, toDate, JSON.stringify(EASY_WORKOUT_TYPES)],
  );
}

/**
 * Returns the runs that count for a race prediction, oldest first. A 5K test has the distanceM and
 * durationSec of its fastest 5,000 m, because its warm-up and cool-down would hide the result.
 */
export function selectQualifyingRuns(connection, { fromDate, toDate }) {
  const { minDistanceM, maxPaceSecPerKm, excludedWorkoutTypes } = QUALIFYING_RUN_CRITERIA;
  return connection.getAllAsync(
    `WITH Effort AS (
       SELECT id, localDate, startedAt, workoutType,
         ROUND(COALESCE(BestEffort.distanceM, Run.distanceM)) AS distanceM,
         COALESCE(BestEffort.durationSec, Run.durationSec) AS durationSec
       FROM Run LEFT JOIN BestEffort
         ON workoutType = 'test5k' AND runId = id AND BestEffort.distanceM = ?
       WHERE state = 'finished' AND localDate BETWEEN ? AND ?
     )
     SELECT id, localDate, workoutType, distanceM, durationSec
     FROM Effort
     WHERE distanceM >= ?
       AND durationSec * 1000 <= ? * distanceM
       AND (workoutType IS NULL OR workoutType NOT IN (SELECT value FROM json_each(?)))
     ORDER BY localDate, startedAt`,
    [
      RACE_DISTANCES_M.fiveK,
      fromDate,
      toDate,
      minDistanceM,
      maxPaceSecPerKm,
      JSON.stringify(excludedWorkoutTypes),
    ],
  );
}

/** Counts every finished run when startedAt is null. */
export async function countRunsAfter(connection, startedAt) {
  const { runCount } = await connection.getFirstAsync(
    "SELECT COUNT(*) AS runCount FROM Run WHERE state = 'finished' AND startedAt > ?",
    [startedAt ?? ''],
  );
  return runCount;
}
