import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addPastRun } from '@test/helpers/addPastRun';
import { HALF_MARATHON_GOAL, WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { closeWeeksAt, recordEasyRun, setLocalTime } from '@test/helpers/planScenarios';
import { renderPlanTab } from '@test/helpers/renderPlanTab';
import { openTab, pressButton } from '@test/helpers/userActions';

/** In week 1, only Monday's easy run was done. */
function renderSecondWeek() {
  return renderPlanTab({
    async arrange(app) {
      await recordEasyRun(app, 5000);
      setLocalTime(app, '2027-03-22T07:00');
    },
  });
}

function swipeBy(app, translationX) {
  return app.act(() =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

describe('the current week', () => {
  it('lists a workout with its day, type, distance, speed and incline', async () => {
    await renderPlanTab();

    expect(
      screen.getByRole('button', {
        name: 'Thursday, Intervals · 6 × 400 m, 6.0 km · 9.8 km/h · 1%',
      }),
    ).toBeOnTheScreen();
  });

  it('lists a workout in miles', async () => {
    await renderPlanTab({ units: 'mi' });

    expect(
      screen.getByRole('button', { name: 'Today, Easy run, 3.1 mi · 5.0 mph · 1%' }),
    ).toBeOnTheScreen();
  });

  it('marks a workout as done when a run finishes', async () => {
    const app = await renderPlanTab();

    await app.act(() => recordEasyRun(app, 5000));

    expect(screen.getByRole('button', { name: /^Today, Easy run.*Done$/ })).toBeOnTheScreen();
  });

  it('says that an undone workout of an earlier day is still to do', async () => {
    await renderPlanTab({ arrange: (app) => setLocalTime(app, '2027-03-16T07:00') });

    expect(screen.getByText('Monday · To do')).toBeOnTheScreen();
  });

  it('says that a week that starts on Friday is short', async () => {
    await renderPlanTab({ now: '2027-03-19T07:00' });

    expect(
      screen.getByText('A short week, starting on Friday; a full one is 20.0 km.'),
    ).toBeOnTheScreen();
  });

  it("returns to last week's distance on request", async () => {
    await renderSecondWeek();

    await pressButton("Keep last week's distance");

    expect(screen.getByRole('progressbar', { name: '0.0 of 20.0 km run' })).toBeOnTheScreen();
  });

  it('says when the plan for a new goal starts', async () => {
    await renderPlanTab({ arrange: ({ services }) => services.goal.changeGoal(WEIGHT_GOAL) });

    expect(screen.getByText("Your new goal's plan starts on Monday")).toBeOnTheScreen();
  });

  it('shows the goal pace on race day', async () => {
    await renderPlanTab({
      goal: { ...HALF_MARATHON_GOAL, targetDate: '2027-04-04' },
      arrange: (app) => setLocalTime(app, '2027-03-29T07:00'),
    });

    expect(screen.getByText('21.1 km · 5:41 /km')).toBeOnTheScreen();
  });

  it('links a race that was run to its summary', async () => {
    await renderPlanTab({
      goal: { ...HALF_MARATHON_GOAL, targetDate: '2027-04-04' },
      async arrange(app) {
        setLocalTime(app, '2027-04-04T13:00');
        await addPastRun(app, {
          startedAt: '2027-04-04T09:00',
          distanceM: 21_200,
          durationSec: 7100,
        });
      },
    });

    await pressButton(/Race day.*1:58:20, Done$/);

    expect(screen.getByRole('heading', { name: '21.20 km' })).toBeOnTheScreen();
  });
});

describe('paging', () => {
  it.each(['Previous week', 'Next week'])('disables "%s" in a plan of one week', async (name) => {
    await renderPlanTab();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('shows the missed workouts of the previous week', async () => {
    await renderSecondWeek();

    await pressButton('Previous week');

    expect(screen.getAllByRole('button', { name: /Missed$/ })).toHaveLength(2);
  });

  it.each([
    ['a swipe to the right', 120, 'Week 1'],
    ['a short drag to the right', 20, 'This week'],
    ['a swipe to the left, towards future weeks', -120, 'This week'],
  ])('answers %s (%d px) with "%s"', async (_, translationX, expectedHeading) => {
    const app = await renderSecondWeek();

    await swipeBy(app, translationX);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('jumps back to the current week', async () => {
    await renderSecondWeek();
    await pressButton('Previous week');

    await pressButton('Today');

    expect(screen.getByText('22 – 28 March')).toBeOnTheScreen();
  });

  it('returns to the current week after another tab was selected', async () => {
    await renderSecondWeek();
    await pressButton('Previous week');

    await openTab('Home');
    await openTab('Plan');

    expect(screen.getByText('22 – 28 March')).toBeOnTheScreen();
  });

  it('moves on to a new week after a swipe back to the current one', async () => {
    const app = await renderSecondWeek();
    await pressButton('Previous week');
    await swipeBy(app, -120);

    await app.act(() => closeWeeksAt(app, '2027-03-29T00:00'));

    expect(screen.getByText('29 Mar – 4 Apr')).toBeOnTheScreen();
  });

  it('loads a week on Retry after a failed read', async () => {
    const { platform } = await renderSecondWeek();
    platform.database.queryRows('ALTER TABLE PlanWeek RENAME TO UnreadableWeek');
    await pressButton('Previous week');
    platform.database.queryRows('ALTER TABLE UnreadableWeek RENAME TO PlanWeek');

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Week 1' })).toBeOnTheScreen();
  });
});
