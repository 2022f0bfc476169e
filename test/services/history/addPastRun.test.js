import { addPastRun } from '@test/helpers/addPastRun';
import { findNonAtomicStatements } from '@test/helpers/databaseInspection';
import { launchOnboardedServices } from '@test/helpers/testServices';

describe('addPastRun', () => {
  it('stores the entered totals on the local date of the start', async () => {
    const app = await launchOnboardedServices();

    const runId = await addPastRun(app, { startedAt: '2027-03-13T23:50' });

    const { run } = await app.services.history.getRunSummary(runId);
    expect(run).toMatchObject({ localDate: '2027-03-13', distanceM: 5000, durationSec: 1800 });
  });

  it('calculates kcal from the mean speed and the incline', async () => {
    const app = await launchOnboardedServices({ body: { weightKg: 70 } });

    const runId = await addPastRun(app, { distanceM: 4000, durationSec: 1800, inclinePct: 5 });

    const { run } = await app.services.history.getRunSummary(runId);
    expect(run.kcal).toBeCloseTo(379.75);
  });

  it.each([
    ['2027-02-01T09:00', 80],
    ['2027-03-14T09:00', 80],
    ['2027-03-15T06:00', 70],
  ])('gives a run started at %s the weightKg %d', async (startedAt, expectedKg) => {
    const app = await launchOnboardedServices({ now: '2027-03-15T07:00', body: { weightKg: 70 } });
    app.platform.database.queryRows("INSERT INTO WeighIn VALUES ('2027-03-01', 80)");

    const runId = await addPastRun(app, { startedAt });

    const { run } = await app.services.history.getRunSummary(runId);
    expect(run.weightKg).toBe(expectedKg);
  });

  it("counts towards the week's distance", async () => {
    const app = await launchOnboardedServices();

    await addPastRun(app, { distanceM: 5000 });

    expect(await app.services.plan.getCurrentWeek()).toMatchObject({ actualDistanceM: 5000 });
  });

  it('completes the workout of its day', async () => {
    const app = await launchOnboardedServices();

    const runId = await addPastRun(app);

    const { workout } = await app.services.history.getRunSummary(runId);
    expect(workout).toMatchObject({ localDate: '2027-03-15', state: 'done', runId });
  });

  it.each([
    [{ startedAt: '2027-03-15T07:01' }, 'startedAtMs must be at most'],
    [{ distanceM: 12_510, durationSec: 1800 }, 'tooFast'],
    [{ distanceM: 490, durationSec: 1800 }, 'tooSlow'],
    [{ distanceM: 150, durationSec: 59 }, 'tooShort'],
  ])('rejects %j', async (entry, expectedMessage) => {
    const app = await launchOnboardedServices({ now: '2027-03-15T07:00' });

    await expect(addPastRun(app, entry)).rejects.toThrow(expectedMessage);
  });

  it('changes nothing when any statement fails', async () => {
    const app = await launchOnboardedServices();

    const statements = await findNonAtomicStatements(app.platform, () => addPastRun(app));

    expect(statements).toEqual([]);
  });
});
