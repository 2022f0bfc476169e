import {
  deliverTrack,
  getLiveRun,
  relaunchServices,
  startTreadmillRun,
} from '@test/helpers/recordRun';
import { launchOnboardedServices } from '@test/helpers/testServices';

import {
  advanceClock,
  launchHeadlessOutdoorRun,
  flushListeners,
  startGuidedRun,
} from './feedbackHelpers';

/** Returns an app that is 6 min and 1 km into a treadmill run that started at 07:00. */
async function launchWithTreadmillRun({ units, hasForegroundService = false } = {}) {
  const app = await launchOnboardedServices({ units });
  app.platform.notifications.hasForegroundService = hasForegroundService;
  await startTreadmillRun(app);
  await advanceClock(app, 360);
  return app;
}

describe('notification content', () => {
  it.each([
    ['km', '6:00 · 1.00 km · 10.0 km/h'],
    ['mi', '6:00 · 0.62 mi · 6.2 mph'],
  ])('shows the time, distance and speed of a treadmill run in %s', async (units, body) => {
    const { platform } = await launchWithTreadmillRun({ units });

    expect(platform.notifications.getVisible()).toMatchObject({ title: 'Treadmill run', body });
  });

  it('leaves the time to the chronometer of the foreground service', async () => {
    const { platform } = await launchWithTreadmillRun({ hasForegroundService: true });

    await platform.appState.setActive(false);

    expect(platform.notifications.getVisible()).toEqual({
      title: 'Treadmill run',
      body: '1.00 km · 10.0 km/h',
      usesForegroundService: true,
      chronometerStartMs: new Date('2027-03-15T07:00').getTime(),
    });
  });

  it('shows a paused run without the foreground service', async () => {
    const { platform, services } = await launchWithTreadmillRun({ hasForegroundService: true });

    await services.recorder.pauseRun();

    expect(platform.notifications.getVisible()).toMatchObject({
      title: 'Run paused',
      body: '6:00 · 1.00 km',
      usesForegroundService: false,
    });
  });

  it('says since when and at what speed a suspended treadmill run is counting', async () => {
    const { platform } = await launchWithTreadmillRun();

    await platform.appState.setActive(false);

    expect(platform.notifications.getVisible().body).toBe(
      'Counting at 10.0 km/h since 07:06, on top of 1.00 km in 6:00.',
    );
  });

  it('says that a suspended guided run follows its steps silently', async () => {
    const app = await launchOnboardedServices();
    const steps = [
      { kind: 'warmup', speedKmh: 9, durationSec: 300 },
      { kind: 'tempo', speedKmh: 11, durationSec: 900 },
    ];
    await startGuidedRun(app, { steps });
    await advanceClock(app, 120);

    await app.platform.appState.setActive(false);

    expect(app.platform.notifications.getVisible().body).toBe(
      "Counting your workout's steps since 07:02, from 9.0 km/h. Open Treadline to hear them.",
    );
  });
});

describe('notification updates', () => {
  it('posts once per updateIntervalSec', async () => {
    const app = await launchWithTreadmillRun();
    const show = jest.spyOn(app.platform.notifications, 'show');

    await advanceClock(app, 60);

    expect(show).toHaveBeenCalledTimes(12);
  });

  it('is updated by fixes alone after a headless relaunch', async () => {
    const app = await launchHeadlessOutdoorRun();

    await deliverTrack(app, { durationSec: 150, speedKmh: 12 });

    expect(app.platform.notifications.getVisible()).toMatchObject({
      title: 'Outdoor run',
      body: '2:30 · 0.50 km · 5:00 /km',
    });
  });

  it.each([
    ['finish', ({ services }) => services.recorder.finishRun()],
    ['delete-all', ({ services }) => services.backup.deleteAllData()],
    ['a launch that leaves no run', (app) => relaunchServices(app, { downtimeSec: 7 * 3600 })],
  ])('is cleared on %s', async (_title, endRun) => {
    const app = await launchWithTreadmillRun();

    await endRun(app);
    await flushListeners();

    expect(app.platform.notifications.getVisible()).toBeNull();
  });

  it('is cleared when a run is discarded as too short', async () => {
    const app = await launchOnboardedServices();
    await startTreadmillRun(app);
    await advanceClock(app, 30);

    await app.services.recorder.finishRun();
    await flushListeners();

    expect(app.platform.notifications.getVisible()).toBeNull();
  });

  it('does not stop the cues when posting fails', async () => {
    const app = await launchWithTreadmillRun();
    jest.spyOn(app.platform.notifications, 'show').mockRejectedValue(new Error('posting failed'));

    await advanceClock(app, 360);

    expect(app.platform.speech.spokenTexts.at(-1)).toBe('2 kilometres, 12 minutes, pace 6 minutes');
  });
});

describe('notification permission', () => {
  it('is requested once, when a run starts', async () => {
    const app = await launchOnboardedServices();
    const requestPermission = jest.spyOn(app.platform.notifications, 'requestPermission');

    await startTreadmillRun(app);
    await advanceClock(app, 60);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not requested by a launch that restores a run', async () => {
    const app = await launchWithTreadmillRun();
    const requestPermission = jest.spyOn(app.platform.notifications, 'requestPermission');

    await relaunchServices(app);
    await flushListeners();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['unanswered', () => new Promise(() => {})],
    ['denied', async () => false],
  ])('does not affect the run while it is %s', async (_title, requestPermission) => {
    const app = await launchOnboardedServices();
    app.platform.notifications.requestPermission = requestPermission;

    await startTreadmillRun(app);
    await advanceClock(app, 360);

    expect(getLiveRun(app)).toMatchObject({ state: 'active', distanceM: 1000 });
  });

  it('shows the notification on the first tick after it is granted', async () => {
    const app = await launchOnboardedServices();
    const { notifications } = app.platform;
    notifications.setPermission(false);
    notifications.requestPermission = async () => {
      notifications.setPermission(true);
      return true;
    };

    await startTreadmillRun(app);
    await advanceClock(app, 1);

    expect(notifications.getVisible().body).toBe('0:01 · 0.00 km · 10.0 km/h');
  });
});
