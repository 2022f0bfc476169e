import { screen } from '@testing-library/react-native';

import { WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { enterText, selectOption } from '@test/helpers/userActions';

import { openCalculator } from './openCalculator';

const CALCULATOR_NAME = 'Speed ↔ pace';

function getPaceText() {
  const inputs = [screen.getByLabelText('Pace, minutes'), screen.getByLabelText('Pace, seconds')];
  return inputs.map((input) => input.props.value).join(':');
}

async function enterPace(minutes, seconds) {
  await enterText('Pace, minutes', minutes);
  await enterText('Pace, seconds', seconds);
}

describe('speed and pace calculator', () => {
  it('prefills the treadmill speed of the race goal', async () => {
    await openCalculator(CALCULATOR_NAME);

    expect(screen.getByLabelText('Speed')).toHaveDisplayValue('10.6');
  });

  it('prefills the easy speed for a weight goal', async () => {
    await openCalculator(CALCULATOR_NAME, { goal: WEIGHT_GOAL });

    expect(screen.getByLabelText('Speed')).toHaveDisplayValue('8.0');
  });

  it.each([
    ['km', '10.5', '5:43'],
    ['km', ' 10,5 ', '5:43'],
    ['mi', '6', '10:00'],
  ])('in %s converts the speed "%s" to the pace %s', async (units, speed, expectedPace) => {
    await openCalculator(CALCULATOR_NAME, { units });

    await enterText('Speed', speed);

    expect(getPaceText()).toBe(expectedPace);
  });

  it('converts a pace to a speed', async () => {
    await openCalculator(CALCULATOR_NAME);

    await enterPace('5', '00');

    expect(screen.getByLabelText('Speed')).toHaveDisplayValue('12.0');
  });

  it('shows the speed and pace in the other units', async () => {
    await openCalculator(CALCULATOR_NAME);

    await enterText('Speed', '10.5');

    expect(screen.getByText("That's 6.5 mph, or 9:12 a mile.")).toBeOnTheScreen();
  });

  it.each([
    ['5K', '28:34'],
    ['10K', '57:09'],
    ['half marathon', '2:00:33'],
    ['marathon', '4:01:07'],
  ])('at 10.5 km/h finishes a %s in %s', async (_, expectedTime) => {
    await openCalculator(CALCULATOR_NAME);

    await enterText('Speed', '10.5');

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  });

  it('derives finish times from a typed pace and not from its rounded speed', async () => {
    await openCalculator(CALCULATOR_NAME);

    await enterPace('5', '30');

    expect(screen.getByText('55:00')).toBeOnTheScreen();
  });

  it.each([
    ['10.5', '1:07 over goal'],
    ['11', '9:51 under goal'],
  ])('at %s km/h shows the gap "%s"', async (speed, expectedGap) => {
    await openCalculator(CALCULATOR_NAME);

    await enterText('Speed', speed);

    expect(screen.getByText(expectedGap)).toBeOnTheScreen();
  });

  it.each([
    ['km', '0', 'Enter a speed from 1 to 25 km/h'],
    ['mi', '16', 'Enter a speed from 0.7 to 15.5 mph'],
    ['km', 'fast', 'Use digits only, like 12 or 12.5'],
  ])('in %s rejects the speed "%s"', async (units, speed, expectedMessage) => {
    await openCalculator(CALCULATOR_NAME, { units });

    await enterText('Speed', speed);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it.each([
    ['0', '00', 'Enter a pace from 2:24 to 60:00 /km'],
    ['5', '75', 'Seconds go up to 59'],
  ])('rejects the pace %s:%s', async (minutes, seconds, expectedMessage) => {
    await openCalculator(CALCULATOR_NAME);

    await enterPace(minutes, seconds);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows no finish time while the speed is invalid', async () => {
    await openCalculator(CALCULATOR_NAME);

    await enterText('Speed', '');

    expect(screen.getAllByText('–')).toHaveLength(4);
  });

  it('clears a pace error when a valid speed is typed', async () => {
    await openCalculator(CALCULATOR_NAME);
    await enterPace('5', '75');

    await enterText('Speed', '12');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('keeps the typed speed while another calculator is open', async () => {
    await openCalculator(CALCULATOR_NAME);
    await enterText('Speed', '13.2');

    await selectOption('Calories');
    await selectOption(CALCULATOR_NAME);

    expect(screen.getByLabelText('Speed')).toHaveDisplayValue('13.2');
  });

  it('replaces a typed speed with the new prefill when the units change', async () => {
    const app = await openCalculator(CALCULATOR_NAME);
    await enterText('Speed', '12');

    await app.act(() => app.services.profile.updatePreferences({ units: 'mi' }));

    expect(screen.getByLabelText('Speed')).toHaveDisplayValue('6.6');
  });
});
