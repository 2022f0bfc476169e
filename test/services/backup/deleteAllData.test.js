import { setImmediate } from 'node:timers/promises';

import { killProcess } from '@test/fakes/fakePlatform';
import { populateAllTables } from '@test/helpers/backupFiles';
import { dumpTables, findNonAtomicStatements } from '@test/helpers/databaseInspection';
import { buildOnboardingAnswers } from '@test/helpers/onboardingAnswers';
import { deliverTrack, getLiveRun, relaunchServices } from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

let app;

beforeEach(async () => {
  app = await launchOnboardedServices();
  await populateAllTables(app);
});

function findDatesInFile({ platform }) {
  const fileText = Buffer.from(platform.database.exportFile()).toString('latin1');
  return fileText.match(/2027-\d\d-\d\d/g) ?? [];
}

describe('deleteAllData', () => {
  it('empties every table', async () => {
    await app.services.backup.deleteAllData();

    expect(Object.values(dumpTables(app.platform)).flat()).toEqual([]);
  });

  it('empties a table that was added to the schema', async () => {
    app.platform.database.queryRows("CREATE TABLE Shoe AS SELECT 'Trail' AS name");

    await app.services.backup.deleteAllData();

    expect(dumpTables(app.platform).Shoe).toEqual([]);
  });

  it('leaves no deleted value in the bytes of the file', async () => {
    await app.services.backup.deleteAllData();

    expect(findDatesInFile(app)).toEqual([]);
  });

  it('erases the deleted values at the next launch when a kill follows the commit', async () => {
    app.platform.database.setBreakpoint('VACUUM');
    app.services.backup.deleteAllData();
    await setImmediate();
    killProcess(app.platform);
    app.platform.database.setBreakpoint(null);

    await relaunchServices(app);

    expect(findDatesInFile(app)).toEqual([]);
  });

  it('removes a cached backup', async () => {
    await app.services.backup.shareBackup();

    await app.services.backup.deleteAllData();

    expect(app.platform.files.getCachedFileNames()).toEqual([]);
  });

  it('resets the widget', async () => {
    await app.services.backup.deleteAllData();
    await setImmediate();

    expect(app.platform.widget.getData()).toBeNull();
  });

  it('lets onboarding write the same rows as on a fresh install', async () => {
    const freshApp = await launchOnboardedServices();
    await app.services.backup.deleteAllData();
    app.platform.clock.setTimeMs(freshApp.platform.clock.getTimeMs());

    await app.services.profile.completeOnboarding(buildOnboardingAnswers());

    expect(dumpTables(app.platform)).toEqual(dumpTables(freshApp.platform));
  });

  it('leaves the tables unchanged when any statement fails', async () => {
    const { platform, services } = app;

    expect(await findNonAtomicStatements(platform, services.backup.deleteAllData)).toEqual([]);
  });
});

describe('deleteAllData during an outdoor run', () => {
  beforeEach(async () => {
    await app.services.recorder.startRun({ mode: 'outdoor' });
    await deliverTrack(app, { durationSec: 30, speedKmh: 12 });
    await setImmediate();
  });

  it('ends the run', async () => {
    await app.services.backup.deleteAllData();

    expect(getLiveRun(app)).toBeNull();
  });

  it('stops location updates', async () => {
    await app.services.backup.deleteAllData();

    expect(app.platform.location.isUpdating()).toBe(false);
  });

  it('clears the notification', async () => {
    await app.services.backup.deleteAllData();
    await setImmediate();

    expect(app.platform.notifications.getVisible()).toBeNull();
  });

  it('reports no failure for a save that overlaps the deletion', async () => {
    await Promise.all([app.services.backup.deleteAllData(), app.services.recorder.pauseRun()]);

    expect(app.platform.logger.loggedErrors).toEqual([]);
  });

  it('keeps the run active when the deletion fails', async () => {
    app.platform.database.setWriteFailure(true);

    await Promise.allSettled([app.services.backup.deleteAllData()]);

    expect(getLiveRun(app)).toMatchObject({ state: 'active' });
  });
});
