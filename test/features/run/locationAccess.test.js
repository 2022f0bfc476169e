import { screen } from '@testing-library/react-native';

import { getLiveRun } from '@test/helpers/recordRun';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { pressButton, selectOption } from '@test/helpers/userActions';

async function openWorkoutSetup({ access } = {}) {
  const app = await renderOnboardedApp();
  app.platform.location.setAccess(access);
  await pressButton('Start');
  return app;
}

describe('location access', () => {
  it.each([
    [{ status: 'undetermined' }, 'Location is needed for outdoor runs', 'Allow location'],
    [{ status: 'approximate' }, 'Turn on precise location', 'Open settings'],
    [{ status: 'servicesOff' }, 'Location is switched off', 'Open settings'],
    [{ backgroundStatus: 'undetermined' }, 'Track with the screen locked', 'Allow in background'],
    [{ backgroundStatus: 'denied' }, /^Keep Treadline open/, 'Start'],
  ])('%o is explained and has an action', async (access, heading, buttonName) => {
    await openWorkoutSetup({ access });

    await selectOption('Outdoor');

    expect(screen.getByText(heading)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
  });

  it('is requested when Outdoor is chosen', async () => {
    const { platform } = await openWorkoutSetup({ access: { status: 'undetermined' } });
    platform.location.requestAccess = async () =>
      platform.location.setAccess({ status: 'granted' });

    await selectOption('Outdoor');

    expect(screen.getByText('Location is on')).toBeOnTheScreen();
  });

  it('is checked again on returning from the settings', async () => {
    const app = await openWorkoutSetup({ access: { status: 'denied' } });
    await selectOption('Outdoor');

    await app.setAppActive(false);
    app.platform.location.setAccess({ status: 'granted' });
    await app.setAppActive(true);

    expect(screen.getByText('Location is on')).toBeOnTheScreen();
  });

  it('is checked again at Start', async () => {
    const app = await openWorkoutSetup();
    await selectOption('Outdoor');
    app.platform.location.setAccess({ status: 'servicesOff' });

    await pressButton('Start');

    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
    expect(getLiveRun(app)).toBeNull();
  });
});
