import { TWENTY_KM_FITNESS } from './planScenarios';
import { renderOnboardedApp } from './renderApp';
import { openTab } from './userActions';

/** Renders the app on the Plan tab, with a first week of 20 km. See renderOnboardedApp. */
export async function renderPlanTab(options) {
  const app = await renderOnboardedApp({ fitness: TWENTY_KM_FITNESS, ...options });
  await openTab('Plan');
  return app;
}
