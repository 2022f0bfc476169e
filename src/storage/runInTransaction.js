export async function runInTransaction(connection, work) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK rejects.
    // That rejection must not replace the original error.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}
