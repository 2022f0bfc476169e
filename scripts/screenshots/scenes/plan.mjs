const WEEK_SEC = 7 * 24 * 3600;

async function captureWorkout({ pressControl, waitForText, captureScreen }, rowName, screenName) {
  await pressControl(rowName);
  await waitForText('Distance');
  await captureScreen(screenName);
  await pressControl('Back');
}

async function captureLaterWeek(driver, { weekCount, expectedText, screenName }) {
  await driver.callControl('restartApp', { downtimeSec: weekCount * WEEK_SEC });
  await driver.pressControl('Plan');
  await driver.waitForText(expectedText);
  await driver.captureScreen(screenName);
}

async function swipeRight({ mouse }) {
  await mouse.move(80, 400);
  await mouse.down();
  await mouse.move(280, 400, { steps: 10 });
  await mouse.up();
}

export const scenes = [
  {
    name: 'plan-race-training',
    scenario: 'race-goal',
    async run(driver) {
      const { page, pressControl, waitForText, captureScreen } = driver;
      await pressControl('Plan');
      await waitForText('15 – 21 March');
      await captureScreen('plan');
      await captureWorkout(driver, 'Long run', 'workout-long');

      await swipeRight(page);
      await waitForText('Week 7');
      await captureWorkout(driver, 'Intervals', 'workout-intervals-done');
      await pressControl('Previous week');
      await waitForText('Week 6');
      await captureScreen('plan-past-week');
      await captureWorkout(driver, '5K test', 'workout-5k-test');

      await pressControl('Today');
      await pressControl('Tempo run');
      await waitForText('Move');
      await captureScreen('workout-tempo');
      await pressControl('Move');
      await waitForText('Move to another day');
      await captureScreen('workout-move-sheet');

      await pressControl('Saturday, Rest day');
      await waitForText('Saturday 20 March');
      await pressControl('Start workout');
      await waitForText('Ready to run?');
      await pressControl('Start');
      await pressControl('Minimise run');
      await waitForText('In progress');
      await captureScreen('plan-in-progress');
    },
  },
  {
    name: 'plan-beginner',
    scenario: 'beginner',
    async run(driver) {
      const { pressControl, waitForText, captureScreen } = driver;
      await pressControl('Plan');
      await waitForText('A short week');
      await captureScreen('plan-short-week');
      await captureWorkout(driver, 'Walk-run', 'workout-walk-run');

      await captureLaterWeek(driver, {
        weekCount: 2,
        expectedText: "You didn't run",
        screenName: 'plan-keep-distance',
      });
      await pressControl('Previous week');
      await waitForText('Missed');
      await captureScreen('plan-missed-week');
      await captureWorkout(driver, 'Missed', 'workout-missed');
    },
  },
  {
    name: 'plan-race-date',
    scenario: 'race-goal',
    async run(driver) {
      await driver.callControl('queryDatabase', "UPDATE Goal SET targetDate = '2027-04-11'");
      await driver.callControl('queryDatabase', "UPDATE Profile SET units = 'mi'");
      await captureLaterWeek(driver, {
        weekCount: 1,
        expectedText: 'Tapering',
        screenName: 'plan-taper',
      });
      await captureWorkout(driver, 'Intervals', 'workout-intervals-miles');
      await captureLaterWeek(driver, {
        weekCount: 2,
        expectedText: 'Race week',
        screenName: 'plan-race-week',
      });
    },
  },
  {
    name: 'plan-new-goal',
    scenario: 'race-goal',
    async run({ callControl, pressControl, waitForText, captureScreen }) {
      await waitForText('Week 8');
      await callControl('queryDatabase', "UPDATE Goal SET status = 'replaced'");
      await pressControl('Plan');
      await waitForText("Your new goal's plan");
      await captureScreen('plan-new-goal');
    },
  },
  {
    name: 'plan-unavailable',
    scenario: 'beginner',
    expectedError: /no such table/,
    async run({ callControl, pressControl, waitForText, captureScreen }) {
      await pressControl('Plan');
      await waitForText('A short week');
      await callControl('queryDatabase', 'DELETE FROM PlannedWorkout');
      await pressControl('Walk-run');
      await waitForText('Your plan has changed');
      await captureScreen('workout-replaced');

      await pressControl('Back');
      await callControl('queryDatabase', 'DROP TABLE PlannedWorkout');
      await pressControl('Walk-run');
      await waitForText("Couldn't load this");
      await captureScreen('workout-error');
    },
  },
];
