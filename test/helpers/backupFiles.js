// `app` is the `{ platform, services }` that launchServices or renderApp returns.

import initSqlJs from 'sql.js';

import { recordOutdoorRun, recordTreadmillRun } from './recordRun';

/** Records a guided 5 km treadmill run and an outdoor run, which puts rows in every table. */
export async function populateAllTables(app) {
  const { workouts } = await app.services.plan.getCurrentWeek();
  await recordTreadmillRun(app, { durationSec: 2250, workoutId: workouts[0].id });
  await recordOutdoorRun(app, { durationSec: 90 });
  await app.services.plan.keepStepSpeeds([{ kind: 'fast', speedKmh: 11 }], 'interval');
}

/** Backs up and returns the `{ name, bytes }` that the share sheet received. */
export async function createBackupFile({ platform, services }) {
  await services.backup.shareBackup();
  return platform.files.sharedFiles.at(-1);
}

/** Returns `file` after `sql` has run on it. `{}` is a new, empty database. */
export async function editDatabaseFile(file, sql) {
  const sqlJs = await initSqlJs();
  const sqlDatabase = new sqlJs.Database(file.bytes);
  sqlDatabase.exec(sql);
  const bytes = sqlDatabase.export();
  sqlDatabase.close();
  return { ...file, bytes };
}

export async function inspectFile({ platform, services }, file) {
  platform.files.setPickedFile(file);
  return services.backup.inspectBackup(await services.backup.pickBackupFile());
}

export async function restoreFile(app, file, onProgress) {
  await app.services.backup.restoreBackup(await inspectFile(app, file), onProgress);
}
