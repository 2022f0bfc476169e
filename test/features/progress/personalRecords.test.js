import { screen } from '@testing-library/react-native';

import { selectOption } from '@test/helpers/userActions';

import { openProgress } from './progressActions';

const FAST_RUN_ID = 1;
const RUNS = [
  { startedAt: '2026-12-05T07:00', distanceM: 5000, durationSec: 1500 },
  { startedAt: '2027-03-10T07:00', distanceM: 12000, durationSec: 4320 },
];

describe('personal records', () => {
  it.each([
    ['km', 'Fastest 5K, 25:00, 5 Dec 2026'],
    ['km', 'Longest run, 12.00 km, 10 Mar'],
    ['mi', 'Fastest mile, 8:03, 5 Dec 2026'],
  ])('in %s lists "%s"', async (units, expectedName) => {
    await openProgress({ units, runs: RUNS });

    await selectOption('Records');

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('prompts for a run while there is no record', async () => {
    await openProgress();

    await selectOption('Records');

    expect(screen.getByText('Finish a run to set your first.')).toBeOnTheScreen();
  });

  it('shows the next best effort when the record run is deleted', async () => {
    const app = await openProgress({ runs: RUNS });
    await selectOption('Records');

    await app.act(() => app.services.history.deleteRun(FAST_RUN_ID));

    expect(screen.getByRole('button', { name: 'Fastest 5K, 30:00, 10 Mar' })).toBeOnTheScreen();
  });
});
