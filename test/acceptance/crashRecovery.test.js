import { screen } from '@testing-library/react-native';

import { renderOnboardedApp } from '@test/helpers/renderApp';
import { startFreeRun } from '@test/helpers/runActions';
import { openTab, pressButton } from '@test/helpers/userActions';

/** Kills the app 5 s after a save at 6:00 and 1.00 km. */
async function restartDuringRun(downtimeSec) {
  const app = await renderOnboardedApp();
  await startFreeRun({ speedText: '10' });
  await app.advanceClock(365);
  await app.restart({ downtimeSec });
  return app;
}

describe('reopening the app after a kill during a run', () => {
  it('shows the run finished at its last save after more than 6 hours', async () => {
    await restartDuringRun(7 * 3600);

    await openTab('Progress');
    await pressButton(/Monday 15 March, 1\.00 km/);

    expect(screen.getByRole('heading', { name: '1.00 km' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 6:00')).toBeOnTheScreen();
  });

  it('shows the run paused at its last save within 6 hours', async () => {
    await restartDuringRun(600);

    expect(screen.getByText(/^Treadline closed at 07:06/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
  });

  it('leaves out the gap on Resume', async () => {
    const app = await restartDuringRun(600);

    await pressButton('Resume');
    await app.advanceClock(30);

    expect(screen.getByLabelText('Time: 6:30')).toBeOnTheScreen();
  });

  it('counts the gap on "I kept running"', async () => {
    await restartDuringRun(355);

    await pressButton('I kept running');

    expect(screen.getByLabelText('Distance: 2.00 km')).toBeOnTheScreen();
  });
});
