import { dumpTables, findNonAtomicStatements } from '@test/helpers/databaseInspection';
import { INTERVAL_WEEK_FITNESS, recordIntervals } from '@test/helpers/recordIntervals';
import { recordOutdoorRun, recordTreadmillRun, startTreadmillRun } from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

/** The run is 5 km in 30 minutes, and completes the day's workout. */
async function launchWithFinishedRun() {
  const app = await launchOnboardedServices();
  const runId = await recordTreadmillRun(app, { durationSec: 1800, speedKmh: 10 });
  return { ...app.services, runId };
}

describe('editRunDistance', () => {
  it('scales the splits', async () => {
    const { history, runId } = await launchWithFinishedRun();

    await history.editRunDistance({ runId, distanceM: 4000 });

    const { splits } = await history.getRunSummary(runId);
    expect(splits.map((split) => split.endSec)).toEqual([450, 900, 1350, 1800]);
  });

  it("updates the week's distance", async () => {
    const { history, plan, runId } = await launchWithFinishedRun();

    await history.editRunDistance({ runId, distanceM: 4000 });

    expect(await plan.getCurrentWeek()).toMatchObject({ actualDistanceM: 4000 });
  });

  it('restores the recorded kcal when the recorded distance is entered again', async () => {
    const { history, runId } = await launchWithFinishedRun();
    await history.editRunDistance({ runId, distanceM: 3000 });

    await history.editRunDistance({ runId, distanceM: 5000 });

    expect((await history.getRunSummary(runId)).run.kcal).toBeCloseTo(386.75);
  });

  it('rejects a distanceM that implies more than 25 km/h', async () => {
    const { history, runId } = await launchWithFinishedRun();

    await expect(history.editRunDistance({ runId, distanceM: 50_000 })).rejects.toThrow('tooFast');
  });

  it('rejects an outdoor run', async () => {
    const app = await launchOnboardedServices();
    const runId = await recordOutdoorRun(app, { durationSec: 90 });

    const edit = app.services.history.editRunDistance({ runId, distanceM: 320 });

    await expect(edit).rejects.toThrow('runId must identify a finished treadmill run');
  });
});

describe('shortenRun', () => {
  async function loadShortenedIntervals() {
    const app = await launchOnboardedServices({ fitness: INTERVAL_WEEK_FITNESS });
    const runId = await recordIntervals(app, { durationSec: 600 });
    await app.services.history.shortenRun({ runId, durationSec: 100 });
    return app.services.history.getRunSummary(runId);
  }

  it('truncates the segments', async () => {
    const { segments } = await loadShortenedIntervals();

    expect(segments.map((segment) => segment.endSec)).toEqual([60, 100]);
  });

  it('truncates the steps', async () => {
    const { stepResults } = await loadShortenedIntervals();

    expect(stepResults.flatMap(({ actual }) => actual?.durationSec ?? [])).toEqual([60, 40]);
  });

  it('reopens a workout that the run no longer completes', async () => {
    const { history, runId } = await launchWithFinishedRun();

    await history.shortenRun({ runId, durationSec: 300 });

    expect((await history.getRunSummary(runId)).workout.state).toBe('planned');
  });

  it.each([59, 1801])('rejects a durationSec of %d', async (durationSec) => {
    const { history, runId } = await launchWithFinishedRun();

    await expect(history.shortenRun({ runId, durationSec })).rejects.toThrow('between 60 and 1800');
  });
});

describe('deleteRun', () => {
  it.each([
    ['a treadmill', recordTreadmillRun],
    ['an outdoor', recordOutdoorRun],
  ])('leaves every table as it was before %s run', async (_description, recordRun) => {
    const app = await launchOnboardedServices();
    const tablesBeforeRun = dumpTables(app.platform);
    const runId = await recordRun(app, { durationSec: 1500 });

    await app.services.history.deleteRun(runId);

    expect(dumpTables(app.platform)).toEqual(tablesBeforeRun);
  });

  it('ignores an unfinished run', async () => {
    const app = await launchOnboardedServices();
    const runId = await startTreadmillRun(app);

    await app.services.history.deleteRun(runId);

    expect(dumpTables(app.platform).Run).toHaveLength(1);
  });
});

it.each([
  ['editRunDistance', (history, runId) => history.editRunDistance({ runId, distanceM: 2000 })],
  ['shortenRun', (history, runId) => history.shortenRun({ runId, durationSec: 600 })],
  ['deleteRun', (history, runId) => history.deleteRun(runId)],
])('%s changes nothing when any statement fails', async (_description, changeRun) => {
  const { platform, history, runId } = await launchWithFinishedRun();

  const statements = await findNonAtomicStatements(platform, () => changeRun(history, runId));

  expect(statements).toEqual([]);
});
