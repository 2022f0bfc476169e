import { screen } from '@testing-library/react-native';

import { HALF_MARATHON_GOAL, WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { enterText, selectOption } from '@test/helpers/userActions';

import { openCalculator } from './openCalculator';

async function enterGoalTime(hours, minutes) {
  await enterText('Goal time, hours', hours);
  await enterText('Goal time, minutes', minutes);
}

async function enterCustomDistance(distance) {
  await selectOption('Custom');
  await enterText('Custom distance', distance);
}

describe('goal pace calculator', () => {
  it('prefills the race goal', async () => {
    await openCalculator('Goal pace');

    expect(screen.getByText('5:41 /km')).toBeOnTheScreen();
  });

  it('prefills a 30-minute 5K for a weight goal', async () => {
    await openCalculator('Goal pace', { goal: WEIGHT_GOAL });

    expect(screen.getByText('6:00 /km')).toBeOnTheScreen();
  });

  it('gives a treadmill speed that finishes within the goal time', async () => {
    await openCalculator('Goal pace');

    expect(
      screen.getByText("Set the treadmill to 10.6 km/h and you'll finish in 3:58:50."),
    ).toBeOnTheScreen();
  });

  it.each([
    ['5K', '0', '25', '5:00 /km'],
    ['10K', '', '55', '5:30 /km'],
    ['Half', '1', '45', '4:59 /km'],
    ['Full', '4', '30', '6:24 /km'],
  ])('for %s in "%s" h %s min requires %s', async (distanceName, hours, minutes, expectedPace) => {
    await openCalculator('Goal pace');

    await selectOption(distanceName);
    await enterGoalTime(hours, minutes);

    expect(screen.getByText(expectedPace)).toBeOnTheScreen();
  });

  it('reads a custom distance in the units of the profile', async () => {
    await openCalculator('Goal pace', { units: 'mi' });

    await enterCustomDistance('7,5');
    await enterGoalTime('1', '00');

    expect(screen.getByText('8:00 /mi')).toBeOnTheScreen();
  });

  it('lists the time at 40 km of a four-hour marathon', async () => {
    await openCalculator('Goal pace');

    expect(screen.getByText('3:47:31')).toBeOnTheScreen();
  });

  it('rejects a custom distance of 0', async () => {
    await openCalculator('Goal pace');

    await enterCustomDistance('0');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a distance from 0.1 to 100 km');
  });

  it('rejects a goal time that needs more than 25 km/h', async () => {
    await openCalculator('Goal pace');

    await selectOption('5K');
    await enterGoalTime('0', '11');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a time from 12:00 to 5:00:00 for this distance',
    );
  });

  it('clears a time error when another distance makes the time valid', async () => {
    await openCalculator('Goal pace');
    await enterGoalTime('0', '25');

    await selectOption('5K');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('rejects the goal time when a custom distance makes it too slow', async () => {
    await openCalculator('Goal pace');

    await enterCustomDistance('2');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a time from 4:48 to 2:00:00 for this distance',
    );
  });

  it('follows a change of goal', async () => {
    const app = await openCalculator('Goal pace');

    await app.act(() =>
      app.services.goal.changeGoal({ ...HALF_MARATHON_GOAL, targetTimeSec: 6300 }),
    );

    expect(screen.getByText('4:59 /km')).toBeOnTheScreen();
  });
});
