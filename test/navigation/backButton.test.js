import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { startTreadmillRun } from '@test/helpers/recordRun';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { pressButton } from '@test/helpers/userActions';

const backListeners = new Set();

function addBackListener(eventName, listener) {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
}

/** Like Android, calls the listeners from the newest on until one returns true. */
function pressBackButton(app) {
  return app.act(() => [...backListeners].findLast((listener) => listener()));
}

describe("Android's back button on Live Run", () => {
  beforeAll(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation(addBackListener);
  });

  it('keeps the run counting in a bar above the tabs', async () => {
    const app = await renderOnboardedApp({ arrange: startTreadmillRun });

    await pressBackButton(app);
    await app.advanceClock(90);

    expect(screen.getByText('1:30 · 0.25 km')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('closes an open sheet instead of the screen', async () => {
      const app = await renderOnboardedApp({ arrange: startTreadmillRun });
      await pressButton(/^Speed:/);

      await pressBackButton(app);

      expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    });
  }
});
