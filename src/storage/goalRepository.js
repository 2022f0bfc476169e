import { insertRow, updateRow } from './rowStatements';

export function selectGoal(connection, goalId) {
  return connection.getFirstAsync('SELECT * FROM Goal WHERE id = ?', [goalId]);
}

/** Returns the active or achieved goal, or null before onboarding. */
export function selectCurrentGoal(connection) {
  return connection.getFirstAsync("SELECT * FROM Goal WHERE status != 'replaced'");
}

/** Marks the current goal as replaced and inserts `goal` as the active one. */
export async function replaceCurrentGoal(connection, goal) {
  await connection.runAsync("UPDATE Goal SET status = 'replaced' WHERE status != 'replaced'");
  await insertRow(connection, 'Goal', {
    kind: goal.kind,
    targetLossKg: goal.targetLossKg,
    targetDate: goal.targetDate,
    raceDistanceM: goal.raceDistanceM,
    targetTimeSec: goal.targetTimeSec,
    startDate: goal.startDate,
    startWeightKg: goal.startWeightKg,
    status: 'active',
  });
}

export function updateGoal(connection, goalId, { status, targetDate, startWeightKg }) {
  return updateRow(connection, 'Goal', goalId, { status, targetDate, startWeightKg });
}
