import { screen } from '@testing-library/react-native';

import { deliverTrack } from '@test/helpers/recordRun';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { holdFinishButton, startOutdoorRun } from '@test/helpers/runActions';
import { pressButton, selectOption } from '@test/helpers/userActions';

describe('an outdoor run', () => {
  it('is replaced by a message and a settings link when location is denied', async () => {
    const { platform } = await renderOnboardedApp();
    platform.location.setAccess({ status: 'denied' });
    await pressButton('Start');

    await selectOption('Outdoor');
    await pressButton('Open settings');

    expect(screen.getByText('Location is needed for outdoor runs')).toBeOnTheScreen();
    expect(platform.location.getSettingsOpenCount()).toBe(1);
    expect(platform.database.queryRows('SELECT id FROM Run')).toEqual([]);
  });

  it('includes 500 m walked with the screen locked in its distance and route', async () => {
    const app = await renderOnboardedApp();
    await startOutdoorRun();

    await app.setAppActive(false);
    await app.act(() => deliverTrack(app, { durationSec: 300, speedKmh: 6 }));
    await app.setAppActive(true);
    await holdFinishButton();

    expect(screen.getByRole('heading', { name: '0.50 km' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /finish is 0.50 km from the start/ })).toBeOnTheScreen();
  });
});
