import { addPastRun } from '@test/helpers/addPastRun';
import { getGoalProgress } from '@test/helpers/goalScenarios';
import { HALF_MARATHON_GOAL, WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { launchTwentyKmPlan, setLocalTime } from '@test/helpers/planScenarios';
import { recordTreadmillRun, startTreadmillRun } from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

async function listBurnedKcal({ services }) {
  const { today, week, month } = (await services.goal.getOverview()).calorieGauges;
  return [today, week, month].map((gauge) => Math.round(gauge.burnedKcal));
}

/** Returns the query plan lines of getOverview that read a whole table which grows with use. */
async function listTableScans({ platform: { database }, services }) {
  const statements = [];
  database.setStatementListener((sql, parameters) => statements.push({ sql, parameters }));
  await services.goal.getOverview();
  return statements
    .flatMap(({ sql, parameters }) => database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters))
    .map(({ detail }) => detail)
    .filter((detail) => /^SCAN (Run|BestEffort|PlannedWorkout)\b/.test(detail));
}

describe('calorie gauges', () => {
  it.each([
    ['2027-03-17T06:00', [387, 387, 387]],
    ['2027-03-15T06:00', [0, 387, 387]],
    ['2027-03-14T23:50', [0, 0, 387]],
    ['2027-02-28T06:00', [0, 0, 0]],
  ])(
    'on 17 March count a run of %s for [today, week, month] as %j',
    async (startedAt, expected) => {
      const app = await launchOnboardedServices({ now: '2027-03-17T07:00' });

      await addPastRun(app, { startedAt });

      expect(await listBurnedKcal(app)).toEqual(expected);
    },
  );

  it('exclude an unfinished run', async () => {
    const app = await launchOnboardedServices();
    await startTreadmillRun(app);

    await app.platform.clock.advance(120_000);

    expect(await listBurnedKcal(app)).toEqual([0, 0, 0]);
  });

  it("reach today's target when the workout is run as planned", async () => {
    const app = await launchTwentyKmPlan();

    await recordTreadmillRun(app, { speedKmh: 8, inclinePct: 1, durationSec: 2250 });

    const { burnedKcal, targetKcal } = (await app.services.goal.getOverview()).calorieGauges.today;
    expect(burnedKcal / targetKcal).toBeCloseTo(1);
  });
});

describe('remainingDistanceM of a 4 kg goal after a run of 386.75 kcal', () => {
  it.each([
    ["the run's 77.35 kcal per km on an easy day", '2027-03-15T07:00', 393190],
    ["the formula's 82.34 kcal per km on a rest day", '2027-03-17T07:00', 369373],
  ])('uses %s', async (_description, startedAt, expected) => {
    const app = await launchOnboardedServices({ goal: WEIGHT_GOAL });
    setLocalTime(app, startedAt);

    await addPastRun(app);

    expect((await getGoalProgress(app)).remainingDistanceM).toBeCloseTo(expected, 0);
  });
});

describe('getOverview', () => {
  it.each([HALF_MARATHON_GOAL, WEIGHT_GOAL])('uses indexes for a $kind goal', async (goal) => {
    const app = await launchOnboardedServices({ goal });
    await addPastRun(app, { distanceM: 21097, durationSec: 7000 });

    expect(await listTableScans(app)).toEqual([]);
  });
});
