import { screen } from '@testing-library/react-native';

import { WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';
import { enterText, pressButton, selectOption } from '@test/helpers/userActions';

import { getChart, openProgress, tapChart } from './progressActions';

const IMPROVING_RUNS = [
  { startedAt: '2027-03-01T07:00', durationSec: 1500 },
  { startedAt: '2027-03-10T07:00', durationSec: 1320 },
];

describe('prediction chart', () => {
  it('summarises the predictions for the goal race with the goal time', async () => {
    await openProgress({ runs: IMPROVING_RUNS });

    expect(getChart('Predicted marathon')).toHaveAccessibleName(
      'Predicted marathon chart: from 3:59:47 on 1 March to 3:31:00 on 15 March. Goal 4:00.',
    );
  });

  it('shows the change since the first prediction', async () => {
    await openProgress({ runs: IMPROVING_RUNS });

    expect(screen.getByText('28:47 faster')).toBeOnTheScreen();
  });

  it('shows the value of a tapped point', async () => {
    await openProgress({ runs: IMPROVING_RUNS });

    tapChart('Predicted marathon', 0);

    expect(screen.getByText('1 Mar · 3:59:47')).toBeOnTheScreen();
  });

  it('restores the legend at a second tap on the same point', async () => {
    await openProgress({ runs: IMPROVING_RUNS });
    tapChart('Predicted marathon', 0);

    tapChart('Predicted marathon', 0);

    expect(screen.getByText('Goal 4:00')).toBeOnTheScreen();
  });

  it('charts the half marathon without a goal line for a weight goal', async () => {
    await openProgress({ goal: WEIGHT_GOAL, fitness: { recent5kSec: 1500 } });

    await selectOption('Prediction');

    expect(getChart('Predicted half marathon')).toHaveAccessibleName(
      'Predicted half marathon chart: 1:55:00 on 15 March.',
    );
  });

  it('prompts for a qualifying run when there is no prediction', async () => {
    await openProgress({ runs: [{ distanceM: 4000 }] });

    expect(screen.getByText('Run 5 km or more to get a prediction')).toBeOnTheScreen();
  });

  it('dates the last prediction when its run is older than 42 days', async () => {
    await openProgress({ runs: [{ startedAt: '2027-01-04T07:00' }] });

    expect(screen.getByText(/^Last predicted on 15 February\./)).toBeOnTheScreen();
  });
});

describe('weight chart', () => {
  async function openWithEarlierWeighIn(launchOptions) {
    const app = await openProgress({ goal: WEIGHT_GOAL, ...launchOptions });
    await app.act(() => app.services.goal.logWeight({ localDate: '2027-03-01', weightKg: 71.5 }));
  }

  it.each([
    ['km', 'from 71.5 kg on 1 March to 70.0 kg on 15 March. Target 66.0 kg.'],
    ['mi', 'from 157.6 lb on 1 March to 154.3 lb on 15 March. Target 145.5 lb.'],
  ])('in %s summarises the trend with the target', async (units, expectedSummary) => {
    await openWithEarlierWeighIn({ units });

    expect(getChart('Weight')).toHaveAccessibleName(`Weight chart: ${expectedSummary}`);
  });

  it('shows the change since the first weigh-in', async () => {
    await openWithEarlierWeighIn();

    expect(screen.getByText('1.5 kg down')).toBeOnTheScreen();
  });

  it('prompts for more weigh-ins while there is only one', async () => {
    await openProgress();

    await selectOption('Weight');

    expect(screen.getByText('Log your weight each week to see the trend.')).toBeOnTheScreen();
  });

  it('shows a weight saved through the Log button', async () => {
    await openProgress({ goal: WEIGHT_GOAL });

    await pressButton('Log weight');
    await enterText('Weight', '69,2');
    await pressButton('Save');

    expect(getChart('Weight')).toHaveAccessibleName(/^Weight chart: 69.2 kg on 15 March/);
  });
});
