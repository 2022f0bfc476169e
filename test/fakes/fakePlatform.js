import { createServices } from '@/services/createServices';

import { createFakeAppState } from './fakeAppState';
import { createFakeClock } from './fakeClock';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeFiles } from './fakeFiles';
import { createFakeLinks } from './fakeLinks';
import { createFakeLocation } from './fakeLocation';
import { createFakeNotifications } from './fakeNotifications';
import {
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeLogger,
  createFakeSpeech,
  createFakeWidget,
} from './fakeOutputs';

/**
 * A simulated phone. Its state outlives the app's process, as a real phone's does. Each fake lists
 * the adapter's interface first, then the controls that only tests and the preview use.
 */
export function createFakePlatform({ sqlJs, timeMs, databaseBytes }) {
  const clock = createFakeClock(timeMs);
  return {
    appVersion: '1.0.0',
    clock,
    appState: createFakeAppState(clock),
    database: createFakeDatabase(sqlJs, databaseBytes),
    files: createFakeFiles(sqlJs),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    logger: createFakeLogger(),
    notifications: createFakeNotifications(),
    speech: createFakeSpeech(),
    splashScreen: { hide() {} },
    widget: createFakeWidget(),
    RouteMap: null,
  };
}

/** Does what the phone's entry point does when the process starts, and returns the services. */
export function startProcess(platform) {
  const services = createServices(platform);
  platform.location.setFixHandler(services.recorder.recordFixes);
  return services;
}

/** Stops the current services without giving them a chance to save. */
export function killProcess(platform) {
  platform.clock.clearTimers();
  platform.appState.clearListeners();
  platform.location.setFixHandler(null);
  platform.database.dropConnections();
}
