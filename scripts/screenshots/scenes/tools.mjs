export const scenes = [
  {
    name: 'tools',
    scenario: 'race-goal',
    async run({ pressControl, enterText, captureScreen }) {
      await pressControl('Tools');
      await enterText('Speed', '10.5');
      await captureScreen('tools-speed');
      await enterText('Pace, seconds', '75');
      await captureScreen('tools-speed-error');

      await pressControl('Goal pace');
      await captureScreen('tools-goal-pace');
      await pressControl('Custom');
      await enterText('Custom distance', '2');
      await captureScreen('tools-goal-pace-error');

      await pressControl('Calories');
      await captureScreen('tools-calories');
      await enterText('Speed', '30');
      await captureScreen('tools-calories-error');
    },
  },
  {
    name: 'tools-long-values',
    scenario: 'beginner',
    async run({ callControl, pressControl, enterText, captureScreen }) {
      await callControl('queryDatabase', "UPDATE Profile SET units = 'mi'");
      await callControl('restartApp');
      await pressControl('Tools');
      await enterText('Speed', '0.7');
      await captureScreen('tools-speed-long');

      await pressControl('Calories');
      await enterText('Speed', '15.5');
      await enterText('Incline', '15');
      await enterText('Time', '300');
      await enterText('Weight', '661');
      await captureScreen('tools-calories-long');
    },
  },
  {
    name: 'tools-error',
    scenario: 'beginner',
    expectedError: /no such table/,
    async run({ callControl, pressControl, waitForText, captureScreen }) {
      await waitForText('No runs yet');
      await callControl('queryDatabase', 'DROP TABLE KeptSpeed');
      await pressControl('Tools');
      await waitForText("Couldn't load this");
      await captureScreen('tools-error');
    },
  },
];
