import { relaunchApp } from '../relaunchApp.mjs';

// Sixty five-hour runs, three days apart, at the heaviest weight, in miles and pounds.
const LONG_VALUE_STATEMENTS = [
  `WITH RECURSIVE RunDate (localDate) AS (
     SELECT '2027-03-17' UNION ALL SELECT DATE(localDate, '-3 days') FROM RunDate LIMIT 60
   )
   INSERT INTO Run (mode, state, localDate, startedAt, endedAt, durationSec, distanceM, kcal, weightKg)
   SELECT 'treadmill', 'finished', localDate, localDate || 'T12:00:00.000Z',
     localDate || 'T17:08:08.000Z', 18488, 48400, 14000, 300
   FROM RunDate`,
  `INSERT INTO BestEffort (runId, distanceM, durationSec)
   SELECT (SELECT MAX(id) FROM Run), value, ROUND(value * 0.382) FROM json_each('[21097, 42195]')`,
  'UPDATE WeighIn SET weightKg = 280',
  "INSERT OR REPLACE INTO WeighIn VALUES ('2027-03-18', 299.8)",
  "UPDATE Profile SET units = 'mi', weightKg = 299.8",
];

async function tapChart({ page }, title) {
  await page.locator(`.phone [role=img][aria-label^="${title} chart"]`).click();
}

export const scenes = [
  {
    name: 'progress-empty',
    scenario: 'beginner',
    async run({ pressControl, waitForText, captureScreen }) {
      await pressControl('Progress');
      await waitForText('Your runs will appear here');
      await captureScreen('progress-empty');
      await pressControl('Records');
      await captureScreen('progress-no-records');
    },
  },
  {
    name: 'progress-race-goal',
    scenario: 'race-goal',
    async run(driver) {
      const { page, pressControl, captureScreen } = driver;
      // The entered 5K time beats every run of the scenario, which would make the line flat.
      await relaunchApp(driver, { statements: ['UPDATE FitnessBaseline SET recent5kSec = NULL'] });
      await pressControl('Progress');
      await pressControl('Previous week');
      await captureScreen('progress-week');
      await pressControl('Month');
      await tapChart(driver, 'Predicted marathon');
      await captureScreen('progress-month');
      await pressControl('Records');
      await captureScreen('progress-records');
      await tapChart(driver, 'Distance');
      await page.mouse.wheel({ deltaY: 800 });
      await captureScreen('progress-history');
    },
  },
  {
    name: 'progress-weight-goal',
    scenario: 'weight-goal',
    async run({ callControl, pressControl, waitForText, captureScreen }) {
      await pressControl('Progress');
      await waitForText('Target');
      await captureScreen('progress-weight');
      await callControl('restartApp', { downtimeSec: 70 * 24 * 3600 });
      await pressControl('Progress');
      await pressControl('Prediction');
      await captureScreen('progress-after-break');
    },
  },
  {
    name: 'progress-long-values',
    scenario: 'race-goal',
    async run(driver) {
      await relaunchApp(driver, { statements: LONG_VALUE_STATEMENTS });
      await driver.pressControl('Progress');
      await driver.pressControl('Year');
      await driver.pressControl('Previous year');
      await driver.pressControl('Weight');
      await driver.captureScreen('progress-year-long');
      await driver.pressControl('Records');
      await driver.captureScreen('progress-records-long');
    },
  },
  {
    name: 'progress-error',
    scenario: 'beginner',
    expectedError: /no such table/,
    async run({ callControl, pressControl, waitForText, captureScreen }) {
      await waitForText('No runs yet');
      await callControl('queryDatabase', 'DROP TABLE WeighIn');
      await callControl('setBreakpoint', 'SELECT');
      await pressControl('Progress');
      await captureScreen('progress-loading');
      await callControl('setBreakpoint', null);
      await waitForText("Couldn't load this");
      await captureScreen('progress-error');
    },
  },
];
