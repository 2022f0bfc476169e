import { screen } from '@testing-library/react-native';

import { addPastRun } from '@test/helpers/addPastRun';
import { setLocalTime } from '@test/helpers/planScenarios';
import { renderHome } from '@test/helpers/renderHome';
import { pressButton } from '@test/helpers/userActions';

describe('this week', () => {
  it('lists the distance and each workout', async () => {
    await renderHome({ arrange: addPastRun });

    expect(screen.getByRole('button', { name: /^This week:/ })).toHaveAccessibleName(
      'This week: 5.0 of 20.0 km. Monday: Easy run, 5.0 km, done. ' +
        'Thursday: Intervals, 6.0 km. Sunday: Long run, 9.0 km.',
    );
  });

  it('opens the Plan tab', async () => {
    await renderHome();

    await pressButton(/^This week:/);

    expect(screen.getByRole('tab', { name: 'Plan' })).toBeSelected();
  });

  it("returns to last week's distance on request after shrinking", async () => {
    await renderHome({ arrange: (app) => setLocalTime(app, '2027-03-22T07:00') });

    await pressButton("Keep last week's distance");

    expect(screen.getByRole('button', { name: /^This week: 0.0 of 20.0 km/ })).toBeOnTheScreen();
  });
});

describe('"No runs yet"', () => {
  it('shows before the first run', async () => {
    await renderHome();

    expect(screen.getByText('No runs yet')).toBeOnTheScreen();
  });

  it('is absent after a run of any date', async () => {
    await renderHome({ arrange: (app) => addPastRun(app, { startedAt: '2026-01-01T07:00' }) });

    expect(screen.queryByText('No runs yet')).not.toBeOnTheScreen();
  });
});

describe('a failed load', () => {
  it('recovers on Retry', async () => {
    const { platform } = await renderHome({
      arrange: (app) => app.platform.database.setFailurePattern(/TOTAL/),
    });
    platform.database.setFailurePattern(null);

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Week 1' })).toBeOnTheScreen();
  });
});
