import { selectTables } from './selectTables';

// Rows move between the files inside SQLite and never pass through JavaScript. Table and column
// names come from the app's own schema, never from the backup's.

// Sets how often progress is reported, and bounds the statement journal, which is held in memory.
const BATCH_ROW_COUNT = 10_000;

async function countBackupRows(connection, tables) {
  const counts = tables.map(({ tableName }) => `(SELECT COUNT(*) FROM backup.${tableName})`);
  const { rowCount } = await connection.getFirstAsync(`SELECT ${counts.join(' + ')} AS rowCount`);
  return rowCount;
}

/** Each batch starts after the last key already copied; OFFSET would take quadratic time. */
async function copyTable(connection, { tableName, columnNames, keyColumnNames }, onBatch) {
  const columnList = columnNames.join(', ');
  const keyList = keyColumnNames.join(', ');
  const descendingKeyList = keyColumnNames.map((name) => `${name} DESC`).join(', ');
  const lastKeySql = `SELECT ${keyList} FROM main.${tableName} ORDER BY ${descendingKeyList} LIMIT 1`;

  async function copyBatch(condition) {
    const { changes } = await connection.runAsync(
      `INSERT INTO main.${tableName} (${columnList})
       SELECT ${columnList} FROM backup.${tableName} WHERE ${condition} ORDER BY ${keyList} LIMIT ?`,
      [BATCH_ROW_COUNT],
    );
    onBatch(changes);
    return changes;
  }

  let rowCount = await copyBatch('TRUE');
  while (rowCount === BATCH_ROW_COUNT) rowCount = await copyBatch(`(${keyList}) > (${lastKeySql})`);
}

/**
 * Copies every row of the file at backupPath into the empty tables, and calls `onProgress(ratio)`
 * after each batch. Call detachBackup once the transaction has ended.
 */
export async function importBackupRows(transaction, backupPath, onProgress) {
  const tables = await selectTables(transaction);
  await transaction.runAsync('ATTACH DATABASE ? AS backup', [backupPath]);
  const totalRowCount = await countBackupRows(transaction, tables);
  let copiedRowCount = 0;

  function handleBatch(rowCount) {
    copiedRowCount += rowCount;
    onProgress?.(copiedRowCount / totalRowCount);
  }

  for (const table of tables) await copyTable(transaction, table, handleBatch);
}

/** Does nothing when importBackupRows failed before it attached the file. */
export async function detachBackup(connection) {
  const attachment = await connection.getFirstAsync(
    "SELECT 1 FROM pragma_database_list WHERE name = 'backup'",
  );
  if (attachment) await connection.execAsync('DETACH DATABASE backup');
}
