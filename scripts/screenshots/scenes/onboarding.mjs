import { SMALL_VIEWPORT } from '../captureViewports.mjs';

async function enterMetricBody({ enterText, pressControl }) {
  await enterText('Weight', '70');
  await enterText('Height', '175');
  await enterText('Year of birth', '1990');
  await pressControl('Female');
}

async function enterFitness({ enterText, pressControl }, { longestRun, runsPerWeek }) {
  await enterText('Longest run', longestRun);
  await pressControl(runsPerWeek);
}

async function pickDate({ enterText, pressControl }, label, localDate) {
  await pressControl(`${label}:`);
  await enterText(label, localDate);
  await pressControl(`${label}:`);
}

/** Submits at the small size, where the form has to scroll to show its message. */
async function submitInvalidGoal({ page, pressControl }) {
  await page.setViewport(SMALL_VIEWPORT);
  await pressControl('Build my plan');
}

export const scenes = [
  {
    name: 'onboarding-race',
    scenario: 'fresh-install',
    expectedError: /disk is full/,
    async run(driver) {
      const { callControl, captureScreen, enterText, pressControl, waitForText } = driver;
      await captureScreen('onboarding-welcome');
      await pressControl('Get started');
      await captureScreen('onboarding-body-empty');
      await enterMetricBody(driver);
      await captureScreen('onboarding-body');
      await pressControl('Continue');
      await enterFitness(driver, { longestRun: '30', runsPerWeek: '3' });
      await captureScreen('onboarding-fitness');
      await pressControl('Continue');
      await captureScreen('onboarding-goal-empty');
      await pressControl('Run a race');
      await pressControl('Marathon');
      await captureScreen('onboarding-goal-race');

      await pressControl('Custom');
      await submitInvalidGoal(driver);
      await captureScreen('onboarding-goal-time-error');
      await enterText('Your time, hours', '3');
      await enterText('Your time, minutes', '45');
      await pickDate(driver, 'Race date', '2027-09-26');
      await captureScreen('onboarding-goal-custom');

      await callControl('setWriteFailure', true);
      await pressControl('Build my plan');
      await waitForText("Couldn't save");
      await captureScreen('onboarding-save-failed');
    },
  },
  {
    name: 'onboarding-weight-miles',
    scenario: 'fresh-install',
    async run(driver) {
      const { captureScreen, enterText, pressControl, waitForText } = driver;
      await pressControl('Miles');
      await pressControl('Get started');
      await pressControl('Continue');
      await captureScreen('onboarding-body-errors');
      await enterText('Weight', '661');
      await enterText('Height, feet', '5');
      await enterText('Height, inches', '11');
      await enterText('Year of birth', '1978');
      await pressControl('Other');
      await captureScreen('onboarding-body-miles');
      await pressControl('Continue');

      await waitForText('Step 3 of 4');
      await enterText('Recent 5K time, minutes', '9');
      await pressControl('Continue');
      await captureScreen('onboarding-fitness-errors');
      await enterText('Recent 5K time, minutes', ' ');
      await enterFitness(driver, { longestRun: '0', runsPerWeek: '0' });
      await captureScreen('onboarding-fitness-beginner');
      await pressControl('Continue');

      await submitInvalidGoal(driver);
      await captureScreen('onboarding-goal-kind-error');
      await pressControl('Lose weight');
      await enterText('Weight to lose', '12');
      await captureScreen('onboarding-goal-weight');
      await enterText('Weight to lose', '60');
      await submitInvalidGoal(driver);
      await captureScreen('onboarding-goal-too-fast');
      await enterText('Weight to lose', '600');
      await submitInvalidGoal(driver);
      await captureScreen('onboarding-goal-too-large');
    },
  },
];
