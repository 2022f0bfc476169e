import { createSqlJsConnection, selectRows } from './sqlJsConnection';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|VACUUM)/i;

/** Real SQLite in memory, with injectable failures. `fileBytes` is an existing database file. */
export function createFakeDatabase(sqlJs, fileBytes) {
  const sqlDatabase = new sqlJs.Database(fileBytes);
  let isFailingWrites = false;
  let statementListener = null;
  let processId = 0;

  async function openConnection() {
    const ownerProcessId = processId;
    return createSqlJsConnection(sqlDatabase, async (sql, parameters) => {
      // A killed process executes nothing more, so its statements never settle.
      if (ownerProcessId !== processId) await new Promise(() => {});
      statementListener?.(sql, parameters);
      if (isFailingWrites && WRITE_STATEMENT_PATTERN.test(sql)) {
        throw new Error('database or disk is full');
      }
    });
  }

  return {
    openConnection,

    sqlDatabase,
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
      // SAVEPOINT opens a transaction when none is open, so that ROLLBACK cannot fail.
      sqlDatabase.exec('SAVEPOINT disconnect; ROLLBACK;');
    },
  };
}
