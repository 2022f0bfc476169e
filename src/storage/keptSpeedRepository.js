export function selectKeptSpeeds(connection) {
  return connection.getAllAsync('SELECT * FROM KeptSpeed');
}

export async function upsertKeptSpeed(connection, { speedName, speedKmh, referenceSpeedKmh }) {
  await connection.runAsync(
    'INSERT OR REPLACE INTO KeptSpeed (speedName, speedKmh, referenceSpeedKmh) VALUES (?, ?, ?)',
    [speedName, speedKmh, referenceSpeedKmh],
  );
}

export async function deleteKeptSpeeds(connection) {
  await connection.runAsync('DELETE FROM KeptSpeed');
}
