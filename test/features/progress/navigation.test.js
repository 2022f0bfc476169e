import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '@test/helpers/userActions';

import { openProgress } from './progressActions';

const RUNS = [
  { startedAt: '2027-03-08T07:00', distanceM: 5000, durationSec: 1500 },
  { startedAt: '2027-03-10T07:00', distanceM: 8000, durationSec: 3000 },
];

describe('navigation from Progress', () => {
  it('opens the summary of a history row', async () => {
    await openProgress({ runs: RUNS });

    await pressButton(/^Treadmill run, Wednesday 10 March/);

    expect(screen.getByRole('heading', { name: '8.00 km' })).toBeOnTheScreen();
  });

  it('opens the summary of the run that holds a record', async () => {
    await openProgress({ runs: RUNS });
    await selectOption('Records');

    await pressButton(/^Fastest 5K/);

    expect(screen.getByRole('heading', { name: '5.00 km' })).toBeOnTheScreen();
  });

  it('opens Add Run from the plus button', async () => {
    await openProgress();

    await pressButton('Add a past run');

    expect(screen.getByRole('button', { name: 'Save run' })).toBeOnTheScreen();
  });

  it('opens Run Setup from the empty state', async () => {
    await openProgress();

    await pressButton('Start a run');

    expect(screen.getByRole('radio', { name: 'Treadmill' })).toBeChecked();
  });
});
