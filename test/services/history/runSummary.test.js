import { addPastRun } from '@test/helpers/addPastRun';
import { INTERVAL_WEEK_FITNESS, recordIntervals } from '@test/helpers/recordIntervals';
import { deliverTrack, recordOutdoorRun, startTreadmillRun } from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

/** Records 1,200 m at 12 km/h and, after a pause, 900 m at 9 km/h. */
async function recordPausedOutdoorRun(app) {
  const { recorder } = app.services;
  const runId = await recorder.startRun({ mode: 'outdoor' });
  await deliverTrack(app, { durationSec: 360, speedKmh: 12 });
  await recorder.pauseRun();
  await app.platform.clock.advance(120_000);
  await recorder.resumeRun();
  await deliverTrack(app, { durationSec: 360, speedKmh: 9, startNorthM: 1400 });
  await recorder.finishRun();
  return runId;
}

describe('getRunSummary', () => {
  it('is null for an unfinished run', async () => {
    const app = await launchOnboardedServices();
    const runId = await startTreadmillRun(app);

    expect(await app.services.history.getRunSummary(runId)).toBeNull();
  });

  it('lists only the records that the run holds', async () => {
    const app = await launchOnboardedServices();
    await addPastRun(app, { distanceM: 5000, durationSec: 1500 });
    const runId = await addPastRun(app, { distanceM: 6000, durationSec: 2400 });

    const { records } = await app.services.history.getRunSummary(runId);

    expect(records.map((record) => record.name)).toEqual(['longest']);
  });
});

describe('getRunSummary of an outdoor run', () => {
  it.each([
    ['km', [300, 680, 720]],
    ['mi', [524, 720]],
  ])('has splits in %s without the paused time', async (units, expectedEndsSec) => {
    const app = await launchOnboardedServices();
    const runId = await recordPausedOutdoorRun(app);
    await app.services.profile.updatePreferences({ units });

    const { splits } = await app.services.history.getRunSummary(runId);

    expect(splits.map((split) => Math.round(split.endSec))).toEqual(expectedEndsSec);
  });

  it('has a simplified route that breaks at the pause', async () => {
    const app = await launchOnboardedServices();
    const runId = await recordPausedOutdoorRun(app);

    const { route } = await app.services.history.getRunSummary(runId);

    expect(route.map((point) => point.polylineIndex)).toEqual([0, 0, 1, 1]);
  });

  it('measures a step from the track', async () => {
    const app = await launchOnboardedServices({ fitness: INTERVAL_WEEK_FITNESS });
    const [, intervalWorkout] = (await app.services.plan.getCurrentWeek()).workouts;
    const workoutId = intervalWorkout.id;
    const runId = await recordOutdoorRun(app, { durationSec: 720, speedKmh: 12, workoutId });

    const { stepResults } = await app.services.history.getRunSummary(runId);

    expect(stepResults[1].actual.speedKmh).toBeCloseTo(12);
  });

  it('reads no track point', async () => {
    const app = await launchOnboardedServices();
    const runId = await recordOutdoorRun(app, { durationSec: 90 });
    const statements = [];
    app.platform.database.setStatementListener((sql) => statements.push(sql));

    await app.services.history.getRunSummary(runId);

    expect(statements.filter((sql) => sql.includes('TrackPoint'))).toEqual([]);
  });
});

describe('getRunSummary of a guided treadmill run', () => {
  async function launchWithIntervals(runOptions, units = 'km') {
    const app = await launchOnboardedServices({ fitness: INTERVAL_WEEK_FITNESS, units });
    const runId = await recordIntervals(app, runOptions);
    return { ...app, getSummary: () => app.services.history.getRunSummary(runId) };
  }

  it('has each step as planned and as run', async () => {
    const { getSummary } = await launchWithIntervals({ durationSec: 150, fastKmh: 12 });

    const { stepResults } = await getSummary();

    expect(stepResults[1]).toMatchObject({
      planned: { kind: 'fast', distanceM: 400, speedKmh: 9.8 },
      actual: { durationSec: 120, distanceM: expect.closeTo(400), speedKmh: expect.closeTo(12) },
    });
  });

  it('has no result for a step that started as the run finished', async () => {
    const { getSummary } = await launchWithIntervals({ durationSec: 120, fastKmh: 12 });

    const { stepResults } = await getSummary();

    expect(stepResults[2].actual).toBeNull();
  });

  it('offers a speed that was changed mid-run', async () => {
    const { getSummary } = await launchWithIntervals({ durationSec: 600, fastKmh: 12 });

    const { speedChanges } = await getSummary();

    expect(speedChanges).toEqual([{ kind: 'fast', plannedSpeedKmh: 9.8, speedKmh: 12 }]);
  });

  it.each(['km', 'mi'])('offers nothing when the planned speeds were run in %s', async (units) => {
    const { getSummary } = await launchWithIntervals({ durationSec: 600 }, units);

    const { speedChanges } = await getSummary();

    expect(speedChanges).toEqual([]);
  });

  it('has no speedChanges once the speed is kept', async () => {
    const { services, getSummary } = await launchWithIntervals({ durationSec: 600, fastKmh: 12 });

    await services.plan.keepStepSpeeds([{ kind: 'fast', speedKmh: 12 }], 'interval');

    expect((await getSummary()).speedChanges).toEqual([]);
  });
});
