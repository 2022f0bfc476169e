import { screen } from '@testing-library/react-native';

import { addPastRun } from '@test/helpers/addPastRun';
import { findWorkout, setLocalTime } from '@test/helpers/planScenarios';
import { startTreadmillRun } from '@test/helpers/recordRun';
import { renderHome } from '@test/helpers/renderHome';
import { pressButton } from '@test/helpers/userActions';

function renderHomeAt(localTime) {
  return renderHome({ arrange: (app) => setLocalTime(app, localTime) });
}

describe("today's workout", () => {
  it.each([
    ['km', '5.0 km · 38 min · 8.0 km/h · 1%'],
    ['mi', '3.1 mi · 37 min · 5.0 mph · 1%'],
  ])('shows its figures in %s', async (units, expected) => {
    await renderHome({ units });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('opens Run Setup with guidance from Start', async () => {
    await renderHomeAt('2027-03-18T07:00');

    await pressButton('Start');

    expect(screen.getByRole('switch', { name: 'Guided workout' })).toBeChecked();
  });

  it('opens Workout Detail from its summary', async () => {
    await renderHomeAt('2027-03-18T07:00');

    await pressButton(/Today's workout/);

    expect(screen.getByText('Warm-up')).toBeOnTheScreen();
  });

  it('offers a return to the run while it is in progress', async () => {
    const app = await renderHome();
    const { id: workoutId } = await findWorkout(app, 'easy');

    await app.act(() => startTreadmillRun(app, { workoutId }));

    expect(screen.getByRole('button', { name: 'Back to your run' })).toBeOnTheScreen();
  });

  it('stays after midnight while its run is in progress', async () => {
    const app = await renderHomeAt('2027-03-15T23:59');
    const { id: workoutId } = await findWorkout(app, 'easy');
    await app.act(() => startTreadmillRun(app, { workoutId }));

    await app.advanceClock(90);

    expect(screen.getByRole('button', { name: 'Back to your run' })).toBeOnTheScreen();
  });

  it('says why a run under 70% left it open', async () => {
    await renderHome({ arrange: (app) => addPastRun(app, { distanceM: 2000 }) });

    expect(screen.getByText(/^Your 2.00 km counts for the week/)).toBeOnTheScreen();
  });

  it('says that its figures are those of one of two runs', async () => {
    const app = await renderHome({ arrange: addPastRun });

    await app.act(() => addPastRun(app, { distanceM: 2000 }));

    expect(screen.getByText('Done today · 1 of 2 runs')).toBeOnTheScreen();
  });

  it('links to the run once it is done', async () => {
    await renderHome({ arrange: addPastRun });

    await pressButton(/Done today/);

    expect(screen.getByRole('heading', { name: '5.00 km' })).toBeOnTheScreen();
  });
});

describe('rest day', () => {
  it('replaces the workout at midnight', async () => {
    const app = await renderHomeAt('2027-03-15T23:59');

    await app.advanceClock(60);

    expect(screen.getByRole('heading', { name: 'Rest day' })).toBeOnTheScreen();
  });

  it.each([
    ['2027-03-16T07:00', 'On Thursday · 6.0 km'],
    ['2027-03-17T07:00', 'Tomorrow · 6.0 km'],
  ])('at %s describes the next workout as "%s"', async (localTime, expected) => {
    await renderHomeAt(localTime);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("opens the next workout's steps", async () => {
    await renderHomeAt('2027-03-16T07:00');

    await pressButton(/On Thursday/);

    expect(screen.getByText('Warm-up')).toBeOnTheScreen();
  });

  it('opens Run Setup for a free run', async () => {
    await renderHomeAt('2027-03-16T07:00');

    await pressButton('Start a free run');

    expect(screen.getByRole('heading', { name: 'Ready to run?' })).toBeOnTheScreen();
  });
});
