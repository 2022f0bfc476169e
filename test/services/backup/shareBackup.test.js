import { setImmediate } from 'node:timers/promises';

import { createBackupFile, populateAllTables } from '@test/helpers/backupFiles';
import { dumpTables } from '@test/helpers/databaseInspection';
import { relaunchServices } from '@test/helpers/recordRun';
import { createTestPlatform, launchOnboardedServices } from '@test/helpers/testServices';

let app;

beforeEach(async () => {
  app = await launchOnboardedServices();
});

describe('shareBackup', () => {
  it("names the file after today's date", async () => {
    const { name } = await createBackupFile(app);

    expect(name).toBe('treadline-2027-03-15.sqlite');
  });

  it('shares a SQLite file that holds every row', async () => {
    await populateAllTables(app);

    const { bytes } = await createBackupFile(app);

    const otherPlatform = await createTestPlatform({ databaseBytes: bytes });
    expect(dumpTables(otherPlatform)).toEqual(dumpTables(app.platform));
  });

  it('keeps only the latest copy in the cache', async () => {
    await app.services.backup.shareBackup();
    app.platform.clock.setTimeMs(new Date('2027-03-16T07:00').getTime());

    await app.services.backup.shareBackup();

    expect(app.platform.files.getCachedFileNames()).toEqual(['treadline-2027-03-16.sqlite']);
  });

  it('removes the copy at the next launch', async () => {
    await app.services.backup.shareBackup();

    await relaunchServices(app);

    expect(app.platform.files.getCachedFileNames()).toEqual([]);
  });

  it('reports the fraction of the file that has been written', async () => {
    const { bytes } = await createBackupFile(app);
    const onProgress = jest.fn();
    app.platform.files.getSizeBytes = () => bytes.length / 2;
    app.platform.database.setBreakpoint('VACUUM INTO');

    app.services.backup.shareBackup(onProgress);
    await setImmediate();
    await app.platform.clock.advance(100);

    expect(onProgress).toHaveBeenLastCalledWith(expect.closeTo(0.5, 1));
  });

  it('rejects when the copy cannot be written', async () => {
    app.platform.database.setWriteFailure(true);

    await expect(app.services.backup.shareBackup()).rejects.toThrow('disk is full');
  });

  it('removes a partial copy', async () => {
    app.platform.database.setWriteFailure(true);

    await Promise.allSettled([app.services.backup.shareBackup()]);

    expect(app.platform.files.getCachedFileNames()).toEqual([]);
  });
});
