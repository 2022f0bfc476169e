import { killProcess, startProcess } from '@test/fakes/fakePlatform';
import {
  deliverTrack,
  getLiveRun,
  recordOutdoorRun,
  relaunchServices,
} from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

const RUNS_SQL = 'SELECT state, durationSec, ROUND(distanceM) AS distanceM FROM Run';

/** The run has covered 200 m in 60 s, all of it in the background. */
async function launchWithBackgroundRun() {
  const app = await launchOnboardedServices();
  await app.services.recorder.startRun({ mode: 'outdoor' });
  await app.platform.appState.setActive(false);
  await deliverTrack(app, { durationSec: 60, speedKmh: 12 });
  return app;
}

function restartHeadless({ platform }) {
  killProcess(platform);
  return { platform, services: startProcess(platform) };
}

describe('starting an outdoor run', () => {
  it.each(['undetermined', 'denied', 'approximate', 'servicesOff'])(
    'creates no run when location access is %s',
    async (status) => {
      const { platform, services } = await launchOnboardedServices();
      platform.location.setAccess({ status });

      const runId = await services.recorder.startRun({ mode: 'outdoor' });

      expect(runId).toBeNull();
      expect(platform.database.queryRows(RUNS_SQL)).toEqual([]);
    },
  );

  it('starts location updates without background access', async () => {
    const { platform, services } = await launchOnboardedServices();
    platform.location.setAccess({ backgroundStatus: 'denied' });

    await services.recorder.startRun({ mode: 'outdoor' });

    expect(platform.location.isUpdating()).toBe(true);
  });
});

describe('location updates', () => {
  it('stop when the run finishes', async () => {
    const app = await launchOnboardedServices();

    await recordOutdoorRun(app, { durationSec: 90 });

    expect(app.platform.location.isUpdating()).toBe(false);
  });

  it('stop when the run cannot be created', async () => {
    const { platform, services } = await launchOnboardedServices();
    platform.database.setWriteFailure(true);

    await Promise.allSettled([services.recorder.startRun({ mode: 'outdoor' })]);

    expect(platform.location.isUpdating()).toBe(false);
  });

  it('stop at a launch without a run', async () => {
    const app = await launchOnboardedServices();
    await app.platform.location.startUpdates();

    await relaunchServices(app);

    expect(app.platform.location.isUpdating()).toBe(false);
  });

  it('restart at a launch with an outdoor run', async () => {
    const app = await launchWithBackgroundRun();
    await app.platform.location.stopUpdates();

    await relaunchServices(app, { downtimeSec: 300 });

    expect(app.platform.location.isUpdating()).toBe(true);
  });
});

describe('with no timer firing', () => {
  it('fixes alone drive the totals and the saves', async () => {
    const { platform } = await launchWithBackgroundRun();

    expect(platform.database.queryRows(RUNS_SQL)).toEqual([
      { state: 'active', durationSec: 60, distanceM: 200 },
    ]);
  });

  it('fixes keep counting after the clock moves back an hour', async () => {
    const app = await launchWithBackgroundRun();
    app.platform.clock.setTimeMs(app.platform.clock.getTimeMs() - 3600_000);

    await deliverTrack(app, { durationSec: 30, speedKmh: 12, startNorthM: 200 });

    expect(getLiveRun(app)).toMatchObject({ durationSec: 90, distanceM: expect.closeTo(300) });
  });
});

describe('a headless process', () => {
  it('restores the run and saves every batch', async () => {
    const app = restartHeadless(await launchWithBackgroundRun());

    await deliverTrack(app, { durationSec: 3, speedKmh: 12, startNorthM: 200 });

    expect(app.platform.database.queryRows(RUNS_SQL)).toEqual([
      { state: 'active', durationSec: 63, distanceM: 210 },
    ]);
  });

  it('does not read the stored track', async () => {
    const app = restartHeadless(await launchWithBackgroundRun());
    const statements = [];
    app.platform.database.setStatementListener((sql) => statements.push(sql));

    await deliverTrack(app, { durationSec: 3, speedKmh: 12, startNorthM: 200 });

    expect(statements.filter((sql) => sql.includes('FROM TrackPoint'))).toEqual([]);
  });

  it('adds nothing to a paused run', async () => {
    const killedApp = await launchWithBackgroundRun();
    await killedApp.services.recorder.pauseRun();
    const app = restartHeadless(killedApp);

    await deliverTrack(app, { durationSec: 30, speedKmh: 12, startNorthM: 200 });

    expect(getLiveRun(app)).toMatchObject({ state: 'paused', distanceM: expect.closeTo(200) });
  });

  it('stops location updates when there is no run', async () => {
    const app = restartHeadless(await launchOnboardedServices());
    await app.platform.location.startUpdates();

    await deliverTrack(app, { durationSec: 1, speedKmh: 12 });

    expect(app.platform.location.isUpdating()).toBe(false);
  });
});

describe('opening the app after a kill', () => {
  it.each([
    { downtimeSec: 2, state: 'active' },
    { downtimeSec: 300, state: 'paused' },
  ])('leaves the run $state $downtimeSec s after its last fix', async ({ downtimeSec, state }) => {
    const killedApp = await launchWithBackgroundRun();

    const app = await relaunchServices(killedApp, { downtimeSec });

    expect(getLiveRun(app).state).toBe(state);
  });

  it('restores the route', async () => {
    const killedApp = await launchWithBackgroundRun();

    const { services } = await relaunchServices(killedApp);

    expect(services.recorder.store.getState().route).toHaveLength(61);
  });
});
