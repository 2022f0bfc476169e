import { screen } from '@testing-library/react-native';

import { setLocalTime } from '@test/helpers/planScenarios';
import { renderSettingsEditor } from '@test/helpers/settingsActions';
import { enterText, pressButton } from '@test/helpers/userActions';

/** The stored fitness gives a week of 24 km, and the entered one a first week of 16 km. */
async function renderRestartSheet() {
  const app = await renderSettingsEditor('Fitness', { fitness: { longestRunMin: 60 } });
  await enterText('Longest run without a break', '40');
  await pressButton('Save');
  return app;
}

describe('editing fitness', () => {
  it.each([
    { buttonName: 'Restart my plan', expectedDistanceM: 16000 },
    { buttonName: 'Keep my plan', expectedDistanceM: 24000 },
  ])(
    'plans $expectedDistanceM m after "$buttonName"',
    async ({ buttonName, expectedDistanceM }) => {
      const { services } = await renderRestartSheet();

      await pressButton(buttonName);

      const week = await services.plan.getCurrentWeek();
      expect(week.plannedDistanceM).toBe(expectedDistanceM);
    },
  );

  it('dates the answers, which the plan outgrows', async () => {
    await renderSettingsEditor('Fitness', {
      arrange: (app) => setLocalTime(app, '2027-04-01T07:00'),
    });

    expect(screen.getByText(/^Your answers from 15 March 2027/)).toBeOnTheScreen();
  });

  it('shows the saved values in Settings', async () => {
    await renderRestartSheet();

    await pressButton('Keep my plan');

    expect(screen.getByText('40 min · 3 a week')).toBeOnTheScreen();
  });

  it('saves nothing when the restart sheet is closed', async () => {
    const { services } = await renderRestartSheet();

    await pressButton('Close');

    expect(await services.profile.getFitness()).toMatchObject({ longestRunMin: 60 });
  });

  it('removes the 5K time when its inputs are cleared', async () => {
    const { services } = await renderSettingsEditor('Fitness', { fitness: { recent5kSec: 1500 } });
    await enterText('Recent 5K time, minutes', '');
    await enterText('Recent 5K time, seconds', '');

    await pressButton('Save');
    await pressButton('Keep my plan');

    expect(await services.profile.getFitness()).toMatchObject({ recent5kSec: null });
  });
});
