import { screen, within } from '@testing-library/react-native';

import { pressButton, selectOption } from '@test/helpers/userActions';

import { getChart, openProgress, tapChart } from './progressActions';

const THURSDAY_EVENING = '2027-03-18T20:00';
const RUNS = [
  { startedAt: '2026-11-20T07:00', distanceM: 7000 },
  { startedAt: '2027-03-10T07:00', distanceM: 3000 },
  { startedAt: '2027-03-15T07:00', distanceM: 4000 },
  { startedAt: '2027-03-17T07:00', distanceM: 6500 },
];

function openChart() {
  return openProgress({ now: THURSDAY_EVENING, runs: RUNS });
}

describe('distance chart', () => {
  it.each([
    ['Week', '15 – 21 March. Mon 15: 4.0 km, Wed 17: 6.5 km'],
    ['Month', 'March 2027. Wed 10: 3.0 km, Mon 15: 4.0 km, Wed 17: 6.5 km'],
    ['Year', '2027. March: 13.5 km'],
  ])('summarises the bars of the current %s', async (periodName, expectedSummary) => {
    await openChart();

    await selectOption(periodName);

    expect(getChart('Distance')).toHaveAccessibleName(`Distance chart, ${expectedSummary}`);
  });

  it('shows the total of the period', async () => {
    await openChart();

    expect(screen.getByText('10.5 km')).toBeOnTheScreen();
  });

  it('shows the value of the latest bar before any tap', async () => {
    await openChart();

    expect(screen.getByText('Wed 17 · 6.5 km')).toBeOnTheScreen();
  });

  it('shows the value of the bar nearest to a tap', async () => {
    await openChart();

    tapChart('Distance', 50);

    expect(screen.getByText('Mon 15 · 4.0 km')).toBeOnTheScreen();
  });

  it('labels the value axis', async () => {
    await openChart();

    const tickLabels = within(getChart('Distance')).getAllByText(/^\d/);
    expect(tickLabels.map((label) => label.props.children)).toEqual(['0', '5', '10']);
  });

  it('opens the previous week', async () => {
    await openChart();

    await pressButton('Previous week');

    expect(getChart('Distance')).toHaveAccessibleName(
      'Distance chart, 8 – 14 March. Wed 10: 3.0 km',
    );
  });

  it('returns to the next week', async () => {
    await openChart();
    await pressButton('Previous week');

    await pressButton('Next week');

    expect(screen.getByRole('heading', { name: '15 – 21 March' })).toBeOnTheScreen();
  });

  it('keeps the selected date when the period kind changes', async () => {
    await openChart();
    await selectOption('Year');
    await pressButton('Previous year');

    await selectOption('Month');

    expect(getChart('Distance')).toHaveAccessibleName('Distance chart, December 2026. No runs');
  });

  it('offers no period after the current one', async () => {
    await openChart();

    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  it('offers no period before the first run', async () => {
    await openChart();
    await selectOption('Year');

    await pressButton('Previous year');

    expect(screen.getByRole('button', { name: 'Previous year' })).toBeDisabled();
  });

  it('advances to the new week at midnight on Sunday', async () => {
    const app = await openProgress({ now: '2027-03-21T23:59', runs: RUNS });

    await app.advanceClock(120);

    expect(screen.getByRole('heading', { name: '22 – 28 March' })).toBeOnTheScreen();
  });

  it('shows miles after the units change', async () => {
    const app = await openChart();

    await app.act(() => app.services.profile.updatePreferences({ units: 'mi' }));

    expect(getChart('Distance')).toHaveAccessibleName(/Mon 15: 2.5 mi, Wed 17: 4.0 mi$/);
  });
});
