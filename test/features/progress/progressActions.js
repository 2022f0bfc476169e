import { fireEvent, screen } from '@testing-library/react-native';

import { addPastRun } from '@test/helpers/addPastRun';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { openTab } from '@test/helpers/userActions';

const CHART_WIDTH = 320;

/** Renders the app on Progress, after adding each of `runs` through addPastRun. */
export async function openProgress({ runs = [], ...launchOptions } = {}) {
  const app = await renderOnboardedApp({
    ...launchOptions,
    async arrange(launchedApp) {
      for (const run of runs) await addPastRun(launchedApp, run);
    },
  });
  await openTab('Progress');
  return app;
}

export function getChart(title) {
  return screen.getByRole('img', { name: new RegExp(`^${title} chart`) });
}

export function tapChart(title, locationX) {
  // Jest has no layout engine to report the width.
  fireEvent(getChart(title), 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  fireEvent(getChart(title), 'responderRelease', { nativeEvent: { locationX } });
}
