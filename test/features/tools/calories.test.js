import { screen } from '@testing-library/react-native';

import { addPastRun } from '@test/helpers/addPastRun';
import { enterText } from '@test/helpers/userActions';

import { openCalculator } from './openCalculator';

function logWeight(app, weightKg) {
  return app.act(() => app.services.goal.logWeight({ localDate: '2027-03-15', weightKg }));
}

describe('calorie calculator', () => {
  it('prefills 30 minutes at easy speed and 1% for the weight of the profile', async () => {
    await openCalculator('Calories');

    expect(screen.getByText('329 kcal')).toBeOnTheScreen();
  });

  it('is within 0.5% of the published 103.5 kcal for 2.5 mph, 3%, 30 min and 50 kg', async () => {
    await openCalculator('Calories', { units: 'mi', body: { weightKg: 50 } });

    await enterText('Speed', '2.5');
    await enterText('Incline', '3');

    expect(screen.getByText('104 kcal')).toBeOnTheScreen();
  });

  it('shows the part above resting energy', async () => {
    await openCalculator('Calories');

    await enterText('Incline', '5');

    expect(screen.getByText(/^That's 350 kcal more than you'd burn at rest/)).toBeOnTheScreen();
  });

  it.each([
    ['Incline', '-2', '292 kcal'],
    ['Time', '60', '659 kcal'],
    ['Weight', '93,5', '440 kcal'],
  ])('recalculates when %s becomes "%s"', async (label, text, expectedTotal) => {
    await openCalculator('Calories');

    await enterText(label, text);

    expect(screen.getByText(expectedTotal)).toBeOnTheScreen();
  });

  it.each([
    ['Speed', '26', 'Enter a speed from 1 to 25 km/h'],
    ['Incline', '16', 'Enter an incline from -3 to 15%'],
    ['Time', '0', 'Enter a time from 1 to 600 min'],
    ['Weight', '', 'Enter a weight from 30 to 300 kg'],
  ])('rejects the %s "%s"', async (label, text, expectedMessage) => {
    await openCalculator('Calories');

    await enterText(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows no total while an input is invalid', async () => {
    await openCalculator('Calories');

    await enterText('Time', '1,200');

    expect(screen.queryByText(/kcal/)).not.toBeOnTheScreen();
  });

  it('follows a weigh-in', async () => {
    const app = await openCalculator('Calories');

    await logWeight(app, 68.4);

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('68.4');
  });

  it('keeps the typed speed after a weigh-in', async () => {
    const app = await openCalculator('Calories');
    await enterText('Speed', '11');

    await logWeight(app, 68.4);

    expect(screen.getByLabelText('Speed')).toHaveDisplayValue('11');
  });

  it('keeps the typed weight after an unrelated change', async () => {
    const app = await openCalculator('Calories');
    await enterText('Weight', '85');

    await app.act(() => addPastRun(app));

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('85');
  });

  it('shows the weight in pounds after the units change', async () => {
    const app = await openCalculator('Calories');

    await app.act(() => app.services.profile.updatePreferences({ units: 'mi' }));

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('154.3');
  });
});
