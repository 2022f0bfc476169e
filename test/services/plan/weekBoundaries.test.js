import { dumpTables } from '@test/helpers/databaseInspection';
import { closeWeeksAt, launchTwentyKmPlan, recordEasyRun } from '@test/helpers/planScenarios';
import { recordTreadmillRun, startTreadmillRun } from '@test/helpers/recordRun';

async function getCurrentWeekStart({ services }) {
  const week = await services.plan.getCurrentWeek();
  return week.weekStart;
}

describe('the first week', () => {
  it.each([
    ['Australia/Brisbane', '2027-03-15T06:00+10:00', '2027-03-15'],
    ['America/Los_Angeles', '2027-03-21T22:00-07:00', '2027-03-21'],
  ])('in %s at %s starts on the local Monday', async (timeZone, now, openingDate) => {
    setTimeZone(timeZone);

    const { services } = await launchTwentyKmPlan({ now });

    const week = await services.plan.getCurrentWeek();
    expect([week.weekStart, week.workouts[0].localDate]).toEqual(['2027-03-15', openingDate]);
  });
});

describe('a week with a clock change in Warsaw', () => {
  it.each([
    ['2027-03-22T07:00', '2027-03-28T23:59+02:00', '2027-03-22'],
    ['2027-03-22T07:00', '2027-03-29T00:00+02:00', '2027-03-29'],
    ['2027-10-25T07:00', '2027-10-31T23:59+01:00', '2027-10-25'],
    ['2027-10-25T07:00', '2027-11-01T00:00+01:00', '2027-11-01'],
  ])('begun at %s gives, at %s, the current week %s', async (now, laterTime, expectedStart) => {
    setTimeZone('Europe/Warsaw');
    const app = await launchTwentyKmPlan({ now });

    await closeWeeksAt(app, laterTime);

    expect(await getCurrentWeekStart(app)).toBe(expectedStart);
  });
});

describe('a run from Sunday 23:50 to Monday 00:20', () => {
  async function launchOnSundayNight() {
    const app = await launchTwentyKmPlan();
    await closeWeeksAt(app, '2027-03-21T23:50');
    return app;
  }

  it('keeps its week open while it lasts', async () => {
    const app = await launchOnSundayNight();
    await startTreadmillRun(app);

    await closeWeeksAt(app, '2027-03-22T00:10');

    expect(await getCurrentWeekStart(app)).toBe('2027-03-15');
  });

  it('counts for the week in which it started, which closes when it ends', async () => {
    const app = await launchOnSundayNight();

    await recordTreadmillRun(app, { speedKmh: 10, durationSec: 1800 });

    expect(await app.services.plan.getWeek('2027-03-15')).toMatchObject({
      state: 'closed',
      actualDistanceM: 5000,
    });
  });
});

describe('a clock that moves backwards', () => {
  it('into last week does not reopen that week', async () => {
    const app = await launchTwentyKmPlan();
    await closeWeeksAt(app, '2027-03-22T02:00');

    await closeWeeksAt(app, '2027-03-21T18:00');

    expect(await getCurrentWeekStart(app)).toBe('2027-03-22');
  });

  it('to before the plan began does not change the current week', async () => {
    const app = await launchTwentyKmPlan();
    await closeWeeksAt(app, '2027-03-29T07:00');

    await closeWeeksAt(app, '2027-03-10T07:00');

    expect(await getCurrentWeekStart(app)).toBe('2027-03-29');
  });

  it('after being a year ahead restores the plan', async () => {
    const app = await launchTwentyKmPlan();
    await recordEasyRun(app, 5000);
    const expectedTables = dumpTables(app.platform);
    await closeWeeksAt(app, '2028-03-15T07:00');

    await closeWeeksAt(app, '2027-03-16T07:00');

    expect(dumpTables(app.platform)).toEqual(expectedTables);
  });

  it('removes no week when a later one holds a run', async () => {
    const app = await launchTwentyKmPlan();
    await closeWeeksAt(app, '2027-04-05T07:00');
    await recordEasyRun(app, 5000);

    await closeWeeksAt(app, '2027-03-16T07:00');

    expect(await getCurrentWeekStart(app)).toBe('2027-04-05');
  });
});
