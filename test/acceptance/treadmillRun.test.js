import { screen } from '@testing-library/react-native';

import { renderOnboardedApp } from '@test/helpers/renderApp';
import { holdFinishButton, startFreeRun, typeSetting } from '@test/helpers/runActions';

describe('a treadmill run', () => {
  it('reads 1.00 km and 6:00 /km after 6 min at 10 km/h', async () => {
    const app = await renderOnboardedApp();
    await startFreeRun({ speedText: '10', inclineText: '0' });

    await app.advanceClock(360);

    expect(screen.getByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average pace: 6:00 /km')).toBeOnTheScreen();
  });

  it('is summarised with 380 kcal after 30 min at 8 km/h and 5% for 70 kg', async () => {
    const app = await renderOnboardedApp({ body: { weightKg: 70 } });
    await startFreeRun({ speedText: '8', inclineText: '5' });
    await app.advanceClock(1800);

    await holdFinishButton();

    expect(screen.getByLabelText('kcal: 380')).toBeOnTheScreen();
  });

  it('saves two segments that add up to its distance after a speed change', async () => {
    const app = await renderOnboardedApp();
    await startFreeRun({ speedText: '10' });
    await app.advanceClock(360);

    await typeSetting('Speed', '12');
    await app.advanceClock(150);
    await holdFinishButton();

    expect(app.platform.database.queryRows('SELECT * FROM RunSegment')).toMatchObject([
      { startSec: 0, endSec: 360, speedKmh: 10 },
      { startSec: 360, endSec: 510, speedKmh: 12 },
    ]);
    expect(screen.getByRole('heading', { name: '1.50 km' })).toBeOnTheScreen();
  });
});
