import { screen } from '@testing-library/react-native';

import { deliverTrack } from '@test/helpers/recordRun';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { pressButton } from '@test/helpers/userActions';

function FailingRouteMap() {
  throw new Error('RouteMap failed to render');
}

/** Records 100 s outdoors at 12 km/h. Live Run fails to render within the first 10 s. */
async function recordThroughRenderError() {
  const app = await renderOnboardedApp({
    async arrange({ platform, services }) {
      platform.RouteMap = FailingRouteMap;
      await services.recorder.startRun({ mode: 'outdoor' });
    },
  });
  await app.act(() => deliverTrack(app, { durationSec: 10, speedKmh: 12 }));
  await app.act(() => deliverTrack(app, { durationSec: 90, speedKmh: 12 }));
  return app;
}

function selectRuns({ platform }) {
  return platform.database.queryRows('SELECT state, durationSec FROM Run');
}

describe('a rendering error during a run', () => {
  // React reports every caught error on the console.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  it('shows the recovery screen', async () => {
    await recordThroughRenderError();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('keeps the run recording and saving', async () => {
    const app = await recordThroughRenderError();

    expect(selectRuns(app)).toEqual([{ state: 'active', durationSec: 100 }]);
  });

  it('returns to Live Run on a reload', async () => {
    const { platform } = await recordThroughRenderError();
    platform.RouteMap = null;

    await pressButton('Reload the screen');

    expect(screen.getByLabelText('Time: 1:40')).toBeOnTheScreen();
  });

  it('lets the runner finish without Live Run', async () => {
    const app = await recordThroughRenderError();

    await pressButton('Finish and save the run');

    expect(selectRuns(app)).toEqual([{ state: 'finished', durationSec: 100 }]);
  });
});
