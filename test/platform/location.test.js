import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';

import { location, registerLocationTask } from '@/platform/location';

jest.mock('expo-location');
jest.mock('expo-task-manager');

const DENIED = { status: 'denied', granted: false };
const UNDETERMINED = { status: 'undetermined', granted: false };

function buildGrant(accuracyByPlatform) {
  const accuracy = Platform.select(accuracyByPlatform);
  return { status: 'granted', granted: true, [Platform.OS]: { accuracy } };
}

const PRECISE = buildGrant({ android: 'fine', ios: 'full' });
const APPROXIMATE = buildGrant({ android: 'coarse', ios: 'reduced' });

function runLocationTask(recordFixes, taskBody) {
  registerLocationTask(recordFixes);
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask(taskBody);
}

beforeEach(() => {
  jest.resetAllMocks();
  AppState.currentState = 'active';
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(PRECISE);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(DENIED);
});

describe('location access', () => {
  it.each([
    ['granted', PRECISE, true],
    ['approximate', APPROXIMATE, true],
    ['undetermined', UNDETERMINED, true],
    ['denied', DENIED, true],
    ['servicesOff', PRECISE, false],
  ])('reports the status %s', async (status, permission, areServicesEnabled) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);

    const access = await location.getAccess();

    expect(access).toEqual({ status, backgroundStatus: 'denied' });
  });

  it('requests only the foreground permission in requestAccess', async () => {
    await location.requestAccess();

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('requests the background permission in requestBackgroundAccess', async () => {
    await location.requestBackgroundAccess();

    expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it("opens the app's settings page", async () => {
    await location.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the location switch while services are off, on Android only', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    await location.openSettings();

    expect(Linking.sendIntent.mock.calls).toEqual(
      Platform.select({ android: [['android.settings.LOCATION_SOURCE_SETTINGS']], ios: [] }),
    );
  });
});

describe('location updates', () => {
  it('starts with the options that locked-screen tracking needs', async () => {
    await location.startUpdates();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('record-outdoor-run', {
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Recording your route',
        notificationBody: 'GPS stays on until you finish the run.',
        killServiceOnDestroy: false,
      },
    });
  });

  it.each([
    ['active', 1],
    ['background', 0],
  ])('in app state %s restarts a registered task %i times', async (status, expectedCount) => {
    AppState.currentState = status;
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await location.startUpdates();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  });

  it.each([
    [true, [['record-outdoor-run']]],
    [false, []],
  ])('stops only a registered task (registered: %s)', async (isRegistered, expectedCalls) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);

    await location.stopUpdates();

    expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual(expectedCalls);
  });
});

describe('location task', () => {
  it('converts locations to fixes with integer timestamps', async () => {
    const recordFixes = jest.fn();
    const coords = { latitude: 51.5, longitude: -0.16, accuracy: 8 };

    await runLocationTask(recordFixes, { data: { locations: [{ timestamp: 1000.4, coords }] } });

    expect(recordFixes).toHaveBeenCalledWith([
      { timestampMs: 1000, lat: 51.5, lon: -0.16, accuracyM: 8 },
    ]);
  });

  it('rejects when recordFixes rejects', async () => {
    const recordFixes = jest.fn().mockRejectedValue(new Error('database is locked'));

    const taskResult = runLocationTask(recordFixes, { data: { locations: [] } });

    await expect(taskResult).rejects.toThrow('database is locked');
  });

  it('logs an error that carries no locations', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const error = { code: 0, message: 'kCLErrorDomain' };

    await runLocationTask(jest.fn(), { data: null, error });

    expect(consoleError).toHaveBeenCalledWith(error);
  });
});
