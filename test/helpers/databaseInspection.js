/** Returns every row of every table, keyed by table name. */
export function dumpTables(platform) {
  const { queryRows } = platform.database;
  const tables = queryRows("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name");
  return Object.fromEntries(tables.map(({ name }) => [name, queryRows(`SELECT * FROM ${name}`)]));
}

/**
 * Runs `operation` repeatedly, failing the 1st, 2nd, 3rd… statement from its BEGIN to its COMMIT,
 * until it commits. Returns the SQL of each statement whose failure left the tables changed.
 */
export async function findNonAtomicStatements(platform, operation) {
  const tablesBefore = JSON.stringify(dumpTables(platform));
  const nonAtomicStatements = [];

  for (let failureIndex = 0; ; failureIndex += 1) {
    const failedSql = await runWithFailedStatement(platform, operation, failureIndex);
    if (failedSql === null && failureIndex === 0) throw new Error('operation began no transaction');
    if (failedSql === null) return nonAtomicStatements;
    if (JSON.stringify(dumpTables(platform)) !== tablesBefore) nonAtomicStatements.push(failedSql);
  }
}

async function runWithFailedStatement(platform, operation, failureIndex) {
  const statements = [];
  let failedSql = null;
  platform.database.setStatementListener((sql) => {
    const isBeforeTransaction = statements.length === 0 && !sql.startsWith('BEGIN');
    if (isBeforeTransaction || statements.at(-1) === 'COMMIT') return;
    statements.push(sql);
    if (statements.length - 1 !== failureIndex) return;
    failedSql = sql;
    throw new Error(`injected failure at statement index ${failureIndex}`);
  });
  await Promise.allSettled([operation()]);
  platform.database.setStatementListener(null);
  return failedSql;
}
