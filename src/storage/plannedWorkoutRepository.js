import { getWeekStart } from '@/domain/calendar';

import { insertRow, updateRow } from './rowStatements';

const SELECT_WORKOUTS_SQL = `
  SELECT PlannedWorkout.*,
    date(weekStart, day || ' days') AS localDate,
    EXISTS (
      SELECT 1 FROM Run WHERE plannedWorkoutId = PlannedWorkout.id AND Run.state != 'finished'
    ) AS isInProgress
  FROM PlanWeek JOIN PlannedWorkout ON weekId = PlanWeek.id`;

function toWorkout({ segmentsJson, isInProgress, ...columns }) {
  return { ...columns, isInProgress: isInProgress === 1, steps: JSON.parse(segmentsJson) };
}

function toWorkoutRow(workout) {
  const { day, type, targetDistanceM, targetDurationSec, speedKmh, inclinePct, steps } = workout;
  const segmentsJson = steps && JSON.stringify(steps);
  return { day, type, targetDistanceM, targetDurationSec, speedKmh, inclinePct, segmentsJson };
}

/** Returns null when no workout has workoutId. */
export async function selectWorkout(connection, workoutId) {
  const row = await connection.getFirstAsync(`${SELECT_WORKOUTS_SQL} WHERE PlannedWorkout.id = ?`, [
    workoutId,
  ]);
  return row && toWorkout(row);
}

/** Returns the workouts from fromDate to toDate inclusive, in date order. */
export async function selectWorkoutsInRange(connection, { fromDate, toDate }) {
  const rows = await connection.getAllAsync(
    `${SELECT_WORKOUTS_SQL}
     WHERE weekStart BETWEEN ? AND ? AND localDate BETWEEN ? AND ?
     ORDER BY weekStart, day`,
    [getWeekStart(fromDate), toDate, fromDate, toDate],
  );
  return rows.map(toWorkout);
}

export async function insertWorkout(connection, weekId, workout) {
  await insertRow(connection, 'PlannedWorkout', {
    ...toWorkoutRow(workout),
    weekId,
    state: 'planned',
  });
}

export function updateWorkout(connection, workoutId, { state, runId, ...changes }) {
  return updateRow(connection, 'PlannedWorkout', workoutId, {
    ...toWorkoutRow(changes),
    state,
    runId,
  });
}

export async function deleteWorkout(connection, workoutId) {
  await connection.runAsync('DELETE FROM PlannedWorkout WHERE id = ?', [workoutId]);
}
