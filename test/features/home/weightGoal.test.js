import { screen } from '@testing-library/react-native';

import { addPastRun } from '@test/helpers/addPastRun';
import { WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { setLocalTime } from '@test/helpers/planScenarios';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { enterText, pickDate, pressButton, selectOption } from '@test/helpers/userActions';

const RUN_OF_4641_KCAL = { distanceM: 60000, durationSec: 21600 };

describe('active weight goal', () => {
  it.each([
    ['km', '374 km to go'],
    ['mi', '233 mi to go'],
  ])('shows the distance left in %s', async (units, expected) => {
    await renderOnboardedApp({ goal: WEIGHT_GOAL, units });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("shows the date that this week's rate reaches beside the target date", async () => {
    await renderOnboardedApp({ goal: WEIGHT_GOAL });

    expect(screen.getByLabelText('Target date: 30 June')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^At this week's rate: \d+ September$/)).toBeOnTheScreen();
  });

  it.each([
    [1, 'Your plan gets you there in time.'],
    [4, 'Your plan burns about 2.4 kg by your date, not counting diet.'],
  ])('says what running contributes to %d kg', async (targetLossKg, expected) => {
    await renderOnboardedApp({ goal: { ...WEIGHT_GOAL, targetLossKg } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('becomes achieved when a run burns the remaining kcal', async () => {
    const app = await renderOnboardedApp({ goal: { ...WEIGHT_GOAL, targetLossKg: 0.5 } });

    await app.act(() => addPastRun(app, RUN_OF_4641_KCAL));

    expect(screen.getByText('Goal achieved')).toBeOnTheScreen();
  });
});

describe('weight goal whose date has passed', () => {
  function renderOverdueGoal() {
    return renderOnboardedApp({
      goal: { ...WEIGHT_GOAL, targetDate: '2027-04-30' },
      async arrange(app) {
        await addPastRun(app, RUN_OF_4641_KCAL);
        setLocalTime(app, '2027-05-01T07:00');
      },
    });
  }

  async function saveTargetDate(localDate) {
    await pressButton('Pick a new date');
    await pickDate('Target date', `${localDate}T00:00`);
    await pressButton('Save');
  }

  it('shows what was reached', async () => {
    await renderOverdueGoal();

    expect(screen.getByRole('heading', { name: '0.6 kg of 4 kg burned' })).toBeOnTheScreen();
  });

  it('accepts the first date that allows the remaining 3.4 kg', async () => {
    await renderOverdueGoal();

    await saveTargetDate('2027-05-25');

    expect(screen.getByLabelText('Target date: 25 May')).toBeOnTheScreen();
  });

  it('keeps the burned kcal with a new date', async () => {
    await renderOverdueGoal();

    await saveTargetDate('2027-08-01');

    expect(screen.getByText('4,641 of 30,800 kcal')).toBeOnTheScreen();
  });

  it.each([
    ['2027-05-14', /14 days/],
    ['2027-05-24', /1 kg a week/],
  ])('refuses %s with a message that matches %s', async (localDate, expected) => {
    await renderOverdueGoal();

    await saveTargetDate(localDate);

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });
});

describe('weight goal whose target weight has been logged', () => {
  function renderReachedGoal(localTime = '2027-06-01T07:00') {
    return renderOnboardedApp({
      goal: WEIGHT_GOAL,
      async arrange(app) {
        setLocalTime(app, localTime);
        await app.services.goal.logWeight({ localDate: '2027-06-01', weightKg: 66 });
      },
    });
  }

  it.each([
    ['before', '2027-06-01T07:00'],
    ['after', '2027-07-01T07:00'],
  ])('shows as achieved %s its date', async (_, localTime) => {
    await renderReachedGoal(localTime);

    expect(screen.getByText(/^You've reached your target weight/)).toBeOnTheScreen();
  });

  it('is replaced by a new goal with the same loss', async () => {
    await renderReachedGoal();
    await pressButton('Set a new goal');
    await selectOption('Lose weight');
    await enterText('Weight to lose', '4');

    await pressButton('Save');

    expect(screen.getByText('Target 62.0 kg')).toBeOnTheScreen();
  });
});
