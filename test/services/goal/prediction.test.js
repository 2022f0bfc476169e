import { addPastRun } from '@test/helpers/addPastRun';
import { getGoalProgress, record5kTest, trainUntilTestWeek } from '@test/helpers/goalScenarios';
import { closeWeeksAt, findWorkout, launchTwentyKmPlan } from '@test/helpers/planScenarios';
import { recordTreadmillRun } from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

async function getPrediction(app) {
  const { prediction } = await getGoalProgress(app);
  return prediction;
}

describe('qualifying runs', () => {
  it.each([
    ['a distance that rounds to 5,000 m', { distanceM: 4999.5 }],
    ['a pace of 9:00 per km', { durationSec: 2700 }],
    ['a date 42 days ago', { startedAt: '2027-02-01T07:00' }],
  ])('includes a run with %s', async (_description, entry) => {
    const app = await launchTwentyKmPlan();

    const runId = await addPastRun(app, entry);

    expect(await getPrediction(app)).toMatchObject({ source: { kind: 'run', runId } });
  });

  it.each([
    ['a distance that rounds to 4,999 m', { distanceM: 4999.4 }],
    ['a pace slower than 9:00 per km', { durationSec: 2701 }],
    ['a date 43 days ago', { startedAt: '2027-01-31T07:00' }],
  ])('excludes a run with %s', async (_description, entry) => {
    const app = await launchTwentyKmPlan();

    await addPastRun(app, entry);

    expect(await getPrediction(app)).toBeNull();
  });

  it('excludes a run started from an interval workout', async () => {
    const app = await launchTwentyKmPlan();
    const { id: workoutId } = await findWorkout(app, 'interval');

    await recordTreadmillRun(app, { workoutId, isGuided: true, durationSec: 3000 });

    expect(await getPrediction(app)).toBeNull();
  });

  it('excludes a run started from a walk-run workout', async () => {
    const app = await launchOnboardedServices({ fitness: { longestRunMin: 9 } });
    const { id: workoutId } = await findWorkout(app, 'walkrun');

    await recordTreadmillRun(app, { workoutId, isGuided: true, durationSec: 2700 });

    expect(await getPrediction(app)).toBeNull();
  });

  it('includes a free run that is only matched to an interval workout', async () => {
    const app = await launchTwentyKmPlan();
    await closeWeeksAt(app, '2027-03-18T07:00');

    await addPastRun(app);

    const { runId } = await findWorkout(app, 'interval');
    expect(await getPrediction(app)).toMatchObject({ source: { runId } });
  });
});

describe('5K test', () => {
  it('predicts from the fastest 5,000 m, without the warm-up and cool-down', async () => {
    const app = await launchTwentyKmPlan();
    await trainUntilTestWeek(app);

    await record5kTest(app);

    expect(await getPrediction(app)).toMatchObject({
      halfSec: 6900,
      source: { kind: 'test', distanceM: 5000, durationSec: 1500 },
    });
  });

  it("sets the next week's easy speed from the tested 12 km/h", async () => {
    const app = await launchTwentyKmPlan();
    await trainUntilTestWeek(app);
    await record5kTest(app);

    await closeWeeksAt(app, '2027-04-26T07:00');

    expect(await findWorkout(app, 'easy')).toMatchObject({ speedKmh: 10 });
  });
});

describe('getPredictionHistory', () => {
  it('leads from the entered 5K time to a faster run', async () => {
    const app = await launchOnboardedServices({ fitness: { recent5kSec: 1500 } });
    await closeWeeksAt(app, '2027-03-17T07:00');
    await addPastRun(app, { durationSec: 1320 });

    const { points } = await app.services.goal.getPredictionHistory();

    expect(points).toEqual([
      { localDate: '2027-03-15', halfSec: 6900, fullSec: 14387 },
      { localDate: '2027-03-17', halfSec: 6072, fullSec: 12660 },
    ]);
  });
});
