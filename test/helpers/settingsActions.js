import { renderOnboardedApp } from './renderApp';
import { openTab, pressButton } from './userActions';

/** See renderOnboardedApp for `options`. */
export async function renderSettings(options) {
  const app = await renderOnboardedApp(options);
  await openTab('Settings');
  return app;
}

/** Opens the screen or sheet behind the Settings row with rowTitle. */
export async function renderSettingsEditor(rowTitle, options) {
  const app = await renderSettings(options);
  await pressButton(rowTitle);
  return app;
}
