import { fireEvent, screen } from '@testing-library/react-native';

import { renderGoalStep } from '@test/helpers/onboardingActions';
import {
  enterText,
  flushUpdates,
  pickDate,
  pressButton,
  selectOption,
} from '@test/helpers/userActions';

async function renderGoalOfKind(kindLabel, bodyTexts) {
  const app = await renderGoalStep(bodyTexts);
  await selectOption(kindLabel);
  return app;
}

async function enterCustomTime({ hours, minutes }) {
  await selectOption('Custom');
  await enterText('Your time, hours', hours);
  await enterText('Your time, minutes', minutes);
}

describe('race goal', () => {
  it.each([
    ['pace', '5:41 /km'],
    ['rounded-up treadmill speed', '10.6 km/h'],
  ])('shows the %s of a preset', async (_, expectedText) => {
    await renderGoalOfKind('Run a race');

    await selectOption('Marathon');
    await selectOption('Sub-4:00');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('saves a typed time', async () => {
    const { services } = await renderGoalOfKind('Run a race');
    await enterCustomTime({ hours: '1', minutes: '50' });

    await pressButton('Build my plan');

    const goal = await services.goal.getGoal();
    expect(goal).toMatchObject({ raceDistanceM: 21097, targetTimeSec: 6600, targetDate: null });
  });

  it('checks a typed time again when the distance changes', async () => {
    await renderGoalOfKind('Run a race');
    await enterCustomTime({ hours: '1', minutes: '50' });

    await selectOption('Marathon');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a time from 2 to 8 hours');
  });

  it('ignores an invalid typed time once a preset is selected', async () => {
    const { services } = await renderGoalOfKind('Run a race');
    await enterCustomTime({ hours: '0', minutes: '5' });
    await selectOption('Sub-1:45');

    await pressButton('Build my plan');

    expect(await services.goal.getGoal()).toMatchObject({ targetTimeSec: 6300 });
  });

  it('saves the race date', async () => {
    const { services } = await renderGoalOfKind('Run a race');
    await pickDate('Race date', '2027-09-26T00:00');

    await pressButton('Build my plan');

    expect(await services.goal.getGoal()).toMatchObject({ targetDate: '2027-09-26' });
  });

  it('warns about a race date that leaves little training', async () => {
    await renderGoalOfKind('Run a race');
    await selectOption('Marathon');

    await pickDate('Race date', '2027-04-05T00:00');

    expect(screen.getByText(/^That's only 3 weeks away/)).toBeOnTheScreen();
  });

  it('saves no race date after it is cleared', async () => {
    const { services } = await renderGoalOfKind('Run a race');
    await pickDate('Race date', '2027-09-26T00:00');

    await pressButton('Clear the date');
    await pressButton('Build my plan');

    expect(await services.goal.getGoal()).toMatchObject({ targetDate: null });
  });
});

describe('weight goal', () => {
  it.each([
    ['weekly loss', '0.5 kg'],
    ['target weight', '64.0 kg'],
  ])('shows the %s for the default 12 weeks', async (_, expectedText) => {
    await renderGoalOfKind('Lose weight');

    await enterText('Weight to lose', '6');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('saves the loss and the target date', async () => {
    const { services } = await renderGoalOfKind('Lose weight');
    await enterText('Weight to lose', '4,5');
    await pickDate('Target date', '2027-06-30T00:00');

    await pressButton('Build my plan');

    const goal = await services.goal.getGoal();
    expect(goal).toMatchObject({ kind: 'weight', targetLossKg: 4.5, targetDate: '2027-06-30' });
  });

  it('checks the target date again when the loss changes', async () => {
    await renderGoalOfKind('Lose weight');

    await enterText('Weight to lose', '13');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That's more than 1 kg a week/);
  });

  it('names the largest allowed loss for one that ends below a BMI of 18.5', async () => {
    await renderGoalOfKind('Lose weight');
    await enterText('Weight to lose', '20');

    await pressButton('Build my plan');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter up to 13.3 kg$/);
  });
});

describe('saving', () => {
  it('asks for a goal when none is selected', async () => {
    await renderGoalStep();

    await pressButton('Build my plan');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a goal');
  });

  it('saves once on a double tap', async () => {
    const { platform } = await renderGoalOfKind('Run a race');
    const button = screen.getByRole('button', { name: 'Build my plan' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(platform.database.queryRows('SELECT kind FROM Goal')).toEqual([{ kind: 'race' }]);
    expect(screen.queryByText(/^Couldn't save/)).not.toBeOnTheScreen();
  });

  it('reports a failed save', async () => {
    const { platform } = await renderGoalOfKind('Run a race');
    platform.database.setWriteFailure(true);

    await pressButton('Build my plan');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });

  it('keeps the answers of every step for a retry after a failed save', async () => {
    const { platform, services } = await renderGoalOfKind('Run a race', { weight: ' 93,5 ' });
    await selectOption('Sub-2:15');
    platform.database.setWriteFailure(true);
    await pressButton('Build my plan');
    platform.database.setWriteFailure(false);

    await pressButton('Build my plan');

    expect(await services.profile.getProfile()).toMatchObject({ weightKg: 93.5, heightCm: 175 });
    expect(await services.profile.getFitness()).toMatchObject({ longestRunMin: 30 });
    expect(await services.goal.getGoal()).toMatchObject({ targetTimeSec: 8100 });
  });
});
