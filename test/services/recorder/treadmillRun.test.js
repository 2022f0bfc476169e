import { findNonAtomicStatements } from '@test/helpers/databaseInspection';
import { getLiveRun, recordTreadmillRun, startTreadmillRun } from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

const SEGMENTS_SQL = 'SELECT startSec, endSec, speedKmh FROM RunSegment ORDER BY startSec';

describe('startRun', () => {
  it('stores an active run with the local date and weight at its start', async () => {
    const app = await launchOnboardedServices({ now: '2027-03-21T23:50', body: { weightKg: 82 } });

    await startTreadmillRun(app);

    expect(app.platform.database.queryRows('SELECT state, localDate, weightKg FROM Run')).toEqual([
      { state: 'active', localDate: '2027-03-21', weightKg: 82 },
    ]);
  });

  it('returns the same run for two overlapping calls', async () => {
    const app = await launchOnboardedServices();

    const runIds = await Promise.all([startTreadmillRun(app), startTreadmillRun(app)]);

    expect(runIds).toEqual([1, 1]);
  });

  it('rejects when the write fails', async () => {
    const app = await launchOnboardedServices();
    app.platform.database.setWriteFailure(true);

    await expect(startTreadmillRun(app)).rejects.toThrow('database or disk is full');
  });

  it('holds no run after a failed write', async () => {
    const app = await launchOnboardedServices();
    app.platform.database.setWriteFailure(true);

    await Promise.allSettled([startTreadmillRun(app)]);

    expect(getLiveRun(app)).toBeNull();
  });
});

describe('a treadmill run in progress', () => {
  it('publishes its totals on each tick', async () => {
    const app = await launchOnboardedServices();
    await startTreadmillRun(app, { speedKmh: 10 });

    await app.platform.clock.advance(36_000);

    expect(getLiveRun(app)).toMatchObject({ durationSec: 36, distanceM: 100, averageSpeedKmh: 10 });
  });

  it('ticks on the whole seconds of active time after a resume', async () => {
    const app = await launchOnboardedServices();
    await startTreadmillRun(app);
    await app.platform.clock.advance(1700);
    await app.services.recorder.pauseRun();
    await app.services.recorder.resumeRun();

    await app.platform.clock.advance(300);

    expect(getLiveRun(app).elapsedMs).toBe(2000);
  });

  it('catches up on returning from the background', async () => {
    const app = await launchOnboardedServices();
    await startTreadmillRun(app, { speedKmh: 10 });
    await app.platform.appState.setActive(false);
    await app.platform.clock.advance(1800_000);

    await app.platform.appState.setActive(true);

    expect(getLiveRun(app)).toMatchObject({ state: 'active', durationSec: 1800, distanceM: 5000 });
  });
});

describe('finishRun', () => {
  it('stores the finished run', async () => {
    const app = await launchOnboardedServices({ now: '2027-03-15T07:00' });

    await recordTreadmillRun(app, { speedKmh: 10, durationSec: 360 });

    expect(app.platform.database.queryRows('SELECT * FROM Run')).toMatchObject([
      {
        state: 'finished',
        endedAt: '2027-03-15T07:06:00.000Z',
        durationSec: 360,
        distanceM: 1000,
      },
    ]);
  });

  it('clears checkpointJson', async () => {
    const app = await launchOnboardedServices();

    await recordTreadmillRun(app, { durationSec: 360 });

    const rows = app.platform.database.queryRows('SELECT checkpointJson FROM Run');
    expect(rows).toEqual([{ checkpointJson: null }]);
  });

  it('stores no empty segment for a change in the last second', async () => {
    const app = await launchOnboardedServices();
    await startTreadmillRun(app, { speedKmh: 10 });
    await app.platform.clock.advance(90_000);
    await app.services.recorder.changeSettings({ speedKmh: 5 });

    await app.services.recorder.finishRun();

    expect(app.platform.database.queryRows(SEGMENTS_SQL)).toEqual([
      { startSec: 0, endSec: 90, speedKmh: 10 },
    ]);
  });

  it('finishes once for two overlapping calls', async () => {
    const { platform, services } = await launchOnboardedServices();
    await startTreadmillRun({ services });
    await platform.clock.advance(90_000);

    const results = await Promise.all([
      services.recorder.finishRun(),
      services.recorder.finishRun(),
    ]);

    expect(results).toEqual([{ status: 'saved', runId: 1 }, { status: 'noRun' }]);
  });

  it.each([
    { durationSec: 59, speedKmh: 10, runCount: 0 },
    { durationSec: 60, speedKmh: 10, runCount: 1 },
    { durationSec: 170, speedKmh: 1, runCount: 0 },
    { durationSec: 180, speedKmh: 1, runCount: 1 },
  ])(
    'keeps $runCount runs after $durationSec s at $speedKmh km/h',
    async ({ runCount, ...run }) => {
      const app = await launchOnboardedServices();

      await recordTreadmillRun(app, run);

      expect(app.platform.database.queryRows('SELECT id FROM Run')).toHaveLength(runCount);
    },
  );

  it('shows a toast for a run that is too short', async () => {
    const app = await launchOnboardedServices();
    const handleToast = jest.fn();
    app.services.subscribeToToasts(handleToast);

    await recordTreadmillRun(app, { durationSec: 30 });

    expect(handleToast.mock.calls).toEqual([
      ['Run too short to save. It needs at least 1 minute and 50 metres.'],
    ]);
  });

  it('leaves the database unchanged when any statement fails', async () => {
    const { platform, services } = await launchOnboardedServices();
    await startTreadmillRun({ services });
    await platform.clock.advance(1805_000);

    const nonAtomicStatements = await findNonAtomicStatements(
      platform,
      services.recorder.finishRun,
    );

    expect(nonAtomicStatements).toEqual([]);
  });

  it('keeps the localDate of the start after a change of time zone', async () => {
    setTimeZone('America/Los_Angeles');
    const { platform, services } = await launchOnboardedServices({ now: '2027-03-16T22:00' });
    await startTreadmillRun({ services });
    await platform.clock.advance(90_000);
    setTimeZone('Australia/Brisbane');

    await services.recorder.finishRun();

    const rows = platform.database.queryRows('SELECT localDate FROM Run');
    expect(rows).toEqual([{ localDate: '2027-03-16' }]);
  });
});
