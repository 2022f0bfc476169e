import { fireEvent, screen } from '@testing-library/react-native';

import { holdButton } from '@test/helpers/holdButton';
import { findWorkout, TWENTY_KM_FITNESS } from '@test/helpers/planScenarios';
import { deliverTrack, startTreadmillRun } from '@test/helpers/recordRun';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { holdFinishButton } from '@test/helpers/runActions';
import { flushUpdates, pressButton } from '@test/helpers/userActions';

/** Opens on Live Run: a free run at 10 km/h, or with isGuided the workout 6 × 400 m. */
function renderLiveRun({ mode = 'treadmill', isGuided = false, access } = {}) {
  return renderOnboardedApp({
    fitness: TWENTY_KM_FITNESS,
    async arrange(app) {
      const { id: workoutId } = await findWorkout(app, 'interval');
      app.platform.location.setAccess(access);
      await startTreadmillRun(app, { mode, workoutId, isGuided });
    },
  });
}

function getTextsAndButtons() {
  return [...screen.getAllByText(/./), ...screen.getAllByRole('button')];
}

describe('Live Run', () => {
  it('stops counting on Pause', async () => {
    const app = await renderLiveRun();
    await app.advanceClock(20);

    await pressButton('Pause');
    await app.advanceClock(60);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 0:20')).toBeOnTheScreen();
  });

  it('turns voice cues off from its top bar', async () => {
    const { services } = await renderLiveRun();

    await pressButton('Turn voice cues off');

    expect(await services.profile.getProfile()).toMatchObject({ voiceCues: false });
  });

  it('says what counting the gap after a kill would add', async () => {
    const app = await renderLiveRun();

    await app.restart({ downtimeSec: 1800 });

    expect(screen.getByText(/add the 30 min and 5.0 km since then/)).toBeOnTheScreen();
  });

  it('re-renders only the time figure on a tick that changes no other', async () => {
    const app = await renderLiveRun({ isGuided: true });
    await app.advanceClock(61);
    const propsBeforeTick = new Set(getTextsAndButtons().map((element) => element.props));

    await app.advanceClock(1);

    const renderedElements = getTextsAndButtons().filter(
      ({ props }) => !propsBeforeTick.has(props),
    );
    const renderedTexts = renderedElements.flatMap(({ props }) => props.children).filter(Boolean);
    expect(renderedTexts).toEqual(['1:02', 'Time']);
  });
});

describe('Finish', () => {
  it('answers a short tap with a toast', async () => {
    await renderLiveRun();

    await pressButton('Hold to finish');

    expect(screen.getAllByText('Hold to finish')).toHaveLength(2);
  });

  it('ends the run although the finger drifts during the hold', async () => {
    const app = await renderLiveRun();
    await app.advanceClock(90);

    await holdButton('Hold to finish', { durationMs: 1000, driftPx: 15 });

    expect(screen.getByRole('heading', { name: '0.25 km' })).toBeOnTheScreen();
  });

  it('keeps the run going after a hold that is released early', async () => {
    const app = await renderLiveRun();
    await app.advanceClock(90);

    await holdButton('Hold to finish', { durationMs: 800 });
    await app.act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('needs no hold with a screen reader', async () => {
    const app = await renderLiveRun();
    await app.advanceClock(90);

    fireEvent(screen.getByRole('button', { name: 'Hold to finish' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    await flushUpdates();

    expect(screen.getByRole('heading', { name: '0.25 km' })).toBeOnTheScreen();
  });

  it('returns to the tabs with a toast when the run is too short', async () => {
    await renderLiveRun();

    await holdFinishButton();

    expect(screen.getByText(/^Run too short to save/)).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('offers a Retry that saves the run after a failed write', async () => {
    const app = await renderLiveRun();
    await app.advanceClock(90);
    app.platform.database.setWriteFailure(true);
    await holdFinishButton();
    app.platform.database.setWriteFailure(false);

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: '0.25 km' })).toBeOnTheScreen();
  });
});

describe('a minimised run', () => {
  it('keeps counting in a bar above the tabs', async () => {
    const app = await renderLiveRun();

    await pressButton('Minimise run');
    await app.advanceClock(90);

    expect(screen.getByText('1:30 · 0.25 km')).toBeOnTheScreen();
  });

  it('opens again from the bar', async () => {
    await renderLiveRun();
    await pressButton('Minimise run');

    await pressButton('Run in progress');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('a guided run', () => {
  it('shows the next step with its speed', async () => {
    await renderLiveRun({ isGuided: true });

    expect(screen.getByText('Next: fast at 9.8 km/h')).toBeOnTheScreen();
  });

  it('shows the repeat and what is left of it after Skip', async () => {
    const app = await renderLiveRun({ isGuided: true });

    await pressButton('Skip step');
    await app.advanceClock(90);

    expect(screen.getByText('Repeat 1 of 6')).toBeOnTheScreen();
    expect(screen.getByText('155 m left')).toBeOnTheScreen();
  });

  it('says when the workout is complete', async () => {
    const app = await renderLiveRun({ isGuided: true });

    await app.advanceClock(3000);

    expect(screen.getByText('Workout complete')).toBeOnTheScreen();
  });

  it('omits the speed profile on a short screen', async () => {
    await renderLiveRun({ isGuided: true });
    const speedProfile = screen.getByRole('img', { name: /^Speed profile/ });

    fireEvent(speedProfile, 'layout', { nativeEvent: { layout: { width: 320, height: 400 } } });

    expect(speedProfile).not.toBeOnTheScreen();
  });

  it('gives a target pace outdoors', async () => {
    await renderLiveRun({ mode: 'outdoor', isGuided: true });

    expect(screen.getByText('Target 7:30 /km')).toBeOnTheScreen();
  });
});

describe('an outdoor run', () => {
  it('searches for GPS before the first fix', async () => {
    await renderLiveRun({ mode: 'outdoor' });

    expect(screen.getByText('Searching for GPS')).toBeOnTheScreen();
  });

  it('shows a good signal and the current speed while fixes arrive', async () => {
    const app = await renderLiveRun({ mode: 'outdoor' });

    await app.act(() => deliverTrack(app, { durationSec: 20, speedKmh: 12 }));

    expect(screen.getByText('GPS good')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current speed: 12.0 km/h')).toBeOnTheScreen();
  });

  it('shows "Weak GPS" 16 s after the last fix', async () => {
    const app = await renderLiveRun({ mode: 'outdoor' });
    await app.act(() => deliverTrack(app, { durationSec: 5, speedKmh: 12 }));

    await app.advanceClock(16);

    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
  });

  it('warns when background location is denied', async () => {
    await renderLiveRun({ mode: 'outdoor', access: { backgroundStatus: 'denied' } });

    expect(
      screen.getByText('Keep Treadline open: tracking may stop in the background'),
    ).toBeOnTheScreen();
  });
});
