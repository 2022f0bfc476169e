import { screen } from '@testing-library/react-native';

import { startTreadmillRun } from '@test/helpers/recordRun';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { openTab, pressButton } from '@test/helpers/userActions';

function tapNotification(app) {
  return app.act(() => app.platform.links.openUrl('treadline://run'));
}

function tapWidget(app) {
  return app.act(() => app.platform.links.openUrl('treadline://home'));
}

describe('a notification tap', () => {
  it('opens Live Run', async () => {
    const app = await renderOnboardedApp({ arrange: startTreadmillRun });
    await pressButton('Minimise run');

    await tapNotification(app);

    expect(screen.getByRole('button', { name: 'Minimise run' })).toBeOnTheScreen();
  });

  it('opens Live Run once when it launches the app', async () => {
    await renderOnboardedApp({
      async arrange(app) {
        await startTreadmillRun(app);
        app.platform.links.openUrl('treadline://run');
      },
    });

    await pressButton('Minimise run');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('keeps the current screen when the run has ended', async () => {
    const app = await renderOnboardedApp();
    await openTab('Tools');

    await tapNotification(app);

    expect(screen.getByRole('tab', { name: 'Tools' })).toBeSelected();
  });
});

describe('a widget tap', () => {
  it('opens Home from another tab', async () => {
    const app = await renderOnboardedApp();
    await openTab('Tools');

    await tapWidget(app);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('opens Home from Live Run', async () => {
    const app = await renderOnboardedApp({ arrange: startTreadmillRun });

    await tapWidget(app);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
