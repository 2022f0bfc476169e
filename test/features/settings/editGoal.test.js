import { screen } from '@testing-library/react-native';

import { addPastRun } from '@test/helpers/addPastRun';
import { dumpTables } from '@test/helpers/databaseInspection';
import { HALF_MARATHON_GOAL, MARATHON_GOAL, WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { renderSettingsEditor } from '@test/helpers/settingsActions';
import { enterText, pickDate, pressButton, selectOption } from '@test/helpers/userActions';

const MS_PER_DAY = 24 * 3600 * 1000;
const DATED_MARATHON_GOAL = { ...MARATHON_GOAL, targetDate: '2027-04-04' };

/** Opens the goal form elapsedDayCount days after onboarding on 15 March. */
function renderGoalEditor({ elapsedDayCount = 10, ...answers }) {
  return renderSettingsEditor('Goal', {
    ...answers,
    arrange: ({ platform }) => platform.clock.advance(elapsedDayCount * MS_PER_DAY),
  });
}

describe('editing the goal', () => {
  it('shows the new goal in Settings', async () => {
    await renderGoalEditor({ goal: WEIGHT_GOAL });
    await selectOption('Run a race');

    await pressButton('Save');

    expect(screen.getByText('Sub-2:00 half marathon')).toBeOnTheScreen();
  });

  it("does not use a weight goal's date as the race date", async () => {
    const { services } = await renderGoalEditor({ goal: WEIGHT_GOAL });
    await selectOption('Run a race');

    await pressButton('Save');

    expect(await services.goal.getGoal()).toMatchObject({ kind: 'race', targetDate: null });
  });

  it('says that the plan changes from next Monday', async () => {
    await renderGoalEditor({ goal: MARATHON_GOAL });
    await selectOption('Sub-3:30');

    await pressButton('Save');

    expect(
      screen.getByText('Goal saved. Your plan follows it from next Monday.'),
    ).toBeOnTheScreen();
  });

  it.each([{ goal: WEIGHT_GOAL }, { goal: { ...DATED_MARATHON_GOAL, targetTimeSec: 13530 } }])(
    'changes no table when a $goal.kind goal is saved untouched in miles',
    async ({ goal }) => {
      const { platform } = await renderGoalEditor({ goal, units: 'mi' });
      const expectedTables = dumpTables(platform);

      await pressButton('Save');

      expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
      expect(dumpTables(platform)).toEqual(expectedTables);
    },
  );
});

describe('editing a weight goal', () => {
  it('keeps the start date and the exact loss when only the date changes in miles', async () => {
    const { services } = await renderGoalEditor({ goal: WEIGHT_GOAL, units: 'mi' });
    await pickDate('Target date', '2027-08-01T00:00');

    await pressButton('Save');

    expect(await services.goal.getGoal()).toMatchObject({
      startDate: '2027-03-15',
      targetLossKg: 4,
      targetDate: '2027-08-01',
    });
  });

  it('counts a different loss from today', async () => {
    const { services } = await renderGoalEditor({ goal: WEIGHT_GOAL });
    await enterText('Weight to lose', '5');

    await pressButton('Save');

    const goal = await services.goal.getGoal();
    expect(goal).toMatchObject({ startDate: '2027-03-25', targetLossKg: 5 });
  });

  it('refuses a date that is too early for the remaining loss', async () => {
    await renderGoalEditor({ goal: WEIGHT_GOAL });

    await pickDate('Target date', '2027-04-15T00:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose 22 April or later$/);
  });

  it('does not subtract the stored loss again from a weight that has already fallen', async () => {
    const { services } = await renderSettingsEditor('Goal', {
      goal: { ...WEIGHT_GOAL, targetLossKg: 10 },
      async arrange(app) {
        await app.platform.clock.advance(42 * MS_PER_DAY);
        await app.services.profile.updateBody({ weightKg: 64 });
      },
    });
    await pickDate('Target date', '2027-08-01T00:00');

    await pressButton('Save');

    expect(await services.goal.getGoal()).toMatchObject({ targetDate: '2027-08-01' });
  });
});

describe('editing a race goal', () => {
  it('accepts a new target time when the stored race date is under 14 days away', async () => {
    const { services } = await renderGoalEditor({ goal: DATED_MARATHON_GOAL });
    await selectOption('Sub-4:30');

    await pressButton('Save');

    const goal = await services.goal.getGoal();
    expect(goal).toMatchObject({ targetTimeSec: 16200, targetDate: '2027-04-04' });
  });

  it('starts a new goal once race day has passed', async () => {
    await renderGoalEditor({ goal: DATED_MARATHON_GOAL, elapsedDayCount: 21 });

    expect(screen.getByRole('heading', { name: 'New goal' })).toBeOnTheScreen();
  });

  it('starts a new goal once the goal is achieved', async () => {
    await renderSettingsEditor('Goal', {
      goal: HALF_MARATHON_GOAL,
      arrange: (app) => addPastRun(app, { distanceM: 21100, durationSec: 7000 }),
    });

    expect(screen.getByRole('heading', { name: 'New goal' })).toBeOnTheScreen();
  });
});
