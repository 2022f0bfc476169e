import { mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openFreeRunSetup, startRun } from '../runActions.mjs';

const BACKUP_NAME = 'treadline-2027-03-18.sqlite';
const USER_VERSION_OFFSET = 60;
const PAGE_SIZE_BYTES = 4096;
const OVERSIZED_FILE_BYTES = 3.4e9;

const REJECTED_FILES = [
  {
    reason: 'foreign',
    title: 'Not a Treadline backup',
    fileName: 'Screenshot_20270318_071245_Photo_Editor_Export_Final.png',
    buildBytes: () => Buffer.alloc(1_840_000),
  },
  {
    reason: 'truncated',
    title: 'This file is incomplete',
    buildBytes: (bytes) => bytes.subarray(0, bytes.length / 2),
  },
  {
    reason: 'corrupt',
    title: 'This backup is damaged',
    buildBytes: (bytes) => bytes.fill(0, PAGE_SIZE_BYTES),
  },
  {
    reason: 'newer-version',
    title: 'Update Treadline first',
    buildBytes: (bytes) => bytes.fill(1, USER_VERSION_OFFSET, USER_VERSION_OFFSET + 1),
  },
];

/** Gives `run` a temporary directory, and a captureSheet that first waits for the sheet's title. */
function defineScene({ run, ...scene }) {
  async function runInDirectory(driver) {
    const directory = await mkdtemp(join(tmpdir(), 'treadline-'));
    async function captureSheet(name, title) {
      await driver.waitForText(title);
      await driver.captureScreen(name);
    }
    try {
      await run({ ...driver, directory, captureSheet });
    } finally {
      await rm(directory, { recursive: true });
    }
  }
  return { expectedError: /disk is full/, ...scene, run: runInDirectory };
}

/** Backs up through Settings and returns the path of the downloaded file. */
async function downloadBackup({ page, pressControl, directory }) {
  const session = await page.browser().target().createCDPSession();
  await session.send('Browser.setDownloadBehavior', {
    behavior: 'allow',
    browserContextId: page.browserContext().id,
    downloadPath: directory,
    eventsEnabled: true,
  });
  const download = new Promise((resolve) => {
    session.on('Browser.downloadProgress', ({ state }) => state !== 'inProgress' && resolve());
  });
  await pressControl('Settings');
  await pressControl('Back up to a file');
  await pressControl('Save or send the file');
  await download;
  return join(directory, BACKUP_NAME);
}

async function pickFile({ page, pressControl }, controlName, filePath) {
  const [fileChooser] = await Promise.all([page.waitForFileChooser(), pressControl(controlName)]);
  await fileChooser.accept([filePath]);
}

async function captureBackup({ callControl, pressControl, captureSheet }) {
  await pressControl('Settings');
  await pressControl('Back up to a file');
  await captureSheet('backup-confirm', 'Back up your data');
  await callControl('setBreakpoint', 'VACUUM INTO');
  await pressControl('Save or send the file');
  await captureSheet('backup-progress', 'Making your backup');
  await callControl('setWriteFailure', true);
  await callControl('setBreakpoint', null);
  await captureSheet('backup-failed', "Couldn't back up");
}

async function captureRestore(driver) {
  const { callControl, pressControl, captureSheet } = driver;
  const backupPath = await downloadBackup(driver);
  await callControl('queryDatabase', "UPDATE Run SET startedAt = '2027-03-19' WHERE id <= 3");
  await callControl('setBreakpoint', 'PRAGMA integrity_check');
  await pickFile(driver, 'Restore from a file', backupPath);
  await captureSheet('restore-checking', 'Checking the file');
  await callControl('setBreakpoint', 'INSERT INTO main.TrackPoint');
  await captureSheet('restore-replace', 'Restore this backup?');
  await pressControl('Replace my data');
  await captureSheet('restore-progress', 'Restoring your data');
  await callControl('setWriteFailure', true);
  await callControl('setBreakpoint', null);
  await captureSheet('restore-failed', "Couldn't restore");
}

async function captureRejectedFiles(driver) {
  const { directory, captureSheet } = driver;
  const backupPath = await downloadBackup(driver);
  const backupBytes = await readFile(backupPath);
  // The extension is sparse, so it takes no disk space.
  await truncate(backupPath, OVERSIZED_FILE_BYTES);
  await pickFile(driver, 'Restore from a file', backupPath);
  await captureSheet('restore-oversized', 'This file is too large');

  for (const { reason, title, fileName = BACKUP_NAME, buildBytes } of REJECTED_FILES) {
    const filePath = join(directory, fileName);
    await writeFile(filePath, buildBytes(Buffer.from(backupBytes)));
    await pickFile(driver, 'Choose another file', filePath);
    await captureSheet(`restore-${reason}`, title);
  }
}

async function captureDeleteAndRestore(driver) {
  const { callControl, pressControl, captureSheet } = driver;
  const backupPath = await downloadBackup(driver);
  await pressControl('Delete all data');
  await captureSheet('delete-first-confirmation', 'Delete all data?');
  await pressControl('Continue');
  await driver.waitForText('Delete it for good?');
  await callControl('advanceClock', 1);
  await driver.captureScreen('delete-second-confirmation');
  await callControl('setWriteFailure', true);
  await pressControl('Delete everything');
  await captureSheet('delete-failed', "Couldn't delete");
  await callControl('setWriteFailure', false);
  await callControl('setBreakpoint', 'COMMIT');
  await pressControl('Retry');
  await captureSheet('delete-progress', 'Deleting your data');
  await callControl('setBreakpoint', null);
  await captureSheet('delete-done', 'All data deleted');
  await pickFile(driver, 'Restore from a backup', backupPath);
  await captureSheet('restore-onboarding', 'Restore this backup?');
  await pressControl('Restore');
  await captureSheet('restore-done', 'Backup restored');
}

async function captureDuringRun(driver) {
  const { callControl, pressControl, captureSheet } = driver;
  await callControl('queryDatabase', 'UPDATE Run SET distanceM = 24000000 WHERE id = 1');
  await openFreeRunSetup(driver);
  await startRun(driver);
  await pressControl('Minimise run');
  await pressControl('Settings');
  await captureSheet('restore-unavailable', 'Finish your run first');
  await pressControl('Delete all data');
  await captureSheet('delete-during-run', 'Delete all data?');
}

export const scenes = [
  { name: 'backup', scenario: 'race-goal', run: captureBackup },
  { name: 'backup-restore', scenario: 'race-goal', run: captureRestore },
  { name: 'backup-rejected-files', scenario: 'beginner', run: captureRejectedFiles },
  { name: 'backup-delete', scenario: 'weight-goal', run: captureDeleteAndRestore },
  { name: 'backup-during-run', scenario: 'race-goal', run: captureDuringRun },
].map(defineScene);
