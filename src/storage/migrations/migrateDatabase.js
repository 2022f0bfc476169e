import { runInTransaction } from '../runInTransaction';
import { HISTORY_TABLES_SQL } from './version1/historyTables';
import { PLAN_TABLES_SQL } from './version1/planTables';
import { PROFILE_TABLES_SQL } from './version1/profileTables';
import { RUN_TABLES_SQL } from './version1/runTables';

// MIGRATIONS[n] upgrades user_version n to n + 1. A released migration is never edited.
const MIGRATIONS = [PROFILE_TABLES_SQL + PLAN_TABLES_SQL + RUN_TABLES_SQL + HISTORY_TABLES_SQL];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  name = 'NewerSchemaError';

  constructor(schemaVersion) {
    super(`user_version must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`);
  }
}

export async function migrateDatabase(connection) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > SCHEMA_VERSION) throw new NewerSchemaError(storedVersion);

  for (let version = storedVersion; version < SCHEMA_VERSION; version += 1) {
    await runInTransaction(connection, () =>
      // PRAGMA statements accept no bound parameters.
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}
