import { upsertRow } from './rowStatements';

export function selectKeptSpeeds(connection) {
  return connection.getAllAsync('SELECT * FROM KeptSpeed');
}

export function upsertKeptSpeed(connection, { speedName, speedKmh, referenceSpeedKmh }) {
  return upsertRow(connection, 'KeptSpeed', { speedName, speedKmh, referenceSpeedKmh });
}

export async function deleteKeptSpeeds(connection) {
  await connection.runAsync('DELETE FROM KeptSpeed');
}
