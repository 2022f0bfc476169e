import { getWeekRange } from '@/domain/calendar';

import { selectGoal } from './goalRepository';
import { selectWorkoutsInRange } from './plannedWorkoutRepository';
import { insertRow, updateRow } from './rowStatements';

// Weeks are consecutive, and the latest one is the current week.
const SELECT_WEEKS_SQL = `
  SELECT *,
    1 + (julianday(weekStart) - julianday((SELECT MIN(weekStart) FROM PlanWeek))) / 7 AS weekNumber,
    (SELECT MAX(weekStart) FROM PlanWeek) AS currentWeekStart,
    (
      SELECT fullDistanceM FROM PlanWeek AS PreviousWeek
      WHERE PreviousWeek.weekStart = date(PlanWeek.weekStart, '-7 days')
    ) AS previousFullDistanceM
  FROM PlanWeek`;

async function selectOneWeek(connection, clauseSql, parameters) {
  const row = await connection.getFirstAsync(`${SELECT_WEEKS_SQL} ${clauseSql}`, parameters);
  if (!row) return null;
  const { runDaysJson, ...columns } = row;
  return {
    ...columns,
    runDays: JSON.parse(runDaysJson),
    goal: await selectGoal(connection, row.goalId),
    workouts: await selectWorkoutsInRange(connection, getWeekRange(row.weekStart)),
  };
}

function toWeekRow(week) {
  return {
    goalId: week.goal?.id,
    weekStart: week.weekStart,
    plannedDistanceM: week.plannedDistanceM,
    actualDistanceM: week.actualDistanceM,
    state: week.state,
    phase: week.phase,
    volumeReason: week.volumeReason,
    basisDistanceM: week.basisDistanceM,
    startDay: week.startDay,
    fullDistanceM: week.fullDistanceM,
    continuousRunMin: week.continuousRunMin,
    referenceSpeedKmh: week.referenceSpeedKmh,
    runDaysJson: week.runDays && JSON.stringify(week.runDays),
  };
}

/** Returns the week with its `workouts` and the `goal` that it was built for, or null. */
export function selectWeek(connection, weekStart) {
  return selectOneWeek(connection, 'WHERE weekStart = ?', [weekStart]);
}

/** Returns null before onboarding. */
export function selectCurrentWeek(connection) {
  return selectOneWeek(connection, 'ORDER BY weekStart DESC LIMIT 1', []);
}

/** Inserts `week` without its workouts and returns its id. */
export function insertWeek(connection, week) {
  return insertRow(connection, 'PlanWeek', toWeekRow(week));
}

export function updateWeek(connection, weekId, changes) {
  return updateRow(connection, 'PlanWeek', weekId, toWeekRow(changes));
}

export async function deleteWeeksAfter(connection, weekStart) {
  await connection.runAsync('DELETE FROM PlanWeek WHERE weekStart > ?', [weekStart]);
}
