import { renderOnboardedApp } from '@test/helpers/renderApp';
import { openTab, selectOption } from '@test/helpers/userActions';

/** Renders the app on the calculator named calculatorName. See renderOnboardedApp for `options`. */
export async function openCalculator(calculatorName, options) {
  const app = await renderOnboardedApp(options);
  await openTab('Tools');
  await selectOption(calculatorName);
  return app;
}
