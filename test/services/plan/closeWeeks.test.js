import { findNonAtomicStatements } from '@test/helpers/databaseInspection';
import { WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { listWorkoutValues } from '@test/helpers/planBuilders';
import {
  closeWeeksAt,
  launchTwentyKmPlan,
  recordEasyRun,
  setLocalTime,
} from '@test/helpers/planScenarios';
import { relaunchServices } from '@test/helpers/recordRun';
import { launchServices } from '@test/helpers/testServices';

const MS_PER_HOUR = 3600 * 1000;

function selectWeeks({ platform }) {
  return platform.database.queryRows('SELECT weekStart, plannedDistanceM, state FROM PlanWeek');
}

describe('closeElapsedWeeks', () => {
  it('builds the next week from the distance run', async () => {
    const app = await launchTwentyKmPlan();
    await recordEasyRun(app, 10000);

    await closeWeeksAt(app, '2027-03-22T00:00');

    expect(await app.services.plan.getCurrentWeek()).toMatchObject({
      weekNumber: 2,
      plannedDistanceM: 11000,
      volumeReason: 'belowPlan',
      basisDistanceM: 10000,
    });
  });

  it('marks the undone workouts as missed', async () => {
    const app = await launchTwentyKmPlan();
    await recordEasyRun(app, 5000);

    await closeWeeksAt(app, '2027-03-22T00:00');

    const closedWeek = await app.services.plan.getWeek('2027-03-15');
    expect(listWorkoutValues(closedWeek, 'state')).toEqual(['done', 'missed', 'missed']);
  });

  it('closes several weeks in order', async () => {
    const app = await launchTwentyKmPlan();

    await closeWeeksAt(app, '2027-03-31T09:00');

    expect(selectWeeks(app)).toEqual([
      { weekStart: '2027-03-15', plannedDistanceM: 20000, state: 'closed' },
      { weekStart: '2027-03-22', plannedDistanceM: 16000, state: 'closed' },
      { weekStart: '2027-03-29', plannedDistanceM: 12800, state: 'current' },
    ]);
  });

  it('closes a week once when two calls overlap', async () => {
    const app = await launchTwentyKmPlan();
    const { closeElapsedWeeks } = app.services.plan;
    setLocalTime(app, '2027-03-22T07:00');

    await Promise.all([closeElapsedWeeks(), closeElapsedWeeks()]);

    expect(selectWeeks(app)).toHaveLength(2);
  });

  it('announces no change before the week has ended', async () => {
    const app = await launchTwentyKmPlan();
    const changeListener = jest.fn();
    app.services.subscribeToChanges(changeListener);

    await closeWeeksAt(app, '2027-03-21T23:59:59');

    expect(changeListener).not.toHaveBeenCalled();
  });

  it('does nothing before onboarding', async () => {
    const app = await launchServices();

    await closeWeeksAt(app, '2027-04-01T07:00');

    expect(selectWeeks(app)).toEqual([]);
  });

  it('leaves the database unchanged when any statement fails', async () => {
    const app = await launchTwentyKmPlan();
    setLocalTime(app, '2027-03-29T07:00');

    const nonAtomicStatements = await findNonAtomicStatements(
      app.platform,
      app.services.plan.closeElapsedWeeks,
    );

    expect(nonAtomicStatements).toEqual([]);
  });
});

describe('an elapsed week closes', () => {
  it('at launch', async () => {
    const app = await launchTwentyKmPlan();

    await relaunchServices(app, { downtimeSec: 7 * 24 * 3600 });

    expect(selectWeeks(app)[0].state).toBe('closed');
  });

  it('on returning to the foreground', async () => {
    const app = await launchTwentyKmPlan();
    await app.platform.appState.setActive(false);
    setLocalTime(app, '2027-03-22T07:00');

    await app.platform.appState.setActive(true);

    expect(selectWeeks(app)[0].state).toBe('closed');
  });

  it('at midnight while the app is open', async () => {
    const app = await launchTwentyKmPlan({ now: '2027-03-21T23:00' });

    await app.platform.clock.advance(MS_PER_HOUR);

    expect(selectWeeks(app)[0].state).toBe('closed');
  });
});

describe('a change in Settings', () => {
  it.each([
    ['2027-03-21T07:00', ['easy', 'interval', 'long']],
    ['2027-03-22T07:00', ['easy', 'walkrun', 'easy']],
  ])('to a weight goal gives the week of %s the types %j', async (localTime, expectedTypes) => {
    const app = await launchTwentyKmPlan();
    await app.services.goal.changeGoal(WEIGHT_GOAL);

    await closeWeeksAt(app, localTime);

    expect(listWorkoutValues(await app.services.plan.getCurrentWeek(), 'type')).toEqual(
      expectedTypes,
    );
  });

  it.each([
    ['2027-03-21T07:00', [0, 3, 6]],
    ['2027-03-22T07:00', [2, 5]],
  ])('to two run days gives the week of %s the days %j', async (localTime, expectedDays) => {
    const app = await launchTwentyKmPlan();
    await app.services.profile.updatePreferences({ runDays: [2, 5] });

    await closeWeeksAt(app, localTime);

    expect(listWorkoutValues(await app.services.plan.getCurrentWeek(), 'day')).toEqual(
      expectedDays,
    );
  });
});
