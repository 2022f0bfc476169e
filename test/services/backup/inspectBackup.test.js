import {
  createBackupFile,
  editDatabaseFile,
  inspectFile,
  restoreFile,
} from '@test/helpers/backupFiles';
import { dumpTables } from '@test/helpers/databaseInspection';
import { recordTreadmillRun, startTreadmillRun } from '@test/helpers/recordRun';
import { launchOnboardedServices, launchServices } from '@test/helpers/testServices';

const PAGE_SIZE_BYTES = 4096;

let app;
let backupFile;

beforeEach(async () => {
  app = await launchOnboardedServices();
  await recordTreadmillRun(app, { durationSec: 360 });
  backupFile = await createBackupFile(app);
});

function expectRejection(file, reason) {
  return expect(inspectFile(app, file)).rejects.toMatchObject({ name: 'RestoreError', reason });
}

describe('inspectBackup', () => {
  it('summarises the file', async () => {
    const { summary } = await inspectFile(await launchServices(), backupFile);

    expect(summary).toMatchObject({
      goal: { raceDistanceM: 42195, targetTimeSec: 14400 },
      units: 'km',
      weekCount: 1,
      runCount: 1,
      distanceM: 1000,
      lastRunDate: '2027-03-15',
    });
  });

  it('counts the runs that are newer than the backup', async () => {
    await recordTreadmillRun(app, { durationSec: 360 });
    await recordTreadmillRun(app, { durationSec: 360 });

    expect(await inspectFile(app, backupFile)).toMatchObject({ newerRunCount: 2 });
  });

  it('counts every run as newer than a backup without runs', async () => {
    const fileWithoutRuns = await createBackupFile(await launchOnboardedServices());

    expect(await inspectFile(app, fileWithoutRuns)).toMatchObject({ newerRunCount: 1 });
  });

  it("leaves the app's tables unchanged", async () => {
    const otherApp = await launchOnboardedServices({ units: 'mi' });
    const expectedTables = dumpTables(otherApp.platform);

    await inspectFile(otherApp, backupFile);

    expect(dumpTables(otherApp.platform)).toEqual(expectedTables);
  });

  it('migrates a file with an older user_version before it reads the rows', async () => {
    const version0File = await editDatabaseFile({}, 'PRAGMA application_id = 0x5452444c');

    await expect(inspectFile(app, version0File)).rejects.toThrow('current week are required');
  });
});

describe('inspectBackup with an unusable file', () => {
  it('rejects a text file as foreign', async () => {
    await expectRejection({ bytes: new TextEncoder().encode('date,km\n2027-03-15,5') }, 'foreign');
  });

  it("rejects another app's SQLite file as foreign, whatever its user_version", async () => {
    const file = await editDatabaseFile({}, 'CREATE TABLE Run (id); PRAGMA user_version = 40');

    await expectRejection(file, 'foreign');
  });

  it('rejects a newer user_version', async () => {
    const file = await editDatabaseFile(backupFile, 'PRAGMA user_version = 999');

    await expectRejection(file, 'newerVersion');
  });

  it.each([0, 10, 99, 100, 3 * PAGE_SIZE_BYTES, -1])(
    'rejects bytes.slice(0, %d) as truncated',
    async (endIndex) => {
      await expectRejection({ bytes: backupFile.bytes.slice(0, endIndex) }, 'truncated');
    },
  );

  it('rejects a file over 2 GB before copying it', async () => {
    app.platform.files.copyToCache = () => Promise.reject(new Error('copyToCache was called'));

    await expectRejection({ ...backupFile, sizeBytes: 2_000_000_001 }, 'oversized');
  });

  it('rejects a copy over 2 GB when the picker reported no size', async () => {
    app.platform.files.getSizeBytes = () => 2_000_000_001;

    await expectRejection({ ...backupFile, sizeBytes: null }, 'oversized');
  });

  it.each([
    ['the schema', 100],
    ['a table', PAGE_SIZE_BYTES],
  ])('rejects overwritten bytes in %s as corrupt', async (_description, startIndex) => {
    const bytes = backupFile.bytes.fill(7, startIndex, startIndex + 1000);

    await expectRejection({ bytes }, 'corrupt');
  });

  it.each([
    ['a missing table', 'DROP TABLE WeighIn'],
    ['a missing column', 'ALTER TABLE Run DROP COLUMN savedAt'],
    ['no profile', 'DELETE FROM Profile'],
    ['no current week', "UPDATE PlanWeek SET state = 'closed'"],
    ['a violated constraint', 'PRAGMA ignore_check_constraints = ON; UPDATE Run SET kcal = -1'],
  ])('rejects a file with %s as corrupt', async (_description, sql) => {
    await expectRejection(await editDatabaseFile(backupFile, sql), 'corrupt');
  });

  it('removes the private copy', async () => {
    await Promise.allSettled([inspectFile(app, { bytes: backupFile.bytes.slice(0, -1) })]);

    expect(app.platform.files.getCachedFileNames()).toEqual([]);
  });
});

describe('inspectBackup with an unfinished run in the file', () => {
  async function restoreBackupOfUnfinishedRun({ durationSec, workoutId }) {
    await startTreadmillRun(app, { workoutId, isGuided: false });
    app.platform.clock.setTimeMs(app.platform.clock.getTimeMs() + durationSec * 1000);
    await app.services.recorder.pauseRun();
    const otherApp = await launchServices();
    await restoreFile(otherApp, await createBackupFile(app));
    return dumpTables(otherApp.platform);
  }

  it('finishes the run at its last save', async () => {
    const tables = await restoreBackupOfUnfinishedRun({ durationSec: 720 });

    expect(tables.Run[1]).toMatchObject({ state: 'finished', durationSec: 720, distanceM: 2000 });
  });

  it('counts the run for its workout', async () => {
    const tables = await restoreBackupOfUnfinishedRun({ durationSec: 1800, workoutId: 1 });

    expect(tables.PlannedWorkout[0]).toMatchObject({ state: 'done', runId: 2 });
  });

  it('discards a run that is too short to keep', async () => {
    const tables = await restoreBackupOfUnfinishedRun({ durationSec: 30 });

    expect(tables.Run).toHaveLength(1);
  });
});
