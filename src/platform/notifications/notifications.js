import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';

import * as localNotification from './localNotification';

// react-native-notify-kit is linked on Android only, so iOS must not load it.
const foregroundService = Platform.OS === 'android' ? require('./foregroundService') : null;

// Keeps calls in order, so that a late `show` cannot follow the `clear` that ends a run.
const mutex = new Mutex();

async function showRunState(runState) {
  await localNotification.createChannel();
  if (runState.usesForegroundService) {
    await localNotification.dismissNotification();
    await foregroundService.showNotification(runState);
  } else {
    await foregroundService?.stopService();
    await localNotification.showNotification(runState);
  }
}

async function clearRunState() {
  await foregroundService?.stopService();
  await localNotification.dismissNotification();
}

/** Call at module scope. */
export function registerNotificationHandlers() {
  localNotification.registerHandler();
  foregroundService?.registerService();
}

export function subscribeToNotificationTaps(listener) {
  const unsubscribeFromLocal = localNotification.subscribeToTaps(listener);
  const unsubscribeFromService = foregroundService?.subscribeToTaps(listener);
  return () => {
    unsubscribeFromLocal();
    unsubscribeFromService?.();
  };
}

/** The active run's one notification. */
export const notifications = {
  hasForegroundService: foregroundService !== null,
  // iOS delivers each replacement as a new notification, so it is updated rarely.
  updateIntervalSec: Platform.select({ android: 5, ios: 60 }),
  requestPermission: localNotification.requestPermission,
  show: (runState) => mutex.runExclusive(() => showRunState(runState)),
  clear: () => mutex.runExclusive(clearRunState),
};
