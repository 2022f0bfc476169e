import { openFreeRunSetup, openWorkoutSetup, startRun } from '../runActions.mjs';

const FIVE_HOURS_SEC = 5 * 3600;

async function finishRun({ holdControl, waitForText }) {
  await holdControl('Hold to finish');
  await waitForText('Splits');
}

async function advanceInBackground({ callControl }, durationSec) {
  await callControl('setAppState', 'background');
  await callControl('advanceClock', durationSec);
  await callControl('setAppState', 'active');
}

export const scenes = [
  {
    name: 'summary-guided',
    scenario: 'race-goal',
    async run(driver) {
      const { pressControl, enterText, waitForText, captureScreen } = driver;
      await openWorkoutSetup(driver);
      await startRun(driver);
      await advanceInBackground(driver, 300);
      await pressControl('Skip step');
      await pressControl('Increase speed');
      await pressControl('Increase speed');
      await advanceInBackground(driver, 1700);
      await finishRun(driver);
      await captureScreen('summary-guided');
      await pressControl('Edit distance');
      await captureScreen('summary-edit-distance');
      await enterText('Distance', '58');
      await pressControl('Save');
      await captureScreen('summary-edit-distance-invalid');
      await enterText('Distance', '6,4');
      await pressControl('Save');
      await waitForText('You corrected');
      await captureScreen('summary-corrected');
      await pressControl('Delete run');
      await captureScreen('summary-delete');
    },
  },
  {
    name: 'summary-walk-run',
    scenario: 'beginner',
    async run(driver) {
      await openWorkoutSetup(driver);
      await startRun(driver);
      await advanceInBackground(driver, 2700);
      await finishRun(driver);
      await driver.captureScreen('summary-walk-run');
    },
  },
  {
    name: 'summary-outdoor',
    scenario: 'beginner',
    async run(driver) {
      const { pressControl, callControl, captureScreen } = driver;
      await openWorkoutSetup(driver);
      await pressControl('Outdoor');
      await startRun(driver);
      await advanceInBackground(driver, 450);
      await finishRun(driver);
      await captureScreen('summary-outdoor-partly-done');
      await pressControl('Done');
      await openFreeRunSetup(driver);
      await pressControl('Outdoor');
      await startRun(driver);
      await advanceInBackground(driver, 900);
      await pressControl('Pause');
      await callControl('advanceClock', 90);
      await pressControl('Resume');
      await advanceInBackground(driver, 680);
      await finishRun(driver);
      await captureScreen('summary-outdoor');
    },
  },
  {
    name: 'summary-five-hours',
    scenario: 'beginner',
    async run(driver) {
      const { pressControl, enterText, callControl, captureScreen } = driver;
      await callControl('queryDatabase', "UPDATE Profile SET units = 'mi'");
      await callControl('restartApp');
      await openFreeRunSetup(driver);
      await startRun(driver);
      await pressControl('Speed:');
      await enterText('Speed', '5.7');
      await pressControl('Done');
      await advanceInBackground(driver, FIVE_HOURS_SEC);
      await finishRun(driver);
      await captureScreen('summary-five-hours');
      await pressControl('Shorten');
      await enterText('Duration, hours', '1');
      await captureScreen('summary-shorten');
    },
  },
  {
    name: 'add-run',
    scenario: 'beginner',
    expectedError: /no such table/,
    async run({ pressControl, enterText, callControl, waitForText, captureScreen }) {
      await pressControl('New run');
      await pressControl('Add a past run');
      await waitForText('Start time');
      await captureScreen('add-run');
      await enterText('Duration, minutes', '32');
      await enterText('Distance', '52');
      await enterText('Incline', '20');
      await pressControl('Save run');
      await captureScreen('add-run-invalid');
      await enterText('Distance', '5,2');
      await enterText('Incline', '1');
      await captureScreen('add-run-filled');
      await pressControl('Save run');
      await waitForText('You added this run');
      await captureScreen('summary-added');
      await pressControl('Done');
      await pressControl('5.20');
      await waitForText('You added this run');
      await captureScreen('summary-reopened');
      await pressControl('Back');
      await callControl('queryDatabase', 'DROP TABLE RunStep');
      await pressControl('5.20');
      await waitForText("Couldn't load this");
      await captureScreen('summary-load-failed');
      await callControl('queryDatabase', 'DELETE FROM Run');
      await pressControl('Retry');
      await waitForText('This run was deleted');
      await captureScreen('summary-deleted');
    },
  },
];
