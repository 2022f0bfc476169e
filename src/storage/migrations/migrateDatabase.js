import { runInTransaction } from '@/storage/runInTransaction';

import { HISTORY_TABLES_SQL } from './version1/historyTables';
import { PLAN_TABLES_SQL } from './version1/planTables';
import { PROFILE_TABLES_SQL } from './version1/profileTables';
import { RUN_TABLES_SQL } from './version1/runTables';

// 'TRDL' in ASCII. It distinguishes a backup from another app's SQLite file.
export const APPLICATION_ID = 0x5452444c;

// MIGRATIONS[n] upgrades user_version n to n + 1. A released migration is never edited.
const MIGRATIONS = [
  `PRAGMA application_id = ${APPLICATION_ID};
   ${PROFILE_TABLES_SQL} ${PLAN_TABLES_SQL} ${RUN_TABLES_SQL} ${HISTORY_TABLES_SQL}`,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

class NewerSchemaError extends Error {
  name = 'NewerSchemaError';

  constructor(schemaVersion) {
    super(`user_version must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`);
  }
}

/** Upgrades the app's database, or a copy of a backup, to SCHEMA_VERSION. */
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
