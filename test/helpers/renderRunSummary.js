import { renderOnboardedApp } from './renderApp';
import { openTab, pressButton, selectOption } from './userActions';

/** Renders the summary of the one run that launchOptions.arrange saves, opened from Progress. */
export async function renderRunSummary(launchOptions) {
  const app = await renderOnboardedApp(launchOptions);
  await openTab('Progress');
  await selectOption('Records');
  await pressButton(/^Longest run/);
  return app;
}

/** Renders the summary that follows finishing the run that launchOptions.arrange starts. */
export async function renderNewRunSummary({ durationSec, ...launchOptions }) {
  const app = await renderOnboardedApp(launchOptions);
  const { clock } = app.platform;
  clock.setTimeMs(clock.getTimeMs() + durationSec * 1000);
  await app.act(app.services.recorder.finishRun);
  return app;
}
