import { insertRow, updateRow, upsertRow } from './rowStatements';

const PROFILE_ID = 1;

function toProfileRow({
  units,
  weightKg,
  heightCm,
  birthYear,
  sex,
  voiceCues,
  runDays,
  createdAt,
}) {
  const runDaysJson = runDays && JSON.stringify(runDays);
  return { units, weightKg, heightCm, birthYear, sex, voiceCues, runDaysJson, createdAt };
}

/** Returns null before onboarding. `runDays` is an array of day indexes, or null. */
export async function selectProfile(connection) {
  const row = await connection.getFirstAsync('SELECT * FROM Profile WHERE id = ?', [PROFILE_ID]);
  if (!row) return null;
  const { voiceCues, runDaysJson, ...columns } = row;
  return { ...columns, voiceCues: voiceCues === 1, runDays: JSON.parse(runDaysJson) };
}

export async function insertProfile(connection, profile) {
  await insertRow(connection, 'Profile', { id: PROFILE_ID, ...toProfileRow(profile) });
}

export function updateProfile(connection, changes) {
  return updateRow(connection, 'Profile', PROFILE_ID, toProfileRow(changes));
}

export function selectBaseline(connection) {
  return connection.getFirstAsync(
    'SELECT longestRunMin, runsPerWeek, recent5kSec, recordedAt FROM FitnessBaseline WHERE id = ?',
    [PROFILE_ID],
  );
}

export function upsertBaseline(connection, baseline) {
  const { longestRunMin, runsPerWeek, recent5kSec, recordedAt } = baseline;
  return upsertRow(connection, 'FitnessBaseline', {
    id: PROFILE_ID,
    longestRunMin,
    runsPerWeek,
    recent5kSec,
    recordedAt,
  });
}
