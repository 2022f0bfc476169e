// expo-sqlite binds undefined as NULL; sql.js rejects it.
function toBindValues(parameters) {
  return parameters.map((value) => value ?? null);
}

export function selectRows(sqlDatabase, sql, parameters = []) {
  const statement = sqlDatabase.prepare(sql, toBindValues(parameters));
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * Gives a sql.js database the part of expo-sqlite's interface that the app uses.
 * `onStatement(sql, parameters)` is awaited before each statement and may reject it.
 */
export function createSqlJsConnection(sqlDatabase, onStatement) {
  async function getAllAsync(sql, parameters = []) {
    await onStatement?.(sql, parameters);
    return selectRows(sqlDatabase, sql, parameters);
  }

  return {
    getAllAsync,
    async getFirstAsync(sql, parameters) {
      const [firstRow = null] = await getAllAsync(sql, parameters);
      return firstRow;
    },
    async runAsync(sql, parameters) {
      await getAllAsync(sql, parameters);
      const resultSql = 'SELECT last_insert_rowid() AS lastInsertRowId, changes() AS changes';
      return selectRows(sqlDatabase, resultSql)[0];
    },
    async execAsync(sql) {
      await onStatement?.(sql, []);
      sqlDatabase.exec(sql);
    },
  };
}
