import { screen, waitFor } from '@testing-library/react-native';

import { addPastRun } from '@test/helpers/addPastRun';
import { dumpTables } from '@test/helpers/databaseInspection';
import { WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { startTreadmillRun } from '@test/helpers/recordRun';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { openTab, pressButton, selectOption } from '@test/helpers/userActions';

const METRIC_UNIT_PATTERN = /\b(km|kg|cm|kilometres?|metres?)\b|\d\sm\b/i;

/** The week plans 20 km with 6 × 400 m on Thursday, and today's 5 km have been run in 30:00. */
function renderAppWithRun(answers) {
  return renderOnboardedApp({
    fitness: { longestRunMin: 50 },
    arrange: (app) => addPastRun(app, { distanceM: 5000, durationSec: 1800 }),
    ...answers,
  });
}

async function switchToMiles() {
  await openTab('Settings');
  await selectOption('Miles · lb');
}

/** Opens the tab before the switch too, so that it has already rendered in kilometres. */
async function reopenTabInMiles(tabName) {
  await openTab(tabName);
  await switchToMiles();
  await openTab(tabName);
}

async function openIntervalsInMiles() {
  await reopenTabInMiles('Plan');
  await pressButton(/Intervals/);
}

/** Returns the visible texts and accessibility labels that contain a metric unit. */
function findMetricTexts() {
  return [
    ...screen.queryAllByText(METRIC_UNIT_PATTERN).map(({ props }) => String(props.children)),
    ...screen
      .queryAllByLabelText(METRIC_UNIT_PATTERN)
      .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel),
  ];
}

describe('switching to miles', () => {
  it.each([
    { tabName: 'Home', expectedText: /12\.4\smi/ },
    { tabName: 'Plan', expectedText: /of 12\.4\smi/ },
    { tabName: 'Progress', expectedText: '3.10 mi' },
  ])('shows $tabName in miles', async ({ tabName, expectedText }) => {
    await renderAppWithRun();

    await reopenTabInMiles(tabName);

    expect(screen.queryAllByText(expectedText)).not.toEqual([]);
    expect(findMetricTexts()).toEqual([]);
  });

  it('shows the weight goal on Home in pounds and miles', async () => {
    await renderAppWithRun({ goal: WEIGHT_GOAL });

    await reopenTabInMiles('Home');

    expect(screen.getByRole('heading', { name: 'Distance to lose 8.8 lb' })).toBeOnTheScreen();
    expect(findMetricTexts()).toEqual([]);
  });

  it('shows Tools in miles', async () => {
    await renderAppWithRun();

    await reopenTabInMiles('Tools');
    await selectOption('Goal pace');

    expect(screen.getByText('9:09 /mi')).toBeOnTheScreen();
    expect(findMetricTexts()).toEqual([]);
  });

  it('shows the body data in Settings in pounds, feet and inches', async () => {
    await renderAppWithRun();

    await switchToMiles();

    expect(screen.getByText('154.3 lb · 5 ft 9 in')).toBeOnTheScreen();
  });

  it('shows the charts in miles and pounds', async () => {
    await renderAppWithRun({ goal: WEIGHT_GOAL });

    await reopenTabInMiles('Progress');

    expect(screen.getByRole('img', { name: /^Distance chart.* 3\.1 mi/ })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Weight chart.* 154\.3 lb/ })).toBeOnTheScreen();
  });

  it('shows Workout Detail in miles', async () => {
    await renderAppWithRun();

    await openIntervalsInMiles();

    expect(screen.getByLabelText('Distance: 3.7 mi')).toBeOnTheScreen();
    expect(findMetricTexts()).toEqual([]);
  });

  it('shows Run Setup in miles', async () => {
    await renderAppWithRun();

    await openIntervalsInMiles();
    await pressButton('Start workout');

    expect(screen.getByLabelText('Speed: 5.0 mph')).toBeOnTheScreen();
    expect(findMetricTexts()).toEqual([]);
  });

  it('shows a run that was started in kilometres in miles on Live Run', async () => {
    const app = await renderAppWithRun();
    await app.act(() => startTreadmillRun(app, { speedKmh: 10 }));
    await app.advanceClock(60);

    await switchToMiles();
    await pressButton('Run in progress');

    expect(screen.getByLabelText('Distance: 0.10 mi')).toBeOnTheScreen();
    expect(findMetricTexts()).toEqual([]);
  });

  it('shows Run Summary in miles', async () => {
    await renderAppWithRun();

    await reopenTabInMiles('Progress');
    await pressButton(/Monday 15 March, 3\.10 mi, 30:00/);

    expect(screen.getByRole('heading', { name: '3.10 mi' })).toBeOnTheScreen();
    expect(findMetricTexts()).toEqual([]);
  });

  it('updates the widget to miles', async () => {
    const { platform } = await renderAppWithRun();

    await switchToMiles();

    await waitFor(() =>
      expect(platform.widget.getData()).toMatchObject({
        distance: { text: '3.1 mi' },
        plannedDistance: { text: '12.4 mi' },
      }),
    );
  });

  it('changes no stored value except the units', async () => {
    const { platform } = await renderAppWithRun();
    const expectedTables = dumpTables(platform);
    expectedTables.Profile[0].units = 'mi';

    await switchToMiles();

    expect(dumpTables(platform)).toEqual(expectedTables);
  });
});
