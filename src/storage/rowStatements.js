// Table and column names are literals from the repositories; every value is bound.

function buildValuesSql(row) {
  const columnNames = Object.keys(row);
  return `(${columnNames.join(', ')}) VALUES (${columnNames.map(() => '?').join(', ')})`;
}

/** Inserts `row`, whose keys are column names, and returns its rowid. */
export async function insertRow(connection, tableName, row) {
  const sql = `INSERT INTO ${tableName} ${buildValuesSql(row)}`;
  const { lastInsertRowId } = await connection.runAsync(sql, Object.values(row));
  return lastInsertRowId;
}

/** Inserts `row`, replacing a row with the same primary key. */
export async function upsertRow(connection, tableName, row) {
  const sql = `INSERT OR REPLACE INTO ${tableName} ${buildValuesSql(row)}`;
  await connection.runAsync(sql, Object.values(row));
}

/** Sets the columns of `changes` on the row with `id`. A column set to undefined is unchanged. */
export async function updateRow(connection, tableName, id, changes) {
  const entries = Object.entries(changes).filter(([, value]) => value !== undefined);
  if (entries.length === 0) return;
  await connection.runAsync(
    `UPDATE ${tableName} SET ${entries.map(([columnName]) => `${columnName} = ?`).join(', ')}
     WHERE id = ?`,
    [...entries.map(([, value]) => value), id],
  );
}
