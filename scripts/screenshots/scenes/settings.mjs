export const scenes = [
  {
    name: 'settings-race',
    scenario: 'race-goal',
    async run({ captureScreen, pressControl, waitForText }) {
      await pressControl('Settings');
      await captureScreen('settings');

      await pressControl('Run days');
      await pressControl('Tuesday');
      await pressControl('Save');
      await captureScreen('settings-run-days-error');
      for (const weekday of ['Thursday', 'Friday', 'Sunday']) await pressControl(weekday);
      await captureScreen('settings-run-days');
      await pressControl('Save');

      await pressControl('Goal');
      await captureScreen('settings-goal-race');
      await pressControl('Sub-3:30');
      await pressControl('Back');
      await captureScreen('settings-discard-changes');
      await pressControl('Discard');

      await pressControl('Fitness');
      await captureScreen('settings-fitness');
      await pressControl('Save');
      await captureScreen('settings-fitness-restart');
      await pressControl('Restart my plan');
      await waitForText('Fitness saved');
      await captureScreen('settings-saved');
    },
  },
  {
    name: 'settings-weight-miles',
    scenario: 'weight-goal',
    async run({ captureScreen, enterText, pressControl, waitForText }) {
      await pressControl('Settings');
      await pressControl('Miles');
      await pressControl('Lose 13.2 lb');
      await captureScreen('settings-goal-weight');
      await pressControl('Back');

      await pressControl('Body data');
      await enterText('Weight', '661');
      await captureScreen('settings-body');
      await pressControl('Save');
      await waitForText('661.0 lb');
      await captureScreen('settings-miles');
    },
  },
  {
    name: 'settings-states',
    scenario: 'beginner',
    expectedError: /no such table/,
    async run({ callControl, captureScreen, pressControl, waitForText }) {
      await pressControl('Settings');
      await callControl('queryDatabase', "UPDATE Goal SET status = 'achieved'");
      await pressControl('Goal');
      await waitForText('New goal');
      await captureScreen('settings-goal-new');
      await pressControl('Back');

      await callControl('queryDatabase', 'DROP TABLE FitnessBaseline');
      await pressControl('Fitness');
      await waitForText("Couldn't load this");
      await captureScreen('settings-load-failed');
    },
  },
];
