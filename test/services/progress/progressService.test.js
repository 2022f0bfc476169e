import { getPeriod } from '@/domain/progress/periods';
import { addPastRun } from '@test/helpers/addPastRun';
import { startTreadmillRun } from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

const THIS_WEEK = getPeriod('week', '2027-03-15');
const LAST_WEEK = getPeriod('week', '2027-03-08');

/** `runs` maps a local start time to distanceM. */
async function launchWithRuns(runs) {
  const app = await launchOnboardedServices();
  for (const [startedAt, distanceM] of Object.entries(runs)) {
    await addPastRun(app, { startedAt, distanceM });
  }
  return app;
}

async function getBucketDistancesM({ services }, period) {
  const { buckets } = await services.progress.getDistanceChart(period);
  return buckets.map((bucket) => bucket.distanceM);
}

describe('getDistanceChart', () => {
  it('sums the runs of each day of a week', async () => {
    const app = await launchWithRuns({
      '2027-03-08T07:00': 5000,
      '2027-03-08T18:00': 3000,
      '2027-03-11T07:00': 6000,
    });

    expect(await getBucketDistancesM(app, LAST_WEEK)).toEqual([8000, 0, 0, 6000, 0, 0, 0]);
  });

  it('sums the runs of each month of a year', async () => {
    const app = await launchWithRuns({
      '2026-12-31T07:00': 9000,
      '2027-01-01T07:00': 5000,
      '2027-01-31T07:00': 3000,
      '2027-03-01T07:00': 6000,
    });

    const distancesM = await getBucketDistancesM(app, getPeriod('year', '2027-03-15'));

    expect(distancesM).toEqual([8000, 0, 6000, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  });

  it('assigns a run that crosses midnight to its start date', async () => {
    const app = await launchWithRuns({ '2027-03-14T23:50': 5000 });

    expect(await getBucketDistancesM(app, LAST_WEEK)).toEqual([0, 0, 0, 0, 0, 0, 5000]);
  });

  it('excludes an unfinished run', async () => {
    const app = await launchOnboardedServices();
    await startTreadmillRun(app);
    await app.platform.clock.advance(120_000);

    expect(await getBucketDistancesM(app, THIS_WEEK)).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });
});

describe('getLifetimeTotals', () => {
  it('sums all finished runs', async () => {
    const app = await launchWithRuns({ '2027-03-08T07:00': 5000, '2025-06-01T07:00': 3000 });

    const totals = await app.services.progress.getLifetimeTotals();

    expect(totals).toEqual({ runCount: 2, distanceM: 8000, firstRunDate: '2025-06-01' });
  });

  it('returns zero totals while the only run is unfinished', async () => {
    const app = await launchOnboardedServices();
    await startTreadmillRun(app);

    const totals = await app.services.progress.getLifetimeTotals();

    expect(totals).toEqual({ runCount: 0, distanceM: 0, firstRunDate: null });
  });
});
