import { startProcess } from '@test/fakes/fakePlatform';
import { getLiveRun, relaunchServices, startTreadmillRun } from '@test/helpers/recordRun';
import { createTestPlatform, launchOnboardedServices } from '@test/helpers/testServices';

const SEVEN_HOURS_SEC = 7 * 3600;
const RUNS_SQL = 'SELECT state, durationSec, distanceM FROM Run';

/** The run's last write is at 360 s and 1,000 m. */
async function launchWithRunAt365Sec() {
  const app = await launchOnboardedServices();
  await startTreadmillRun(app, { speedKmh: 10 });
  await app.platform.clock.advance(365_000);
  return app;
}

describe('a launch within 6 h of a kill', () => {
  it('brings the run back paused at its last write', async () => {
    const killedApp = await launchWithRunAt365Sec();

    const app = await relaunchServices(killedApp, { downtimeSec: 600 });

    expect(getLiveRun(app)).toMatchObject({
      state: 'paused',
      durationSec: 360,
      interruption: { canCountGap: true },
    });
  });

  it('excludes the gap on resumeRun', async () => {
    const app = await relaunchServices(await launchWithRunAt365Sec(), { downtimeSec: 600 });

    await app.services.recorder.resumeRun();

    expect(getLiveRun(app)).toMatchObject({
      state: 'active',
      durationSec: 360,
      interruption: null,
    });
  });

  it('includes the gap on countInterruption', async () => {
    const app = await relaunchServices(await launchWithRunAt365Sec(), { downtimeSec: 355 });

    await app.services.recorder.countInterruption();

    expect(getLiveRun(app)).toMatchObject({ state: 'active', durationSec: 720, distanceM: 2000 });
  });

  it('can still count the gap after a second kill', async () => {
    const firstApp = await relaunchServices(await launchWithRunAt365Sec(), { downtimeSec: 35 });
    const app = await relaunchServices(firstApp, { downtimeSec: 100 });

    await app.services.recorder.countInterruption();

    expect(getLiveRun(app).durationSec).toBe(500);
  });

  it('cannot count the gap of a run that was paused', async () => {
    const killedApp = await launchWithRunAt365Sec();
    await killedApp.services.recorder.pauseRun();
    const app = await relaunchServices(killedApp, { downtimeSec: 600 });

    await app.services.recorder.countInterruption();

    expect(getLiveRun(app)).toMatchObject({ state: 'paused', durationSec: 365 });
  });
});

describe('a run whose last write is over 6 h old', () => {
  it('is finalised at that write on launch', async () => {
    const killedApp = await launchWithRunAt365Sec();

    const app = await relaunchServices(killedApp, { downtimeSec: SEVEN_HOURS_SEC });

    expect(app.platform.database.queryRows(RUNS_SQL)).toEqual([
      { state: 'finished', durationSec: 360, distanceM: 1000 },
    ]);
  });

  it('is finalised on returning from the background', async () => {
    const { platform } = await launchWithRunAt365Sec();
    await platform.appState.setActive(false);
    await platform.clock.advance(SEVEN_HOURS_SEC * 1000);

    await platform.appState.setActive(true);

    expect(platform.database.queryRows(RUNS_SQL)).toMatchObject([
      { state: 'finished', durationSec: 365 },
    ]);
  });

  it('is not extended by a tick that precedes the foreground event', async () => {
    const { platform } = await launchWithRunAt365Sec();
    await platform.appState.setActive(false);
    await platform.clock.advance(SEVEN_HOURS_SEC * 1000);

    platform.clock.setTimersSuspended(false);
    await platform.clock.advance(0);

    expect(platform.database.queryRows(RUNS_SQL)).toMatchObject([
      { state: 'finished', durationSec: 365 },
    ]);
  });

  it('is finalised although the app was opened in between without resuming it', async () => {
    const killedApp = await launchWithRunAt365Sec();
    const { platform } = await relaunchServices(killedApp, { downtimeSec: 4 * 3600 });
    await platform.appState.setActive(false);
    await platform.clock.advance(3 * 3600_000);

    await platform.appState.setActive(true);

    expect(platform.database.queryRows(RUNS_SQL)).toMatchObject([
      { state: 'finished', durationSec: 360 },
    ]);
  });

  it('is discarded when it is too short', async () => {
    const killedApp = await launchOnboardedServices();
    await startTreadmillRun(killedApp);

    const app = await relaunchServices(killedApp, { downtimeSec: SEVEN_HOURS_SEC });

    expect(app.platform.database.queryRows(RUNS_SQL)).toEqual([]);
  });

  it('has its own toast when it is too short', async () => {
    const { platform, services } = await launchOnboardedServices();
    const handleToast = jest.fn();
    services.subscribeToToasts(handleToast);
    await startTreadmillRun({ services });
    await platform.appState.setActive(false);
    await platform.clock.advance(SEVEN_HOURS_SEC * 1000);

    await platform.appState.setActive(true);

    expect(handleToast.mock.calls).toEqual([
      ['Your unfinished run stopped recording too early to save. You can add it as a past run.'],
    ]);
  });

  it('is kept for a retry when writes fail', async () => {
    const killedApp = await launchWithRunAt365Sec();
    killedApp.platform.database.setWriteFailure(true);

    const app = await relaunchServices(killedApp, { downtimeSec: SEVEN_HOURS_SEC });

    expect(getLiveRun(app)).toMatchObject({ durationSec: 360, hasFinishFailed: true });
  });
});

describe('recoverRun', () => {
  it('rejects when the database cannot be opened', async () => {
    const platform = await createTestPlatform();
    platform.database.openConnection = () => Promise.reject(new Error('file is not a database'));
    const services = startProcess(platform);

    await expect(services.recorder.recoverRun()).rejects.toThrow('file is not a database');
  });
});

describe('interruptRun', () => {
  it('stops a treadmill run as a kill does', async () => {
    const app = await launchWithRunAt365Sec();

    await app.services.recorder.interruptRun();

    expect(getLiveRun(app)).toMatchObject({ state: 'paused', interruption: { canCountGap: true } });
  });

  it('leaves an outdoor run active', async () => {
    const app = await launchOnboardedServices();
    await app.services.recorder.startRun({ mode: 'outdoor' });

    await app.services.recorder.interruptRun();

    expect(getLiveRun(app).state).toBe('active');
  });
});
