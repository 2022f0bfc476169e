import { createSqlJsConnection, selectRows } from './sqlJsConnection';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|VACUUM)/im;

/** Real SQLite in memory, with injectable failures. `fileBytes` is an existing database file. */
export function createFakeDatabase(sqlJs, fileBytes) {
  const sqlDatabase = new sqlJs.Database(fileBytes);
  let failurePattern = null;
  let statementListener = null;
  let breakpoint = null;
  let processId = 0;
  let isInTransaction = false;

  async function openConnection() {
    const ownerProcessId = processId;
    return createSqlJsConnection(sqlDatabase, async (sql, parameters) => {
      await waitAtBreakpoint(sql);
      // A killed process executes nothing more, so its statements never settle.
      if (ownerProcessId !== processId) await new Promise(() => {});
      await statementListener?.(sql, parameters);
      if (failurePattern?.test(sql)) throw new Error('database or disk is full');
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) isInTransaction = sql.startsWith('BEGIN');
    });
  }

  async function waitAtBreakpoint(sql) {
    if (!breakpoint || !sql.startsWith(breakpoint.sqlPrefix)) return;
    await new Promise((resolve) => {
      breakpoint.resume = resolve;
    });
  }

  return {
    openConnection,
    /** `file` comes from the files fake, whose clearCache closes it: closing would delete it. */
    openFile: async (file) => ({
      ...createSqlJsConnection(file.sqlDatabase, waitAtBreakpoint),
      async closeAsync() {},
    }),

    isInTransaction: () => isInTransaction,
    exportFile: () => sqlDatabase.export(),
    queryRows: (sql, parameters) => selectRows(sqlDatabase, sql, parameters),
    setWriteFailure(isFailing) {
      failurePattern = isFailing ? WRITE_STATEMENT_PATTERN : null;
    },
    /** Fails every statement that matches sqlPattern. Null fails none. */
    setFailurePattern(sqlPattern) {
      failurePattern = sqlPattern;
    },
    /** `listener(sql, parameters)` is awaited before each statement and fails it by throwing. */
    setStatementListener(listener) {
      statementListener = listener;
    },
    /** Suspends a statement that starts with sqlPrefix until the next call. Null only resumes. */
    setBreakpoint(sqlPrefix) {
      breakpoint?.resume?.();
      breakpoint = sqlPrefix && { sqlPrefix };
    },
    /** Disconnects the current process and rolls back its open transaction, if it has one. */
    dropConnections() {
      processId += 1;
      if (isInTransaction) sqlDatabase.exec('ROLLBACK');
      isInTransaction = false;
      const attachments = selectRows(sqlDatabase, 'PRAGMA database_list').filter(
        ({ name }) => name !== 'main' && name !== 'temp',
      );
      attachments.forEach(({ name }) => sqlDatabase.exec(`DETACH DATABASE ${name}`));
    },
  };
}
