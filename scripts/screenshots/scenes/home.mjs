import { relaunchApp } from '../relaunchApp.mjs';
import { addPastRun } from '../runActions.mjs';

export const scenes = [
  {
    name: 'home-race-goal',
    scenario: 'race-goal',
    async run(driver) {
      const { captureScreen, pressControl, waitForText } = driver;
      await waitForText('Calories burned');
      await captureScreen('home-race-goal');
      await pressControl('Predicted marathon');
      await captureScreen('home-prediction-sheet');
      await pressControl('Close');
      await pressControl('New run');
      await captureScreen('home-new-run-sheet');

      await pressControl('Close');
      await addPastRun(driver, { minutes: '12', distance: '1.84' });
      await captureScreen('home-partial-run');
      await addPastRun(driver, { minutes: '32', distance: '5.4' });
      await captureScreen('home-done-today');
      await relaunchApp(driver, { dayCount: 4 });
      await captureScreen('home-keep-distance');
    },
  },
  {
    name: 'home-race-date',
    scenario: 'race-goal',
    async run(driver) {
      const { captureScreen } = driver;
      await relaunchApp(driver, {
        statements: ["UPDATE Goal SET targetDate = '2027-03-28'"],
        dayCount: 2,
      });
      await captureScreen('home-race-countdown');
      await relaunchApp(driver, { dayCount: 7 });
      await captureScreen('home-race-eve');
      await relaunchApp(driver, { dayCount: 1 });
      await captureScreen('home-race-day');
      await addPastRun(driver, { minutes: '237', distance: '42.2' });
      await captureScreen('home-race-achieved');
      await relaunchApp(driver, {
        statements: ["UPDATE Goal SET status = 'active', targetTimeSec = 12600"],
        dayCount: 1,
      });
      await captureScreen('home-race-over');
    },
  },
  {
    name: 'home-first-week',
    scenario: 'beginner',
    async run(driver) {
      await driver.waitForText('No runs yet');
      await driver.captureScreen('home-no-runs');
      await relaunchApp(driver, {
        statements: [
          "UPDATE Goal SET kind = 'race', raceDistanceM = 21097, targetTimeSec = 8100, targetDate = NULL",
          "UPDATE Profile SET units = 'mi'",
        ],
      });
      await driver.captureScreen('home-no-prediction');
    },
  },
  {
    name: 'home-weight-goal',
    scenario: 'weight-goal',
    async run(driver) {
      const { captureScreen, enterText, pressControl } = driver;
      await driver.waitForText('Calories burned');
      await captureScreen('home-weight-goal');
      await pressControl('Log weight');
      await captureScreen('home-weigh-in-sheet');
      await enterText('Weight', '9');
      await pressControl('Save');
      await pressControl('Delete the weigh-in');
      await captureScreen('home-weigh-in-error');

      await enterText('Weight', '87.4');
      await captureScreen('home-weigh-in-change');
      await pressControl('Save');
      await driver.waitForText('Goal achieved');
      await captureScreen('home-weight-reached');

      await relaunchApp(driver, {
        statements: ["UPDATE Goal SET targetDate = '2027-03-14', targetLossKg = 8"],
      });
      await captureScreen('home-weight-overdue');
      await pressControl('Pick a new date');
      await captureScreen('home-new-date-sheet');
      await relaunchApp(driver, {
        statements: ["UPDATE Goal SET status = 'achieved', targetLossKg = 1"],
      });
      await captureScreen('home-weight-achieved');
    },
  },
  {
    name: 'home-long-values',
    scenario: 'race-goal',
    async run(driver) {
      await relaunchApp(driver, {
        statements: [
          "UPDATE Profile SET units = 'mi', weightKg = 300",
          'UPDATE Run SET kcal = kcal * 12',
          "UPDATE Goal SET targetTimeSec = 7290, targetDate = '2028-09-27'",
        ],
        dayCount: 3,
      });
      await driver.captureScreen('home-long-race-values');
      await relaunchApp(driver, {
        statements: ["UPDATE Goal SET kind = 'weight', targetLossKg = 75.5, startWeightKg = 300"],
      });
      await driver.captureScreen('home-long-weight-values');
    },
  },
  {
    name: 'home-load-error',
    scenario: 'beginner',
    expectedError: /no such table/,
    async run({ callControl, captureScreen, waitForText }) {
      await callControl('queryDatabase', 'DROP TABLE KeptSpeed');
      await callControl('restartApp');
      await waitForText("Couldn't load this");
      await captureScreen('home-load-error');
    },
  },
];
