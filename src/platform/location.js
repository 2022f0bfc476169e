import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/shared/i18n/i18n';

import { appState } from './appState';
import { logger } from './logger';

const TASK_NAME = 'record-outdoor-run';

const UPDATE_OPTIONS = {
  // Lower accuracies space Android's fixes 50 to 100 m apart.
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  activityType: Location.ActivityType.Fitness,
  // The native default is true, which stops the updates while the runner stands still.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // Android cannot change this text in the background, so the run's own notification has the totals.
  foregroundService: {
    notificationTitle: i18n.t('device.locationService.title'),
    notificationBody: i18n.t('device.locationService.body'),
    killServiceOnDestroy: false,
  },
};

function resolveStatus(permission, areServicesEnabled) {
  // First, because iOS also reports the permission as denied while location services are off.
  if (!areServicesEnabled) return 'servicesOff';
  if (!permission.granted) return permission.status;
  const isPrecise = permission.android?.accuracy === 'fine' || permission.ios?.accuracy === 'full';
  return isPrecise ? 'granted' : 'approximate';
}

async function getAccess() {
  const [permission, backgroundPermission, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    status: resolveStatus(permission, areServicesEnabled),
    backgroundStatus: backgroundPermission.status,
  };
}

async function requestAccess() {
  await Location.requestForegroundPermissionsAsync();
  return getAccess();
}

async function requestBackgroundAccess() {
  await Location.requestBackgroundPermissionsAsync();
  return getAccess();
}

async function openSettings() {
  // The app's own settings page does not have Android's location switch.
  if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    await Linking.openSettings();
  }
}

async function startUpdates() {
  // Android rejects a start from the background. In the foreground a repeated start is needed,
  // because the task's registration survives a killed process and its foreground service does not.
  if (!appState.isActive() && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) return;
  await Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS);
}

async function stopUpdates() {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

function toFix({ timestamp, coords }) {
  return {
    // iOS timestamps have a fractional part.
    timestampMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
  };
}

/** Call at module scope: a task that is undefined when a fix arrives gets unregistered. */
export function registerLocationTask(recordFixes) {
  defineTask(TASK_NAME, async ({ data, error }) => {
    if (error) logger.logError(error);
    else await recordFixes(data.locations.map(toFix));
  });
}

export const location = {
  getAccess,
  requestAccess,
  requestBackgroundAccess,
  openSettings,
  startUpdates,
  stopUpdates,
};
