import { upsertRow } from './rowStatements';

/** A second weigh-in on the same localDate replaces the first. */
export function upsertWeighIn(connection, { localDate, weightKg }) {
  return upsertRow(connection, 'WeighIn', { localDate, weightKg });
}

export async function deleteWeighIn(connection, localDate) {
  await connection.runAsync('DELETE FROM WeighIn WHERE localDate = ?', [localDate]);
}

/** Returns the latest maxCount weigh-ins, oldest first. */
export async function selectLatestWeighIns(connection, maxCount) {
  const rows = await connection.getAllAsync(
    'SELECT localDate, weightKg FROM WeighIn ORDER BY localDate DESC LIMIT ?',
    [maxCount],
  );
  return rows.reverse();
}

/** Returns the latest weight on or before localDate, or else the earliest weight. */
export async function selectWeightOnDate(connection, localDate) {
  const { weightKg } = await connection.getFirstAsync(
    `SELECT COALESCE(
       (SELECT weightKg FROM WeighIn WHERE localDate <= ? ORDER BY localDate DESC LIMIT 1),
       (SELECT weightKg FROM WeighIn ORDER BY localDate LIMIT 1)
     ) AS weightKg`,
    [localDate],
  );
  return weightKg;
}
