import { screen } from '@testing-library/react-native';

import { addPastRun } from '@test/helpers/addPastRun';
import { HALF_MARATHON_GOAL, WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { setLocalTime } from '@test/helpers/planScenarios';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { pressButton } from '@test/helpers/userActions';

const RUN_ID = 1;

describe('prediction', () => {
  it.each([
    ['km', 'Run 5 km or more to get a prediction'],
    ['mi', 'Run 5K (3.11 mi) or more to get a prediction'],
  ])('asks in %s for a qualifying run', async (units, expected) => {
    await renderOnboardedApp({ units });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    [6300, '10:00 over goal'],
    [6900, 'Level with goal'],
    [7200, '5:00 under goal'],
  ])('of 1:55:00 with a targetTimeSec of %d reads "%s"', async (targetTimeSec, expected) => {
    const goal = { ...HALF_MARATHON_GOAL, targetTimeSec };

    await renderOnboardedApp({ goal, fitness: { recent5kSec: 1500 } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("updates when its run's distance is edited", async () => {
    const app = await renderOnboardedApp({ arrange: addPastRun });

    await app.act(() => app.services.history.editRunDistance({ runId: RUN_ID, distanceM: 6000 }));

    expect(screen.getByText('Half 1:53:45 · from your run on 15 March')).toBeOnTheScreen();
  });

  it('returns to the entered 5K time when its run is deleted', async () => {
    const app = await renderOnboardedApp({ fitness: { recent5kSec: 2100 }, arrange: addPastRun });

    await app.act(() => app.services.history.deleteRun(RUN_ID));

    expect(screen.getByText('Half 2:41:00 · from your 5K time')).toBeOnTheScreen();
  });

  it('explains that the marathon time can be optimistic', async () => {
    await renderOnboardedApp({ arrange: addPastRun });

    await pressButton(/Predicted marathon/);

    expect(screen.getByText(/the marathon time is optimistic/)).toBeOnTheScreen();
  });

  it('links to its run', async () => {
    await renderOnboardedApp({ arrange: addPastRun });
    await pressButton(/Predicted marathon/);

    await pressButton(/Your run on 15 March/);

    expect(screen.getByRole('heading', { name: '5.00 km' })).toBeOnTheScreen();
  });

  it('is replaced at once by a new weight goal', async () => {
    const app = await renderOnboardedApp();

    await app.act(() => app.services.goal.changeGoal(WEIGHT_GOAL));

    expect(screen.getByRole('heading', { name: 'Distance to lose 4 kg' })).toBeOnTheScreen();
  });
});

describe('sub-2:00 half marathon on 4 April', () => {
  function renderHomeAt(localTime) {
    return renderOnboardedApp({
      goal: { ...HALF_MARATHON_GOAL, targetDate: '2027-04-04' },
      arrange: (app) => setLocalTime(app, localTime),
    });
  }

  it.each([
    ['2027-03-15T07:00', '20 days to race day'],
    ['2027-04-03T23:00', 'Race day is tomorrow'],
  ])('counts down at %s with "%s"', async (localTime, expected) => {
    await renderHomeAt(localTime);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows the goal pace on race day', async () => {
    await renderHomeAt('2027-04-04T07:00');

    expect(screen.getByText('5:41 /km')).toBeOnTheScreen();
  });

  it('shows the time that achieved it', async () => {
    const app = await renderHomeAt('2027-04-04T12:00');

    await app.act(() => addPastRun(app, { distanceM: 21097, durationSec: 7093 }));

    expect(screen.getByText(/^You ran 1:58:13 on 4 April/)).toBeOnTheScreen();
  });

  it('shows the finish time of a slower race once it is over', async () => {
    const app = await renderHomeAt('2027-04-05T07:00');
    const race = { startedAt: '2027-04-04T09:00', distanceM: 21200, durationSec: 7650 };

    await app.act(() => addPastRun(app, race));

    expect(screen.getByRole('heading', { name: 'You finished in 2:07:30' })).toBeOnTheScreen();
  });

  it('shows the finish time of a slower race on race day', async () => {
    const app = await renderHomeAt('2027-04-04T12:00');

    await app.act(() => addPastRun(app, { distanceM: 21200, durationSec: 7650 }));

    expect(screen.getByRole('heading', { name: 'You finished in 2:07:30' })).toBeOnTheScreen();
  });

  it('shows no gap to the goal once it is over', async () => {
    const app = await renderHomeAt('2027-04-05T07:00');

    await app.act(() => addPastRun(app));

    expect(screen.queryByText(/(over|under) goal/)).not.toBeOnTheScreen();
  });

  it('offers a new goal after race day', async () => {
    await renderHomeAt('2027-04-05T07:00');

    await pressButton('Set a new goal');

    expect(screen.getByRole('heading', { name: 'New goal' })).toBeOnTheScreen();
  });
});
