import { openFreeRunSetup, openWorkoutSetup, startRun } from '../runActions.mjs';

export const scenes = [
  {
    name: 'run-setup-treadmill',
    scenario: 'race-goal',
    async run(driver) {
      const { pressControl, enterText, captureScreen } = driver;
      await openWorkoutSetup(driver);
      await captureScreen('run-setup-guided');
      await pressControl('Speed:');
      await enterText('Speed', '31');
      await pressControl('Done');
      await captureScreen('run-setup-invalid-speed');
      await enterText('Speed', '10,5');
      await pressControl('Done');
      await captureScreen('run-setup-guidance-off');
      await pressControl('Close');
      await openFreeRunSetup(driver);
      await captureScreen('run-setup-free');
    },
  },
  {
    name: 'run-setup-unavailable',
    scenario: 'beginner',
    expectedError: /no such table/,
    async run({ pressControl, callControl, waitForText, captureScreen }) {
      await waitForText('No runs yet');
      await callControl('setBreakpoint', 'SELECT');
      await pressControl('Start');
      await captureScreen('run-setup-loading');
      await callControl('queryDatabase', 'DROP TABLE PlannedWorkout');
      await callControl('setBreakpoint', null);
      await waitForText("Couldn't load this");
      await captureScreen('run-setup-error');
    },
  },
  {
    name: 'run-setup-outdoor',
    scenario: 'race-goal',
    async run(driver) {
      const { pressControl, callControl, captureScreen } = driver;
      const accessByName = {
        ready: {},
        'background-offer': { backgroundStatus: 'undetermined' },
        'background-denied': { backgroundStatus: 'denied' },
        undetermined: { status: 'undetermined' },
        denied: { status: 'denied' },
        approximate: { status: 'approximate' },
        'services-off': { status: 'servicesOff' },
      };
      await openWorkoutSetup(driver);
      for (const [name, access] of Object.entries(accessByName)) {
        await callControl('setLocationAccess', access);
        await pressControl('Outdoor');
        await captureScreen(`run-setup-outdoor-${name}`);
      }
    },
  },
  {
    name: 'live-run-guided',
    scenario: 'race-goal',
    expectedError: /disk is full/,
    async run(driver) {
      const { pressControl, holdControl, callControl, waitForText, captureScreen } = driver;
      await openWorkoutSetup(driver);
      await startRun(driver);
      await callControl('advanceClock', 1100);
      await captureScreen('live-run-guided');
      await pressControl('Minimise run');
      await captureScreen('live-run-minimised');
      await pressControl('Run in progress');
      await pressControl('Pause');
      await captureScreen('live-run-paused');
      await pressControl('Resume');
      await callControl('restartApp', { downtimeSec: 3000 });
      await waitForText('Your run is safe');
      await captureScreen('live-run-recovered');
      await pressControl('I kept running');
      await captureScreen('live-run-workout-complete');
      await callControl('setWriteFailure', true);
      await holdControl('Hold to finish');
      await captureScreen('live-run-failed-finish');
    },
  },
  {
    name: 'live-run-steady',
    scenario: 'race-goal',
    async run(driver) {
      const { pressControl, callControl, captureScreen } = driver;
      await pressControl('Plan');
      await pressControl('Long run');
      await pressControl('Start workout');
      await pressControl('Treadmill');
      await startRun(driver);
      await callControl('advanceClock', 400);
      await captureScreen('live-run-steady');
    },
  },
  {
    name: 'live-run-free',
    scenario: 'weight-goal',
    async run(driver) {
      const { pressControl, enterText, callControl, captureScreen } = driver;
      await openFreeRunSetup(driver);
      await startRun(driver);
      await callControl('advanceClock', 754);
      await captureScreen('live-run-free');
      await pressControl('Speed:');
      await enterText('Speed', '24.8');
      await pressControl('Done');
      await callControl('setAppState', 'background');
      await callControl('advanceClock', 5 * 3600);
      await callControl('setAppState', 'active');
      await pressControl('Hold to finish');
      await captureScreen('live-run-five-hours');
    },
  },
  {
    name: 'live-run-outdoor',
    scenario: 'race-goal',
    async run(driver) {
      const { pressControl, callControl, waitForText, captureScreen } = driver;
      await callControl('setGpsSimulation', false);
      await openFreeRunSetup(driver);
      await pressControl('Outdoor');
      await captureScreen('run-setup-outdoor-free');
      await startRun(driver);
      await captureScreen('live-run-outdoor-searching');
      await callControl('setGpsSimulation', true);
      await callControl('advanceClock', 1400);
      await captureScreen('live-run-outdoor');
      await callControl('restartApp', { downtimeSec: 300 });
      await waitForText('Your run is safe');
      await captureScreen('live-run-outdoor-recovered');
    },
  },
  {
    name: 'live-run-outdoor-guided',
    scenario: 'beginner',
    async run(driver) {
      const { pressControl, callControl, captureScreen } = driver;
      await callControl('setPermission', 'backgroundLocation', false);
      await openWorkoutSetup(driver);
      await pressControl('Outdoor');
      await startRun(driver);
      await callControl('advanceClock', 900);
      await callControl('setGpsSimulation', false);
      await callControl('advanceClock', 20);
      await captureScreen('live-run-outdoor-guided-weak-gps');
    },
  },
];
