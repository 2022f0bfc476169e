// Queries over finished runs. fromDate and toDate are inclusive local dates.

import { EASY_WORKOUT_TYPES } from '@/domain/goal/weightGoal';
import { QUALIFYING_RUN_CRITERIA } from '@/domain/prediction';
import { RACE_DISTANCES_M } from '@/domain/raceDistances';

const MAX_LOCAL_DATE = '9999-12-31';

/** Without toDate, sums every run from fromDate on. */
export function selectRunTotals(connection, { fromDate, toDate = MAX_LOCAL_DATE }) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) AS runCount, TOTAL(distanceM) AS distanceM, TOTAL(kcal) AS kcal
     FROM Run WHERE state = 'finished' AND localDate BETWEEN ? AND ?`,
    [fromDate, toDate],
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

export async function hasFinishedRun(connection) {
  const row = await connection.getFirstAsync("SELECT id FROM Run WHERE state = 'finished' LIMIT 1");
  return row !== null;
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
