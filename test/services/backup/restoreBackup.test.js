import { setImmediate } from 'node:timers/promises';

import {
  createBackupFile,
  editDatabaseFile,
  inspectFile,
  populateAllTables,
  restoreFile,
} from '@test/helpers/backupFiles';
import { dumpTables, findNonAtomicStatements } from '@test/helpers/databaseInspection';
import { recordTreadmillRun, relaunchServices, startTreadmillRun } from '@test/helpers/recordRun';
import { launchOnboardedServices, launchServices } from '@test/helpers/testServices';

const INSERT_25000_POINTS_SQL = `
  WITH RECURSIVE Counter (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM Counter WHERE n < 25000)
  INSERT INTO TrackPoint (runId, t, lat, lon, accuracyM, elapsedMs, distanceM, polylineIndex)
  SELECT 1 + n % 2, n, 52, 21, 5, n, n, 0 FROM Counter`;

let sourceApp;
let targetApp;
let backupFile;

beforeEach(async () => {
  sourceApp = await launchOnboardedServices();
  await populateAllTables(sourceApp);
  backupFile = await createBackupFile(sourceApp);
  targetApp = await launchOnboardedServices({ units: 'mi' });
  await recordTreadmillRun(targetApp, { durationSec: 360 });
});

describe('restoreBackup', () => {
  it('replaces every table with the rows of the backup', async () => {
    await restoreFile(targetApp, backupFile);

    expect(dumpTables(targetApp.platform)).toEqual(dumpTables(sourceApp.platform));
  });

  it('logs no error', async () => {
    await restoreFile(targetApp, backupFile);

    expect(targetApp.platform.logger.loggedErrors).toEqual([]);
  });

  it('copies a table that needs several batches', async () => {
    sourceApp.platform.database.queryRows(INSERT_25000_POINTS_SQL);

    await restoreFile(targetApp, await createBackupFile(sourceApp));

    const sql = 'SELECT COUNT(*) AS pointCount FROM TrackPoint WHERE t <= 25000';
    expect(targetApp.platform.database.queryRows(sql)).toEqual([{ pointCount: 25000 }]);
  });

  it('reports progress within a large table', async () => {
    sourceApp.platform.database.queryRows(INSERT_25000_POINTS_SQL);
    const largeFile = await createBackupFile(sourceApp);
    const ratios = new Set();

    await restoreFile(targetApp, largeFile, (ratio) => ratios.add(ratio.toFixed(1)));

    expect([...ratios]).toEqual(['0.0', '0.4', '0.8', '1.0']);
  });

  it.each([
    ['a primary key', 'CREATE TABLE Shoe (name TEXT PRIMARY KEY)'],
    ['no primary key', 'CREATE TABLE Shoe (name TEXT)'],
  ])(
    'copies a table with %s that was added to the schema',
    async (_description, createTableSql) => {
      targetApp.platform.database.queryRows(createTableSql);
      const sql = `${createTableSql}; INSERT INTO Shoe VALUES ('Trail')`;

      await restoreFile(targetApp, await editDatabaseFile(backupFile, sql));

      expect(dumpTables(targetApp.platform).Shoe).toEqual([{ name: 'Trail' }]);
    },
  );

  it('closes the weeks that have elapsed since the backup', async () => {
    const laterApp = await launchServices({ now: '2027-03-31T07:00' });

    await restoreFile(laterApp, backupFile);

    expect(await laterApp.services.plan.getCurrentWeek()).toMatchObject({
      weekStart: '2027-03-29',
    });
  });

  it('updates the widget', async () => {
    await restoreFile(targetApp, backupFile);
    await setImmediate();

    expect(targetApp.platform.widget.getData()).toMatchObject({ runCount: 2 });
  });

  it('removes the private copy', async () => {
    await restoreFile(targetApp, backupFile);

    expect(targetApp.platform.files.getCachedFileNames()).toEqual([]);
  });

  it('restores a second backup on the same connection', async () => {
    const originalFile = await createBackupFile(targetApp);
    await restoreFile(targetApp, backupFile);

    await restoreFile(targetApp, originalFile);

    expect(await targetApp.services.profile.getProfile()).toMatchObject({ units: 'mi' });
  });

  it('rejects while a run is unfinished', async () => {
    await startTreadmillRun(targetApp);

    await expect(restoreFile(targetApp, backupFile)).rejects.toMatchObject({
      reason: 'unfinishedRun',
    });
  });

  it('rejects a backup whose rows reference a missing run', async () => {
    const file = await editDatabaseFile(backupFile, 'DELETE FROM Run');

    await expect(restoreFile(targetApp, file)).rejects.toMatchObject({ reason: 'corrupt' });
  });

  it('leaves the tables unchanged when any statement fails', async () => {
    const restore = () => restoreFile(targetApp, backupFile);

    expect(await findNonAtomicStatements(targetApp.platform, restore)).toEqual([]);
  });

  it('leaves the tables unchanged when the process is killed before the commit', async () => {
    const { platform, services } = targetApp;
    const expectedTables = dumpTables(platform);
    platform.database.setBreakpoint('INSERT INTO main.TrackPoint');
    services.backup.restoreBackup(await inspectFile(targetApp, backupFile));
    await setImmediate();

    await relaunchServices(targetApp);

    expect(dumpTables(platform)).toEqual(expectedTables);
  });

  it('resolves when a statement after the commit fails', async () => {
    targetApp.platform.database.setFailurePattern(/wal_checkpoint/);

    await restoreFile(targetApp, backupFile);

    expect(await targetApp.services.profile.getProfile()).toMatchObject({ units: 'km' });
  });
});
