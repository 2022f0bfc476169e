import { screen } from '@testing-library/react-native';

import { renderOnboardedApp } from '@test/helpers/renderApp';
import { pressButton, pressControl } from '@test/helpers/userActions';

// A free run starts at the easy speed of 5.0 mph, so the first mile takes 12 minutes.
const RUN_DURATION_SEC = 15 * 60;

async function renderRunSetupInMiles() {
  const app = await renderOnboardedApp({ units: 'mi' });
  await pressButton('New run');
  await pressButton(/^Free run/);
  return app;
}

describe('voice cues', () => {
  it('speaks once on crossing 1 mile', async () => {
    const app = await renderRunSetupInMiles();

    await pressButton('Start');
    await app.advanceClock(RUN_DURATION_SEC);

    expect(app.platform.speech.spokenTexts).toEqual(['1 mile, 12 minutes, pace 12 minutes']);
  });

  it('speaks nothing on crossing 1 mile with cues off', async () => {
    const app = await renderRunSetupInMiles();
    await pressControl('switch', 'Voice cues');

    await pressButton('Start');
    await app.advanceClock(RUN_DURATION_SEC);

    expect(screen.getByLabelText(/^Distance: 1\.25/)).toBeOnTheScreen();
    expect(app.platform.speech.spokenTexts).toEqual([]);
  });

  it('speaks nothing after cues are turned off in Live Run', async () => {
    const app = await renderRunSetupInMiles();
    await pressButton('Start');

    await pressButton('Turn voice cues off');
    await app.advanceClock(RUN_DURATION_SEC);

    expect(app.platform.speech.spokenTexts).toEqual([]);
  });
});
