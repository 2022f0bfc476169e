import { act, render } from '@testing-library/react-native';

import { App } from '@/App';
import { MS_PER_SECOND } from '@/domain/units';
import { FakeDatePicker } from '@test/fakes/FakeDatePicker';
import { killProcess, startProcess } from '@test/fakes/fakePlatform';

import { createTestPlatform, launchOnboardedServices } from './testServices';
import { flushUpdates } from './userActions';

async function runAndFlush(operation) {
  await act(async () => operation());
  await flushUpdates();
}

/** Renders the real app on `platform`, and returns the controls of the simulated phone. */
export async function renderApp(platform, services = startProcess(platform)) {
  platform.DatePicker = FakeDatePicker;
  let view = render(<App services={services} />);
  await flushUpdates();

  const app = {
    platform,
    services,
    /** Runs a service call or a platform event that updates the screen. */
    act: runAndFlush,
    advanceClock: (durationSec) =>
      runAndFlush(() => platform.clock.advance(durationSec * MS_PER_SECOND)),
    setAppActive: (isActive) => runAndFlush(() => platform.appState.setActive(isActive)),
    /** Kills the process without a save, and opens the app again after downtimeSec. */
    async restart({ downtimeSec = 0 } = {}) {
      killProcess(platform);
      view.unmount();
      await platform.clock.advance(downtimeSec * MS_PER_SECOND);
      await platform.appState.setActive(true);
      app.services = startProcess(platform);
      view = render(<App services={app.services} />);
      await flushUpdates();
    },
  };
  return app;
}

export async function renderFreshApp({ now } = {}) {
  return renderApp(await createTestPlatform({ now }));
}

/**
 * Renders the app on Home. See launchOnboardedServices for launchOptions. `arrange({ platform,
 * services })` runs after onboarding and before the first render.
 */
export async function renderOnboardedApp({ arrange, ...launchOptions } = {}) {
  const { platform, services } = await launchOnboardedServices(launchOptions);
  await arrange?.({ platform, services });
  return renderApp(platform, services);
}
