// Table and column names are literals from the repositories; every value is bound.

/** Inserts `row`, whose keys are column names, and returns its rowid. */
export async function insertRow(connection, tableName, row) {
  const columnNames = Object.keys(row);
  const { lastInsertRowId } = await connection.runAsync(
    `INSERT INTO ${tableName} (${columnNames.join(', ')})
     VALUES (${columnNames.map(() => '?').join(', ')})`,
    Object.values(row),
  );
  return lastInsertRowId;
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
