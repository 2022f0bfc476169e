import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/shared/i18n/i18n';

export const CHANNEL_ID = 'active-run';
const NOTIFICATION_ID = 'active-run';

// In the foreground the handler runs after a post has resolved, and so possibly after a dismissal.
let isDismissed = false;

/** Without a handler, a notification posted while the app is open is dropped. */
export function registerHandler() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowList: !isDismissed,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}

export async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('device.notification.channelName'),
    importance: Notifications.AndroidImportance.LOW,
    showBadge: false,
  });
}

export async function requestPermission() {
  // Android 13 shows the permission dialog only once a channel exists.
  await createChannel();
  const { granted } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } });
  return granted;
}

export async function showNotification({ title, body }) {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return;
  isDismissed = false;
  await Notifications.scheduleNotificationAsync({
    // Reusing the identifier replaces the notification in place.
    identifier: NOTIFICATION_ID,
    // `vibrate` is omitted because Android inverts `vibrate: false`.
    content: {
      title,
      body,
      sticky: true,
      autoDismiss: false,
      sound: false,
      interruptionLevel: 'passive',
    },
    trigger: { channelId: CHANNEL_ID },
  });
}

export function dismissNotification() {
  isDismissed = true;
  return Notifications.dismissNotificationAsync(NOTIFICATION_ID);
}

/** Clears the tap that expo-notifications stores, and returns whether there was one. */
export function consumeLastTap() {
  const hasTap = Boolean(Notifications.getLastNotificationResponse());
  Notifications.clearLastNotificationResponse();
  return hasTap;
}

export function subscribeToTaps(listener) {
  const subscription = Notifications.addNotificationResponseReceivedListener(() => {
    consumeLastTap();
    listener();
  });
  return () => subscription.remove();
}
