// Android stops JavaScript timers in the background unless a headless task is running. This
// service runs one, so that a treadmill run keeps saving and speaking behind another app.

import notifyKit, {
  AndroidForegroundServiceType,
  AndroidVisibility,
  EventType,
} from 'react-native-notify-kit';

import { colors } from '@/shared/theme/tokens';

import { CHANNEL_ID } from './localNotification';

const NOTIFICATION_ID = 'treadmill-run';

let isStarted = false;
let endHeadlessTask = null;
let tapListener = null;

async function runHeadlessTask() {
  // The task starts asynchronously, so the service may have been stopped in the meantime.
  if (!isStarted) return;
  await new Promise((resolve) => {
    endHeadlessTask = resolve;
  });
}

async function handleEvent({ type }) {
  if (type === EventType.PRESS) tapListener?.();
}

export function registerService() {
  notifyKit.registerForegroundService(runHeadlessTask);
  notifyKit.onBackgroundEvent(handleEvent);
}

/** Starts the service, or updates its notification. It runs without notification permission too. */
export async function showNotification({ title, body, chronometerStartMs }) {
  isStarted = true;
  await notifyKit.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_HEALTH],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: true,
      timestamp: chronometerStartMs,
      visibility: AndroidVisibility.PUBLIC,
      // The drawable that the expo-notifications config plugin generates.
      smallIcon: 'notification_icon',
      color: colors.brand,
      pressAction: { id: 'default', launchActivity: 'default' },
    },
  });
}

export async function stopService() {
  // Stopping a service that is not running starts it, with a placeholder notification and channel.
  if (!isStarted) return;
  isStarted = false;
  await notifyKit.stopForegroundService();
  endHeadlessTask?.();
}

export function subscribeToTaps(listener) {
  tapListener = listener;
  const unsubscribe = notifyKit.onForegroundEvent(handleEvent);
  return () => {
    tapListener = null;
    unsubscribe();
  };
}
