import { killProcess, startProcess } from '@test/fakes/fakePlatform';

import { buildFix } from './generateTrack';
import { getLiveRun, startTreadmillRun } from './recordRun';
import { launchOnboardedServices } from './testServices';

// Late on a Sunday, so that many simulated runs cross the end of a week.
const START_TIME = '2027-03-21T23:55';
const OUTDOOR_METRES_PER_SEC = 4;

/**
 * Drives the real services through actions and keeps an independent count of active time.
 * `simulation.expectedSec` is the duration that the current or most recent run should have.
 * `simulation.didWritesFail` is whether writes were failing when time last passed.
 */
export async function createRunSimulation() {
  const app = await launchOnboardedServices({ now: START_TIME });
  const { appState, clock, database, location } = app.platform;
  const simulation = { app, expectedSec: 0, runId: null, didWritesFail: false };
  let northM = 0;
  let areWritesFailing = false;

  const isRunning = () => getLiveRun(app)?.state === 'active';

  async function startRun({ mode, isGuided }) {
    if (getLiveRun(app)) return;
    const [workout] = database.queryRows(
      "SELECT id FROM PlannedWorkout WHERE state = 'planned' ORDER BY id DESC",
    );
    const workoutId = isGuided ? workout?.id : undefined;
    const runId = await startTreadmillRun(app, { mode, workoutId }).catch((error) => {
      if (!areWritesFailing) throw error;
    });
    if (runId) Object.assign(simulation, { runId, expectedSec: 0 });
  }

  async function passTime({ durationSec }) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
      if (isRunning()) simulation.expectedSec += 1;
      northM += OUTDOOR_METRES_PER_SEC;
      await clock.advance(1000);
      await location.deliverFixes([buildFix({ timestampMs: clock.getTimeMs(), northM })]);
    }
    simulation.didWritesFail = areWritesFailing;
  }

  async function passTimeInBackground(options) {
    await appState.setActive(false);
    await passTime(options);
    await appState.setActive(true);
  }

  async function killAndRelaunch({ downtimeSec }) {
    killProcess(app.platform);
    const [savedRun] = database.queryRows("SELECT durationSec FROM Run WHERE state != 'finished'");
    if (savedRun) simulation.expectedSec = savedRun.durationSec;
    await clock.advance(downtimeSec * 1000);
    app.services = startProcess(app.platform);
    await app.services.lifecycle.launchApp();
  }

  // The user changes the clock in the phone's settings, so the app is in the background.
  async function moveClockBack({ durationSec }) {
    await appState.setActive(false);
    clock.setTimeMs(clock.getTimeMs() - durationSec * 1000);
    await appState.setActive(true);
  }

  function setWriteFailure({ isFailing }) {
    areWritesFailing = isFailing;
    database.setWriteFailure(isFailing);
  }

  const actions = {
    startRun,
    passTime,
    passTimeInBackground,
    killAndRelaunch,
    moveClockBack,
    setWriteFailure,
    changeSpeed: ({ speedKmh }) =>
      getLiveRun(app)?.mode === 'treadmill' && app.services.recorder.changeSettings({ speedKmh }),
    skipStep: () => app.services.recorder.skipStep(),
    pauseRun: () => app.services.recorder.pauseRun(),
    resumeRun: () => app.services.recorder.resumeRun(),
    finishRun: () => app.services.recorder.finishRun(),
  };
  simulation.performAction = (action) => actions[action.name](action);
  return simulation;
}
