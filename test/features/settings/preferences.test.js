import { screen } from '@testing-library/react-native';

import { renderSettings, renderSettingsEditor } from '@test/helpers/settingsActions';
import { pressButton, pressControl } from '@test/helpers/userActions';

const SECONDS_PER_WEEK = 7 * 24 * 3600;

async function toggleDays(weekdays) {
  for (const weekday of weekdays) await pressControl('checkbox', weekday);
}

async function getWorkoutDays({ services }) {
  const { workouts } = await services.plan.getCurrentWeek();
  return workouts.map((workout) => workout.day);
}

function renderRunDaysSheet(runDays) {
  return renderSettingsEditor('Run days', {
    arrange: ({ services }) => services.profile.updatePreferences({ runDays }),
  });
}

describe('Settings', () => {
  it.each(['Sub-4:00 marathon', '70.0 kg · 175 cm', '30 min · 3 a week', 'Treadline 1.0.0'])(
    'shows "%s"',
    async (expectedText) => {
      await renderSettings();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('turns voice cues off', async () => {
    await renderSettings();

    await pressControl('switch', 'Voice cues');

    expect(screen.getByRole('switch', { name: 'Voice cues' })).not.toBeChecked();
  });

  it('leaves voice cues on when the save fails', async () => {
    const { platform } = await renderSettings();
    platform.database.setWriteFailure(true);

    await pressControl('switch', 'Voice cues');

    expect(screen.getByRole('switch', { name: 'Voice cues' })).toBeChecked();
  });
});

describe('run days', () => {
  it('lists the saved days in weekday order', async () => {
    await renderRunDaysSheet([2, 6]);
    await toggleDays(['Wednesday', 'Friday', 'Monday']);

    await pressButton('Save');

    expect(screen.getByText('Mon Fri Sun')).toBeOnTheScreen();
  });

  it.each([
    { dayCount: 1, storedDays: [0, 6] },
    { dayCount: 6, storedDays: [0, 1, 2, 3, 4] },
  ])('refuses a dayCount of $dayCount', async ({ storedDays }) => {
    await renderRunDaysSheet(storedDays);
    await toggleDays(['Sunday']);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose 2 to 5 days');
  });

  it('returns the choice to the plan', async () => {
    await renderRunDaysSheet([2, 6]);

    await pressButton('Let the plan choose');

    expect(screen.getByText('Chosen by the plan')).toBeOnTheScreen();
  });

  it("leaves this week's workouts on their days", async () => {
    const app = await renderRunDaysSheet(null);
    await toggleDays(['Wednesday', 'Saturday']);

    await pressButton('Save');

    expect(await getWorkoutDays(app)).toEqual([0, 3, 6]);
  });

  it('plans next week on the chosen days', async () => {
    const app = await renderRunDaysSheet(null);
    await toggleDays(['Wednesday', 'Saturday']);
    await pressButton('Save');

    await app.restart({ downtimeSec: SECONDS_PER_WEEK });

    expect(await getWorkoutDays(app)).toEqual([2, 5]);
  });
});
