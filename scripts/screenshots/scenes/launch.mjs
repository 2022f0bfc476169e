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
];
