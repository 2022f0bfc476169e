import { screen } from '@testing-library/react-native';

import { TWENTY_KM_FITNESS } from '@test/helpers/planScenarios';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { holdFinishButton } from '@test/helpers/runActions';
import { openTab, pressButton } from '@test/helpers/userActions';

const SEGMENTS_SQL = `
  SELECT speedKmh, ROUND((endSec - startSec) * speedKmh / 36) * 10 AS distanceM
  FROM RunSegment ORDER BY startSec`;

async function runIntervalsWithoutTaps() {
  const app = await renderOnboardedApp({ fitness: TWENTY_KM_FITNESS });
  await openTab('Plan');
  await pressButton(/6\s×\s400\sm/);
  await pressButton('Start workout');
  await pressButton('Start');
  await app.advanceClock(3000);
  await holdFinishButton();
  return app;
}

describe('6 × 400 m on a treadmill with no tap between Start and Finish', () => {
  it('records each step at its speed', async () => {
    const { platform } = await runIntervalsWithoutTaps();

    const segments = platform.database.queryRows(SEGMENTS_SQL);

    const fast = { speedKmh: 9.8, distanceM: 400 };
    const recovery = { speedKmh: 6, distanceM: 200 };
    expect(segments).toMatchObject([
      { speedKmh: 8 },
      ...[fast, recovery, fast, recovery, fast, recovery, fast, recovery, fast, recovery, fast],
      { speedKmh: 8 },
    ]);
  });

  it('completes the workout', async () => {
    await runIntervalsWithoutTaps();

    expect(screen.getByText('Intervals done')).toBeOnTheScreen();
  });
});
