// Each function throws a RestoreError with the reason 'corrupt'.

import { RestoreError } from '@/domain/backup';

import { selectTables } from './selectTables';

/** Verifies every page, index and constraint, in time proportional to the file's size. */
export async function assertIntegrity(connection) {
  // SQLite returns some kinds of corruption as a row and others as an error.
  const result = await connection.getFirstAsync('PRAGMA integrity_check(1)').then(
    (row) => row.integrity_check,
    (error) => error.message,
  );
  if (result !== 'ok') throw new RestoreError('corrupt', `integrity_check returned: ${result}`);
}

export async function assertTables(connection, expectedTables) {
  const tablesJson = JSON.stringify(await selectTables(connection));
  if (tablesJson !== JSON.stringify(expectedTables)) {
    throw new RestoreError('corrupt', `tables must equal expectedTables, received ${tablesJson}`);
  }
}

/** Verifies the rows that onboarding writes and that every screen relies on. */
export async function assertOnboardingRows(connection) {
  const { isComplete } = await connection.getFirstAsync(
    `SELECT EXISTS (SELECT 1 FROM Profile)
       AND EXISTS (SELECT 1 FROM FitnessBaseline)
       AND EXISTS (SELECT 1 FROM Goal WHERE status != 'replaced')
       AND EXISTS (SELECT 1 FROM PlanWeek WHERE state = 'current') AS isComplete`,
  );
  if (!isComplete) {
    throw new RestoreError('corrupt', 'a profile, baseline, goal and current week are required');
  }
}

export async function assertForeignKeys(connection) {
  const violation = await connection.getFirstAsync('PRAGMA main.foreign_key_check');
  if (violation) {
    const message = `a row of ${violation.table} references a missing row of ${violation.parent}`;
    throw new RestoreError('corrupt', message);
  }
}
