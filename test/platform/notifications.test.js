import { setImmediate } from 'node:timers/promises';

import * as Notifications from 'expo-notifications';
import { NativeModules, Platform } from 'react-native';
import notifyKit, { AndroidForegroundServiceType, EventType } from 'react-native-notify-kit';

import {
  notifications,
  registerNotificationHandlers,
  subscribeToNotificationTaps,
} from '@/platform/notifications/notifications';

jest.mock('expo-notifications', () => require('./expoNotificationsMock'));

// Only notify-kit's native module is mocked, so that its own validation checks the options.
const nativeNotifyKit = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  displayNotification: jest.fn(),
  stopForegroundService: jest.fn(),
};
NativeModules.NotifeeApiModule = nativeNotifyKit;

const PAUSED_RUN = { title: 'Run paused', body: '6:00 · 1.00 km', usesForegroundService: false };
const TREADMILL_RUN = {
  title: 'Treadmill run',
  body: '1.00 km · 10.0 km/h',
  usesForegroundService: true,
  chronometerStartMs: 1_805_094_000_000,
};

function runForegroundHandler() {
  registerNotificationHandlers();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  return handleNotification();
}

beforeEach(async () => {
  await notifications.clear();
  jest.clearAllMocks();
  nativeNotifyKit.displayNotification.mockResolvedValue();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('local notification', () => {
  it('posts a silent, sticky notification under a fixed identifier', async () => {
    await notifications.show(PAUSED_RUN);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'active-run',
      content: {
        title: 'Run paused',
        body: '6:00 · 1.00 km',
        sticky: true,
        autoDismiss: false,
        sound: false,
        interruptionLevel: 'passive',
      },
      trigger: { channelId: 'active-run' },
    });
  });

  it('posts nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    await notifications.show(PAUSED_RUN);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('lists a foreground notification without a banner, sound or badge', async () => {
    await notifications.show(PAUSED_RUN);

    const behavior = await runForegroundHandler();

    expect(behavior).toEqual({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    });
  });

  it('drops a foreground notification that was cleared before its handler ran', async () => {
    await notifications.show(PAUSED_RUN);
    await notifications.clear();

    const behavior = await runForegroundHandler();

    expect(behavior.shouldShowList).toBe(false);
  });

  it('requests permission for alerts only', async () => {
    await notifications.requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true },
    });
  });

  it('completes a pending show before a later clear', async () => {
    await Promise.all([notifications.show(PAUSED_RUN), notifications.clear()]);

    const [showOrder] = Notifications.scheduleNotificationAsync.mock.invocationCallOrder;
    const [clearOrder] = Notifications.dismissNotificationAsync.mock.invocationCallOrder;
    expect(showOrder).toBeLessThan(clearOrder);
  });
});

it('has a foreground service on Android only', () => {
  expect(notifications.hasForegroundService).toBe(Platform.select({ android: true, ios: false }));
});

if (Platform.OS === 'android') {
  describe('notification channel', () => {
    it('is created with low importance when permission is requested', async () => {
      await notifications.requestPermission();

      expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('active-run', {
        name: 'Active run',
        importance: Notifications.AndroidImportance.LOW,
        showBadge: false,
      });
    });
  });

  describe('foreground service', () => {
    const registerForegroundService = jest.spyOn(notifyKit, 'registerForegroundService');
    const onBackgroundEvent = jest.spyOn(notifyKit, 'onBackgroundEvent');

    function getPromiseState(promise) {
      return Promise.race([promise.then(() => 'resolved'), setImmediate('pending')]);
    }

    it('starts a health service with a chronometer', async () => {
      await notifications.show(TREADMILL_RUN);

      expect(nativeNotifyKit.displayNotification.mock.lastCall[0]).toMatchObject({
        id: 'treadmill-run',
        title: 'Treadmill run',
        body: '1.00 km · 10.0 km/h',
        android: {
          channelId: 'active-run',
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_HEALTH],
          autoCancel: false,
          onlyAlertOnce: true,
          showChronometer: true,
          timestamp: 1_805_094_000_000,
        },
      });
    });

    it('replaces the local notification', async () => {
      await notifications.show(TREADMILL_RUN);

      expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('active-run');
      expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    });

    it('starts without notification permission', async () => {
      Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

      await notifications.show(TREADMILL_RUN);

      expect(nativeNotifyKit.displayNotification).toHaveBeenCalledTimes(1);
    });

    it.each([
      ['clear', () => notifications.clear()],
      ['a pause', () => notifications.show(PAUSED_RUN)],
    ])('stops on %s', async (_title, changeNotification) => {
      await notifications.show(TREADMILL_RUN);

      await changeNotification();

      expect(nativeNotifyKit.stopForegroundService).toHaveBeenCalledTimes(1);
    });

    it('is not stopped when it is not running', async () => {
      await notifications.clear();

      expect(nativeNotifyKit.stopForegroundService).not.toHaveBeenCalled();
    });

    it.each([
      ['pending', 'an update', () => notifications.show(TREADMILL_RUN)],
      ['resolved', 'clear', () => notifications.clear()],
    ])(
      'leaves its headless task %s after %s',
      async (expectedState, _title, changeNotification) => {
        registerNotificationHandlers();
        const [runHeadlessTask] = registerForegroundService.mock.lastCall;
        await notifications.show(TREADMILL_RUN);
        const headlessTask = runHeadlessTask();

        await changeNotification();

        expect(await getPromiseState(headlessTask)).toBe(expectedState);
      },
    );

    it.each([
      ['PRESS', 1],
      ['DELIVERED', 0],
    ])('reports a background %s event as %i taps', async (eventName, expectedCount) => {
      const listener = jest.fn();
      registerNotificationHandlers();
      subscribeToNotificationTaps(listener);
      const [handleEvent] = onBackgroundEvent.mock.lastCall;

      await handleEvent({ type: EventType[eventName] });

      expect(listener).toHaveBeenCalledTimes(expectedCount);
    });
  });
}
