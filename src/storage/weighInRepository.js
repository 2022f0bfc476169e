/** A second weigh-in on the same localDate replaces the first. */
export async function upsertWeighIn(connection, { localDate, weightKg }) {
  await connection.runAsync('INSERT OR REPLACE INTO WeighIn (localDate, weightKg) VALUES (?, ?)', [
    localDate,
    weightKg,
  ]);
}
