import { openWorkoutSetup, startRun } from '../runActions.mjs';

export const scenes = [
  {
    name: 'launch-newer-database',
    scenario: 'beginner',
    expectedError: /user_version/,
    async run({ callControl, waitForText, captureScreen }) {
      await callControl('queryDatabase', 'PRAGMA user_version = 999');
      await callControl('restartApp');
      await waitForText('Update Treadline');
      await captureScreen('launch-newer-database');
    },
  },
  {
    name: 'launch-unreadable-database',
    scenario: 'beginner',
    expectedError: /no such table/,
    async run({ callControl, waitForText, captureScreen }) {
      await callControl('queryDatabase', 'DROP TABLE Profile');
      await callControl('restartApp');
      await waitForText("Couldn't open your data");
      await captureScreen('launch-unreadable-database');
    },
  },
  {
    name: 'render-error',
    scenario: 'race-goal',
    expectedError: /Invalid time value/,
    async run(driver) {
      const { pressControl, callControl, waitForText, captureScreen } = driver;
      await openWorkoutSetup(driver);
      await startRun(driver);
      await pressControl('Minimise run');
      await pressControl('Plan');
      await pressControl('Done');
      await callControl('queryDatabase', "UPDATE Run SET startedAt = '' WHERE state = 'finished'");
      await pressControl('View run');
      await waitForText('Something went wrong');
      await captureScreen('render-error');
    },
  },
];
