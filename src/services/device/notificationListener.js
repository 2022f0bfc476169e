import { buildNotificationContent, selectNotificationVariant } from './notificationContent';

const CLEARED_CONTENT_KEY = 'cleared';

/** Keeps the active-run notification in step with the run, and asks for its permission. */
export function createNotificationListener({ appState, notifications }) {
  // Identifies what is showing, so that most ticks format and post nothing. Null when unknown.
  let contentKey = null;

  async function clearNotification() {
    contentKey = CLEARED_CONTENT_KEY;
    await notifications.clear();
  }

  async function showNotification(run, units) {
    const { hasForegroundService, updateIntervalSec } = notifications;
    const isAppActive = appState.isActive();
    const variant = selectNotificationVariant(run, { isAppActive, hasForegroundService });
    const intervalIndex = Math.floor(run.durationSec / updateIntervalSec);
    // isAppActive is in the key because iOS removes a notification that the user taps.
    const nextContentKey = [variant, isAppActive, units, intervalIndex].join();
    if (nextContentKey === contentKey) return;
    contentKey = nextContentKey;
    await notifications.show(buildNotificationContent(variant, run, units));
  }

  async function requestPermission() {
    const isGranted = await notifications.requestPermission();
    // What was posted before the grant is not showing, so the next tick has to post again.
    if (isGranted && contentKey !== CLEARED_CONTENT_KEY) contentKey = null;
  }

  return async function updateNotification(run, { units }) {
    if (run === null) return clearNotification();
    // Only a run that the user has just started follows a cleared notification.
    const isNewRun = contentKey === CLEARED_CONTENT_KEY;
    await showNotification(run, units);
    if (isNewRun) await requestPermission();
  };
}
