import { addPastRun } from '@test/helpers/addPastRun';
import { startTreadmillRun } from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

async function launchWithSimultaneousRuns(runCount) {
  const app = await launchOnboardedServices();
  for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
    await addPastRun(app, { startedAt: '2027-03-01T09:00' });
  }
  return app;
}

describe('getRunPage', () => {
  it('orders runs by start, newest first', async () => {
    const app = await launchOnboardedServices();
    await addPastRun(app, { startedAt: '2027-03-10T18:00', distanceM: 2000 });
    await addPastRun(app, { startedAt: '2027-03-12T09:00', distanceM: 3000 });
    await addPastRun(app, { startedAt: '2027-03-10T09:00', distanceM: 1000 });

    const { runs } = await app.services.history.getRunPage(null);

    expect(runs.map((run) => run.distanceM)).toEqual([3000, 2000, 1000]);
  });

  it("gives each run its matched workout's type", async () => {
    const app = await launchOnboardedServices();
    await addPastRun(app, { startedAt: '2027-03-14T09:00' });
    await addPastRun(app, { startedAt: '2027-03-15T06:00' });

    const { runs } = await app.services.history.getRunPage(null);

    expect(runs.map((run) => run.workoutType)).toEqual(['easy', null]);
  });

  it('omits an unfinished run', async () => {
    const app = await launchOnboardedServices();
    await startTreadmillRun(app);

    const page = await app.services.history.getRunPage(null);

    expect(page).toEqual({ runs: [], nextCursor: null });
  });

  it('has no nextCursor when the last run exactly fills the page', async () => {
    const { services } = await launchWithSimultaneousRuns(3);

    const { nextCursor } = await services.history.getRunPage(null, 3);

    expect(nextCursor).toBeNull();
  });

  it('continues after the cursor among runs with the same start', async () => {
    const { services } = await launchWithSimultaneousRuns(5);
    const { nextCursor } = await services.history.getRunPage(null, 3);

    const { runs } = await services.history.getRunPage(nextCursor, 3);

    expect(runs.map((run) => run.id)).toEqual([2, 1]);
  });
});
