import { screen } from '@testing-library/react-native';

import {
  findWorkout,
  recordEasyRun,
  restartTwentyKmPlan,
  setLocalTime,
} from '@test/helpers/planScenarios';
import { startTreadmillRun } from '@test/helpers/recordRun';
import { renderPlanTab } from '@test/helpers/renderPlanTab';
import { enterText, pressButton } from '@test/helpers/userActions';

async function renderIntervalWorkout(options) {
  const app = await renderPlanTab(options);
  await pressButton(/Intervals/);
  return app;
}

async function renderMissedWorkout() {
  await renderPlanTab({ arrange: (app) => setLocalTime(app, '2027-03-22T07:00') });
  await pressButton('Previous week');
  await pressButton(/Intervals/);
}

describe('Workout Detail', () => {
  it('lists the steps, with the repeated block once', async () => {
    await renderIntervalWorkout();

    const stepTexts = screen.getAllByText(/^(Warm-up|6 × 400 m|Fast|Recover|Cool-down)$/);

    expect(stepTexts.map((text) => text.props.children)).toEqual([
      'Warm-up',
      '6 × 400 m',
      'Fast',
      'Recover',
      'Cool-down',
    ]);
  });

  it.each([
    'Distance: 6.0 km',
    'Time: 44 min',
    'kcal: 461',
    'Speed profile: 13 steps between 6.0 and 9.8 km/h',
  ])('shows "%s"', async (label) => {
    await renderIntervalWorkout();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('leads to Run Setup', async () => {
    await renderIntervalWorkout();

    await pressButton('Start workout');

    expect(screen.getByRole('heading', { name: 'Ready to run?' })).toBeOnTheScreen();
  });

  it('returns to Live Run from a workout in progress', async () => {
    const app = await renderIntervalWorkout();
    const workout = await findWorkout(app, 'interval');
    await app.act(() => startTreadmillRun(app, { workoutId: workout.id }));

    await pressButton('Back to your run');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('links a done workout to its run', async () => {
    await renderPlanTab({ arrange: (app) => recordEasyRun(app, 4000) });
    await pressButton(/Easy run/);

    await pressButton('View run');

    expect(screen.getByRole('heading', { name: '4.00 km' })).toBeOnTheScreen();
  });

  it('says so when a rebuild has removed the workout', async () => {
    const app = await renderIntervalWorkout();
    setLocalTime(app, '2027-03-21T07:00');

    await app.act(() => restartTwentyKmPlan(app));

    expect(screen.getByRole('heading', { name: 'Your plan has changed' })).toBeOnTheScreen();
  });
});

describe('a missed workout', () => {
  it('offers neither Start nor Move', async () => {
    await renderMissedWorkout();

    expect(screen.queryByRole('button', { name: /Start|Move/ })).toBeNull();
  });

  it('is done by a run that is added from it', async () => {
    await renderMissedWorkout();
    await pressButton('Add the run');
    await enterText('Duration, minutes', '44');
    await enterText('Distance', '6');

    await pressButton('Save run');

    expect(screen.getByText('Intervals done')).toBeOnTheScreen();
  });
});

describe('the Move sheet', () => {
  it('moves the workout to a rest day', async () => {
    await renderIntervalWorkout();
    await pressButton('Move');

    await pressButton('Wednesday, Rest day');

    expect(screen.getByText('Wednesday 17 March')).toBeOnTheScreen();
  });

  it('swaps two workouts on the Plan tab', async () => {
    await renderIntervalWorkout();
    await pressButton('Move');

    await pressButton('Today, Swap with Easy run');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Thursday, Easy run/ })).toBeOnTheScreen();
  });

  it('reports a failed save', async () => {
    const { platform } = await renderIntervalWorkout();
    await pressButton('Move');
    platform.database.setWriteFailure(true);

    await pressButton('Wednesday, Rest day');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });
});
