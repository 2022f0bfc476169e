import { TWENTY_KM_FITNESS } from './planScenarios';
import { renderOnboardedApp } from './renderApp';

/** Renders Home with a 20 km first week. See renderOnboardedApp for `options`. */
export function renderHome(options) {
  return renderOnboardedApp({ fitness: TWENTY_KM_FITNESS, ...options });
}
