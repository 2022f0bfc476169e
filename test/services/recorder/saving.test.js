import { deliverTrack, getLiveRun, startTreadmillRun } from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

async function launchWithRun(elapsedSec) {
  const app = await launchOnboardedServices();
  await startTreadmillRun(app);
  await app.platform.clock.advance(elapsedSec * 1000);
  return app;
}

function getSavedRun({ platform }) {
  return platform.database.queryRows('SELECT state, durationSec FROM Run')[0];
}

/** Returns an array that receives the table name of each later INSERT and UPDATE. */
function captureWrittenTables({ platform }) {
  const tableNames = [];
  platform.database.setStatementListener((sql) => {
    const match = sql.match(/^(?:UPDATE|INSERT.*? INTO) (\w+)/);
    if (match) tableNames.push(match[1]);
  });
  return tableNames;
}

describe('saving', () => {
  it.each([
    { elapsedSec: 9, savedSec: 0 },
    { elapsedSec: 10, savedSec: 10 },
    { elapsedSec: 29, savedSec: 20 },
  ])('has stored $savedSec s after $elapsedSec s', async ({ elapsedSec, savedSec }) => {
    const app = await launchWithRun(elapsedSec);

    expect(getSavedRun(app).durationSec).toBe(savedSec);
  });

  it.each([
    ['a pause', ({ services }) => services.recorder.pauseRun()],
    ['a speed change', ({ services }) => services.recorder.changeSettings({ speedKmh: 11 })],
    ['an incline change', ({ services }) => services.recorder.changeSettings({ inclinePct: 2 })],
    ['leaving the foreground', ({ platform }) => platform.appState.setActive(false)],
  ])('happens on %s', async (_description, performAction) => {
    const app = await launchWithRun(7);

    await performAction(app);

    expect(getSavedRun(app).durationSec).toBe(7);
  });

  it('happens on a resume', async () => {
    const app = await launchWithRun(7);
    await app.services.recorder.pauseRun();

    await app.services.recorder.resumeRun();

    expect(getSavedRun(app).state).toBe('active');
  });

  it('writes nothing while the run is paused', async () => {
    const app = await launchWithRun(7);
    await app.services.recorder.pauseRun();
    const writtenTables = captureWrittenTables(app);

    await app.platform.clock.advance(60_000);

    expect(writtenTables).toEqual([]);
  });

  it('writes only the open segment of a run with many', async () => {
    const app = await launchWithRun(0);
    for (const speedKmh of [11, 12, 13, 14]) {
      await app.platform.clock.advance(30_000);
      await app.services.recorder.changeSettings({ speedKmh });
    }
    const writtenTables = captureWrittenTables(app);

    await app.platform.clock.advance(10_000);

    expect(writtenTables).toEqual(['Run', 'RunSegment']);
  });

  it('writes each fix once', async () => {
    const app = await launchOnboardedServices();
    await app.services.recorder.startRun({ mode: 'outdoor' });
    const writtenTables = captureWrittenTables(app);

    await deliverTrack(app, { durationSec: 99, speedKmh: 12 });
    await app.services.recorder.finishRun();

    expect(writtenTables.filter((tableName) => tableName === 'TrackPoint')).toHaveLength(100);
  });
});

describe('a failed write', () => {
  it('shows one toast however often the retry fails', async () => {
    const app = await launchWithRun(0);
    const handleToast = jest.fn();
    app.services.subscribeToToasts(handleToast);
    app.platform.database.setWriteFailure(true);

    await app.platform.clock.advance(45_000);

    expect(handleToast).toHaveBeenCalledTimes(1);
  });

  it('leaves the run counting', async () => {
    const app = await launchWithRun(0);
    app.platform.database.setWriteFailure(true);

    await app.platform.clock.advance(45_000);

    expect(getLiveRun(app)).toMatchObject({ state: 'active', durationSec: 45 });
  });

  it('is retried on the next tick', async () => {
    const app = await launchWithRun(0);
    app.platform.database.setWriteFailure(true);
    await app.platform.clock.advance(10_000);
    app.platform.database.setWriteFailure(false);

    await app.platform.clock.advance(1000);

    expect(getSavedRun(app).durationSec).toBe(11);
  });

  it('is retried while the run is paused', async () => {
    const app = await launchWithRun(5);
    app.platform.database.setWriteFailure(true);
    await app.services.recorder.pauseRun();
    app.platform.database.setWriteFailure(false);

    await app.platform.clock.advance(1000);

    expect(getSavedRun(app)).toEqual({ state: 'paused', durationSec: 5 });
  });
});

describe('a failed finish', () => {
  it('keeps the run, paused', async () => {
    const app = await launchWithRun(95);
    app.platform.database.setWriteFailure(true);

    const result = await app.services.recorder.finishRun();

    expect(result).toEqual({ status: 'failed' });
    expect(getLiveRun(app)).toMatchObject({ state: 'paused', hasFinishFailed: true });
  });

  it('is retried with the totals of the first attempt', async () => {
    const app = await launchWithRun(95);
    app.platform.database.setWriteFailure(true);
    await app.services.recorder.finishRun();
    await app.platform.clock.advance(60_000);
    app.platform.database.setWriteFailure(false);

    await app.services.recorder.finishRun();

    expect(getSavedRun(app)).toEqual({ state: 'finished', durationSec: 95 });
  });
});
