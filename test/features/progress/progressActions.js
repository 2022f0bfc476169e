import { fireEvent, screen } from '@testing-library/react-native';

import { addPastRun } from '@test/helpers/addPastRun';
import { renderOnboardedApp } from '@test/helpers/renderApp';
import { openTab } from '@test/helpers/userActions';

const CHART_LAYOUT = { width: 320, height: 168 };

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

/** Jest has no layout engine, so a chart draws nothing until it is given a size. */
export function layOutChart(title) {
  fireEvent(getChart(title), 'layout', { nativeEvent: { layout: CHART_LAYOUT } });
}

export function tapChart(title, locationX) {
  layOutChart(title);
  fireEvent(getChart(title), 'responderRelease', { nativeEvent: { locationX } });
}
