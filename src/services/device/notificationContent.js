import { i18n } from '@/shared/i18n/i18n';
import { formatInstant } from '@/shared/utils/formatDate';
import {
  formatDuration,
  formatPace,
  formatRunDistance,
  formatSpeed,
} from '@/shared/utils/formatQuantity';

/** Returns the key of the notification's body in the catalogue. */
export function selectNotificationVariant(run, { isAppActive, hasForegroundService }) {
  if (run.state === 'paused') return 'paused';
  if (run.mode === 'outdoor') return 'outdoor';
  if (hasForegroundService) return 'foregroundService';
  if (isAppActive) return 'treadmill';
  // The system is about to suspend the app, so the text has to stay true without updates.
  return run.guidance?.nextStep ? 'suspendedGuided' : 'suspended';
}

/** Returns the `runState` argument of platform.notifications.show. */
export function buildNotificationContent(variant, run, units) {
  return {
    title: i18n.t(`device.notification.titles.${variant === 'paused' ? 'paused' : run.mode}`),
    body: i18n.t(`device.notification.bodies.${variant}`, {
      duration: formatDuration(run.durationSec),
      distance: formatRunDistance(run.distanceM, units).text,
      pace: formatPace(run.averageSpeedKmh, units).text,
      speed: formatSpeed(run.speedKmh, units).text,
      time: formatInstant(run.updatedAtMs, 'time'),
    }),
    usesForegroundService: variant === 'foregroundService',
    // The foreground service's notification shows the duration as a system chronometer.
    chronometerStartMs: run.updatedAtMs - run.elapsedMs,
  };
}
