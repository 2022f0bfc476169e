import { selectTables } from './backupSchema';
import { selectCurrentGoal } from './goalRepository';

/**
 * @typedef {object} DataSummary What the app's database or a backup holds.
 * @property {object} goal
 * @property {'km'|'mi'} units
 * @property {number} weekCount
 * @property {number} runCount
 * @property {number} distanceM
 * @property {string|null} lastRunDate A local date.
 * @property {string|null} lastRunStartedAt
 */

/** @returns {Promise<DataSummary>} */
export async function selectDataSummary(connection) {
  const totals = await connection.getFirstAsync(
    `SELECT (SELECT units FROM Profile) AS units, (SELECT COUNT(*) FROM PlanWeek) AS weekCount,
       COUNT(*) AS runCount, TOTAL(distanceM) AS distanceM,
       MAX(localDate) AS lastRunDate, MAX(startedAt) AS lastRunStartedAt
     FROM Run WHERE state = 'finished'`,
  );
  return { ...totals, goal: await selectCurrentGoal(connection) };
}

/** Counts every finished run when startedAt is null. */
export async function countRunsAfter(connection, startedAt) {
  const { runCount } = await connection.getFirstAsync(
    "SELECT COUNT(*) AS runCount FROM Run WHERE state = 'finished' AND startedAt > ?",
    [startedAt ?? ''],
  );
  return runCount;
}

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
