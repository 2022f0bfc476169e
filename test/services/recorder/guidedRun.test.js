import { findWorkout, launchTwentyKmPlan } from '@test/helpers/planScenarios';
import {
  getLiveRun,
  recordTreadmillRun,
  relaunchServices,
  startTreadmillRun,
} from '@test/helpers/recordRun';

/** Launches on a Monday whose week has 6 × 400 m on Thursday. */
async function launchWithIntervals(units) {
  const app = await launchTwentyKmPlan({ units });
  const { id: workoutId } = await findWorkout(app, 'interval');
  return { app, workoutId };
}

describe('starting from a workout', () => {
  it('moves the workout to today', async () => {
    const { app, workoutId } = await launchWithIntervals();

    await startTreadmillRun(app, { workoutId });

    expect(await app.services.plan.getWorkout(workoutId)).toMatchObject({
      localDate: '2027-03-15',
    });
  });

  it('counts the speed that a treadmill in miles shows', async () => {
    const { app, workoutId } = await launchWithIntervals('mi');

    await startTreadmillRun(app, { workoutId });

    expect(getLiveRun(app).speedKmh).toBeCloseTo(8.047, 3);
  });

  it('makes a free run at the given speed when guidance is off', async () => {
    const { app, workoutId } = await launchWithIntervals();

    await startTreadmillRun(app, { workoutId, isGuided: false, speedKmh: 11.3 });

    expect(getLiveRun(app)).toMatchObject({ speedKmh: 11.3, guidance: null, workoutType: null });
  });
});

describe('a guided run', () => {
  it('stores the workout type and the planned steps', async () => {
    const { app, workoutId } = await launchWithIntervals();

    await recordTreadmillRun(app, { workoutId, durationSec: 120 });

    const runsSql = 'SELECT workoutType, json_array_length(stepsJson) AS stepCount FROM Run';
    expect(app.platform.database.queryRows(runsSql)).toEqual([
      { workoutType: 'interval', stepCount: 13 },
    ]);
  });

  it('stores a row for each step that was reached', async () => {
    const { app, workoutId } = await launchWithIntervals();
    await startTreadmillRun(app, { workoutId });
    await app.platform.clock.advance(70_000);
    await app.services.recorder.skipStep();
    await app.platform.clock.advance(25_000);

    await app.services.recorder.finishRun();

    expect(app.platform.database.queryRows('SELECT * FROM RunStep')).toMatchObject([
      { stepIndex: 0, startSec: 0, endSec: 70 },
      { stepIndex: 1, startSec: 70, endSec: 95 },
    ]);
  });

  it('keeps its position and changed speed across a kill', async () => {
    const { app: killedApp, workoutId } = await launchWithIntervals();
    await startTreadmillRun(killedApp, { workoutId });
    await killedApp.services.recorder.skipStep();
    await killedApp.services.recorder.changeSettings({ speedKmh: 12 });
    await killedApp.platform.clock.advance(30_000);

    const app = await relaunchServices(killedApp, { downtimeSec: 300 });

    expect(getLiveRun(app).guidance).toMatchObject({
      stepIndex: 1,
      step: { speedKmh: 12 },
      remainingM: 300,
    });
  });
});
