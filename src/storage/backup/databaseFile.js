import { selectTables } from './selectTables';

/** Returns the size of the pages in use, which a copy does not exceed. */
export async function selectDataSizeBytes(connection) {
  const { sizeBytes } = await connection.getFirstAsync(
    `SELECT (page_count - freelist_count) * page_size AS sizeBytes
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  return sizeBytes;
}

/** Writes a consistent copy that includes the write-ahead log and omits deleted rows. */
export async function exportDatabase(connection, outputPath) {
  await connection.runAsync('VACUUM INTO ?', [outputPath]);
}

/** Requires foreign keys to be off. */
export async function deleteAllRows(transaction) {
  for (const { tableName } of await selectTables(transaction)) {
    await transaction.execAsync(`DELETE FROM main.${tableName}`);
  }
}

/** The write-ahead log otherwise keeps old pages, and the size of its largest transaction. */
export function truncateWriteAheadLog(connection) {
  return connection.execAsync('PRAGMA main.wal_checkpoint(TRUNCATE)');
}

/** Removes the deleted rows that free pages and the write-ahead log still hold. */
export async function eraseDeletedRows(connection) {
  await connection.execAsync('VACUUM');
  await truncateWriteAheadLog(connection);
}
