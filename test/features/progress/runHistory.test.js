import { fireEvent, screen } from '@testing-library/react-native';

import { addLocalDays } from '@/domain/calendar';
import { addPastRun } from '@test/helpers/addPastRun';
import { flushUpdates, pressButton } from '@test/helpers/userActions';

import { openProgress } from './progressActions';

const EARLIER_RUN = { startedAt: '2027-03-06T07:00', distanceM: 4997, durationSec: 1500 };
const LATER_RUN = { startedAt: '2027-03-10T07:00', distanceM: 10000, durationSec: 3720 };
const EARLIER_ROW_NAME = 'Treadmill run, Saturday 6 March, 4.99 km, 25:00, 5:00 /km';
const LATER_ROW_NAME = 'Treadmill run, Wednesday 10 March, 10.00 km, 1:02:00, 6:12 /km';

function buildDailyRuns(runCount) {
  return Array.from({ length: runCount }, (_, runIndex) => ({
    startedAt: `${addLocalDays('2027-01-31', -runIndex)}T07:00`,
  }));
}

async function scrollToEnd() {
  // The event bubbles from the title to the list that contains it.
  fireEvent(screen.getByRole('heading', { name: 'Progress' }), 'endReached');
  await flushUpdates();
}

async function getPageSizes(getRunPageSpy) {
  const pages = await Promise.all(getRunPageSpy.mock.results.map((result) => result.value));
  return pages.map((page) => page.runs.length);
}

describe('run history', () => {
  it('shows the empty state without a run', async () => {
    await openProgress();

    expect(screen.getByRole('heading', { name: 'Your runs will appear here' })).toBeOnTheScreen();
  });

  it('shows the lifetime totals', async () => {
    await openProgress({ runs: [{ startedAt: '2026-02-20T07:00' }, LATER_RUN] });

    expect(screen.getByText('2 runs · 15.0 km')).toBeOnTheScreen();
  });

  it('lists the runs newest first', async () => {
    await openProgress({ runs: [EARLIER_RUN, LATER_RUN] });

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /^Treadmill run/ });

    expect(firstRow).toHaveAccessibleName(LATER_ROW_NAME);
    expect(secondRow).toHaveAccessibleName(EARLIER_ROW_NAME);
  });

  it('names a run after its matched workout', async () => {
    await openProgress({ runs: [{ startedAt: '2027-03-15T06:00' }] });

    expect(screen.getByRole('button', { name: /^Easy run, Monday 15 March/ })).toBeOnTheScreen();
  });

  it('counts runs beyond the loaded page in the total of a month', async () => {
    await openProgress({ runs: buildDailyRuns(32) });

    expect(screen.getByText('31 runs · 155.0 km')).toBeOnTheScreen();
  });

  it('shows a run that is added while the tab is mounted', async () => {
    const app = await openProgress();

    await app.act(() => addPastRun(app, LATER_RUN));

    expect(screen.getByRole('button', { name: LATER_ROW_NAME })).toBeOnTheScreen();
  });

  it('returns to the empty state when the only run is deleted', async () => {
    const app = await openProgress({ runs: [LATER_RUN] });

    await app.act(() => app.services.history.deleteRun(1));

    expect(screen.getByText('Your runs will appear here')).toBeOnTheScreen();
  });

  it('renders two runs before the first layout', async () => {
    await openProgress({ runs: buildDailyRuns(6) });

    expect(screen.getAllByRole('button', { name: /^Treadmill run/ })).toHaveLength(2);
  });

  it('loads the remaining runs once when the end of the list is reached', async () => {
    const app = await openProgress({ runs: buildDailyRuns(35) });
    const getRunPageSpy = jest.spyOn(app.services.history, 'getRunPage');

    await scrollToEnd();
    await scrollToEnd();

    expect(await getPageSizes(getRunPageSpy)).toEqual([5]);
  });

  it('reloads three loaded pages with one read after a change', async () => {
    const app = await openProgress({ runs: buildDailyRuns(95) });
    await scrollToEnd();
    await scrollToEnd();
    const getRunPageSpy = jest.spyOn(app.services.history, 'getRunPage');

    await app.act(() => app.services.history.deleteRun(1));

    expect(await getPageSizes(getRunPageSpy)).toEqual([90]);
  });

  it('shows the runs when Retry follows a failed read', async () => {
    const app = await openProgress({ runs: [LATER_RUN] });
    app.platform.database.setFailurePattern(/firstRunDate/);
    await app.act(() => addPastRun(app, EARLIER_RUN));
    app.platform.database.setFailurePattern(null);

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: LATER_ROW_NAME })).toBeOnTheScreen();
  });
});
