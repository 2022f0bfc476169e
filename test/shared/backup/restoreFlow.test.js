import { screen } from '@testing-library/react-native';

import { addPastRun } from '@test/helpers/addPastRun';
import { createBackupFile, editDatabaseFile } from '@test/helpers/backupFiles';
import { dumpTables } from '@test/helpers/databaseInspection';
import { WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { startTreadmillRun } from '@test/helpers/recordRun';
import { renderFreshApp, renderOnboardedApp } from '@test/helpers/renderApp';
import { launchOnboardedServices } from '@test/helpers/testServices';
import { openTab, pressButton } from '@test/helpers/userActions';

let app;
let backupFile;

beforeAll(async () => {
  const sourceApp = await launchOnboardedServices({ goal: WEIGHT_GOAL });
  await addPastRun(sourceApp, { startedAt: '2027-03-10T09:00' });
  await addPastRun(sourceApp, { startedAt: '2027-03-12T09:00' });
  backupFile = await createBackupFile(sourceApp);
});

describe('restore flow in Settings', () => {
  beforeEach(async () => {
    app = await renderOnboardedApp({ arrange: addPastRun });
    await openTab('Settings');
  });

  async function pickFile(file) {
    app.platform.files.setPickedFile(file);
    await pressButton('Restore from a file');
  }

  it('says what the file holds', async () => {
    await pickFile(backupFile);

    expect(screen.getByText('Lose 4 kg')).toBeOnTheScreen();
    expect(screen.getByText('Last run 12 Mar 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Runs: 2')).toBeOnTheScreen();
  });

  it('warns about runs that are newer than the backup', async () => {
    await pickFile(backupFile);

    expect(screen.getByText("You'll lose 1 newer run.")).toBeOnTheScreen();
  });

  it('keeps the data after Cancel', async () => {
    const expectedTables = dumpTables(app.platform);
    await pickFile(backupFile);

    await pressButton('Cancel');

    expect(dumpTables(app.platform)).toEqual(expectedTables);
  });

  it('removes the private copy after Cancel', async () => {
    await pickFile(backupFile);

    await pressButton('Cancel');

    expect(app.platform.files.getCachedFileNames()).toEqual([]);
  });

  it('shows the percentage of rows that have been copied', async () => {
    await pickFile(backupFile);
    app.platform.database.setBreakpoint('COMMIT');

    await pressButton('Replace my data');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
  });

  it('cannot be dismissed while it replaces the data', async () => {
    await pickFile(backupFile);
    app.platform.database.setBreakpoint('COMMIT');

    await pressButton('Replace my data');

    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  it('ends on Home', async () => {
    await pickFile(backupFile);

    await pressButton('Replace my data');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('opens no sheet when the picker is cancelled', async () => {
    await pressButton('Restore from a file');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('is disabled during a run', async () => {
    await app.act(() => startTreadmillRun(app));

    expect(screen.getByRole('button', { name: /^Restore from a file/ })).toBeDisabled();
  });

  it.each([
    ['Not a Treadline backup', () => ({ bytes: new Uint8Array(200) })],
    ['This file is incomplete', () => ({ bytes: backupFile.bytes.slice(0, 5000) })],
    ['This backup is damaged', () => editDatabaseFile(backupFile, 'DROP TABLE Goal')],
    ['Update Treadline first', () => editDatabaseFile(backupFile, 'PRAGMA user_version = 999')],
    [/^Treadline restores files of up to 2 GB/, () => ({ ...backupFile, sizeBytes: 3e9 })],
  ])('names the cause: %s', async (expectedText, buildFile) => {
    await pickFile(await buildFile());

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('accepts another file after a rejected one', async () => {
    await pickFile({ bytes: new Uint8Array(200) });
    app.platform.files.setPickedFile(backupFile);

    await pressButton('Choose another file');

    expect(screen.getByRole('heading', { name: 'Restore this backup?' })).toBeOnTheScreen();
  });

  it('says that nothing has changed after a failed write', async () => {
    await pickFile(backupFile);
    app.platform.database.setWriteFailure(true);

    await pressButton('Replace my data');

    expect(screen.getByText(/^Nothing has changed/)).toBeOnTheScreen();
  });
});

describe('restore flow in onboarding', () => {
  it('ends on Home', async () => {
    app = await renderFreshApp();
    app.platform.files.setPickedFile(backupFile);
    await pressButton('Restore from a backup');

    await pressButton('Restore');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
