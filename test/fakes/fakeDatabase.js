import { createSqlJsConnection, selectRows } from './sqlJsConnection';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|VACUUM)/i;

/** Real SQLite in memory, with injectable failures. `fileBytes` is an existing database file. */
export function createFakeDatabase(sqlJs, fileBytes) {
  const sqlDatabase = new sqlJs.Database(fileBytes);
  let isFailingWrites = false;
  let statementListener = null;
  let processId = 0;
  let isInTransaction = false;

  async function openConnection() {
    const ownerProcessId = processId;
    return createSqlJsConnection(sqlDatabase, async (sql, parameters) => {
      // A killed process executes nothing more, so its statements never settle.
      if (ownerProcessId !== processId) await new Promise(() => {});
      statementListener?.(sql, parameters);
      if (isFailingWrites && WRITE_STATEMENT_PATTERN.test(sql)) {
        throw new Error('database or disk is full');
      }
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) isInTransaction = sql.startsWith('BEGIN');
    });
  }

  return {
    openConnection,

    /** Whether the connection has a transaction or an attached file, which exportFile would drop. */
    isBusy: () =>
      isInTransaction ||
      selectRows(sqlDatabase, 'SELECT 1 FROM pragma_database_list WHERE seq > 1').length > 0,
    exportFile() {
      const bytes = sqlDatabase.export();
      // sql.js reopens the connection to export it, which resets its pragmas.
      sqlDatabase.exec('PRAGMA foreign_keys = ON');
      return bytes;
    },
    queryRows: (sql, parameters) => selectRows(sqlDatabase, sql, parameters),
    setWriteFailure(isFailing) {
      isFailingWrites = isFailing;
    },
    /** `listener(sql, parameters)` runs before each statement and fails it by throwing. */
    setStatementListener(listener) {
      statementListener = listener;
    },
    /** Disconnects the current process and rolls back its open transaction, if it has one. */
    dropConnections() {
      processId += 1;
      if (isInTransaction) sqlDatabase.exec('ROLLBACK');
      isInTransaction = false;
    },
  };
}
