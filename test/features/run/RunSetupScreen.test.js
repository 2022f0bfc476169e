import { fireEvent, screen } from '@testing-library/react-native';

import { holdButton } from '@test/helpers/holdButton';
import { HALF_MARATHON_GOAL } from '@test/helpers/onboardingAnswers';
import { setLocalTime, TWENTY_KM_FITNESS } from '@test/helpers/planScenarios';
import { recordOutdoorRun } from '@test/helpers/recordRun';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { openFreeRunSetup, typeSetting } from '@test/helpers/runActions';
import {
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '@test/helpers/userActions';

/** Today's workout is an easy 5 km at 8 km/h and 1%. */
async function openWorkoutSetup({ units } = {}) {
  const app = await renderOnboardedApp({ units, fitness: TWENTY_KM_FITNESS });
  await pressButton('Start');
  return app;
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('the speed and incline of Run Setup', () => {
  it('are prefilled from the workout', async () => {
    await openWorkoutSetup();

    expect(getButton('Speed: 8.0 km/h')).toBeOnTheScreen();
    expect(getButton('Incline: 1.0 %')).toBeOnTheScreen();
  });

  it('step by 0.1 mph in miles', async () => {
    await openWorkoutSetup({ units: 'mi' });

    await pressButton('Increase speed');

    expect(getButton('Speed: 5.1 mph')).toBeOnTheScreen();
  });

  it('repeat from a long press until its release', async () => {
    const app = await openWorkoutSetup();

    await holdButton('Increase speed', { durationMs: 600, driftPx: 15 });
    await app.act(() => jest.advanceTimersByTime(1000));

    expect(getButton('Speed: 8.3 km/h')).toBeOnTheScreen();
  });

  it('stop at their limit', async () => {
    await openWorkoutSetup();
    await typeSetting('Incline', '-2.8');

    await pressButton('Decrease incline');

    expect(getButton('Incline: -3.0 %')).toBeOnTheScreen();
  });

  it('accept a decimal comma', async () => {
    await openWorkoutSetup();

    await typeSetting('Speed', ' 10,5 ');

    expect(getButton('Speed: 10.5 km/h')).toBeOnTheScreen();
  });

  it("name the limits in the user's units for a speed outside them", async () => {
    await openWorkoutSetup({ units: 'mi' });

    await typeSetting('Speed', '16');

    expect(screen.getByText('Enter a speed from 0.7 to 15.5 mph')).toBeOnTheScreen();
  });

  it('follow a preset in a free run', async () => {
    await renderOnboardedApp();
    await openFreeRunSetup();

    await selectOption('Walk 5.5');

    expect(getButton('Speed: 5.5 km/h')).toBeOnTheScreen();
  });

  it("update the estimate for the workout's distance", async () => {
    await openWorkoutSetup();

    await typeSetting('Speed', '10');

    expect(screen.getByLabelText('Time: 30 min')).toBeOnTheScreen();
  });
});

describe('the defaults of Run Setup', () => {
  async function openRaceSetup() {
    await renderOnboardedApp({
      goal: { ...HALF_MARATHON_GOAL, targetDate: '2027-04-04' },
      arrange: (app) => setLocalTime(app, '2027-04-04T07:00'),
    });
    await pressButton('Start');
  }

  it('select the mode of the last run', async () => {
    await renderOnboardedApp({ arrange: (app) => recordOutdoorRun(app, { durationSec: 90 }) });

    await openFreeRunSetup();

    expect(screen.getByRole('radio', { name: 'Outdoor' })).toBeChecked();
  });

  it('select Outdoor for a race', async () => {
    await openRaceSetup();

    expect(screen.getByRole('radio', { name: 'Outdoor' })).toBeChecked();
  });

  it('give a race on a treadmill the goal speed', async () => {
    await openRaceSetup();

    await selectOption('Treadmill');

    expect(getButton('Speed: 10.6 km/h')).toBeOnTheScreen();
  });
});

describe('loading Run Setup', () => {
  it('shows a progress indicator while the read is pending', async () => {
    const { platform } = await renderOnboardedApp();
    platform.database.setBreakpoint('SELECT');

    await pressButton('Start');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('succeeds on Retry after a failed read', async () => {
    const { platform } = await renderOnboardedApp();
    platform.database.setFailurePattern(/SELECT/);
    await pressButton('Start');
    platform.database.setFailurePattern(null);

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Ready to run?' })).toBeOnTheScreen();
  });
});

describe('guidance', () => {
  it.each([
    ['Treadmill', '6 × 400 m at 9.8 km/h'],
    ['Outdoor', '6 × 400 m at 6:07 /km'],
  ])('describes the main step in the mode %s as "%s"', async (modeName, expectedText) => {
    await renderOnboardedApp({ fitness: TWENTY_KM_FITNESS });
    await openTab('Plan');
    await pressButton(/Intervals/);
    await pressButton('Start workout');

    await selectOption(modeName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('turns off visibly when the incline is edited', async () => {
    await openWorkoutSetup();

    await pressButton('Increase incline');

    expect(screen.getByRole('switch', { name: 'Guided workout' })).not.toBeChecked();
    expect(screen.getByText(/^Guidance is off/)).toBeOnTheScreen();
  });

  it("restores the workout's speed when it is switched back on", async () => {
    await openWorkoutSetup();
    await pressButton('Increase speed');

    await pressControl('switch', 'Guided workout');

    expect(getButton('Speed: 8.0 km/h')).toBeOnTheScreen();
  });
});

describe('Start', () => {
  it('makes one run for a double tap', async () => {
    const { platform } = await openWorkoutSetup();

    fireEvent.press(getButton('Start'));
    fireEvent.press(getButton('Start'));
    await flushUpdates();

    expect(platform.database.queryRows('SELECT id FROM Run')).toHaveLength(1);
  });

  it('says so when the run cannot be created', async () => {
    const { platform } = await openWorkoutSetup();
    platform.database.setWriteFailure(true);

    await pressButton('Start');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });
});
