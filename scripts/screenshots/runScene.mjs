import { captureViewports, DEFAULT_VIEWPORT } from './captureViewports.mjs';
import { createPreviewDriver } from '../lib/previewDriver.mjs';

const THURSDAY_MORNING = '2027-03-18T07:00';
const STEP_TIMEOUT_MS = 60_000;

function reportPageProblems(page, origin, problems) {
  page.on('pageerror', (error) => problems.push(`uncaught error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`console error: ${message.text()}`);
  });
  page.on('request', (request) => {
    const isOutside = /^https?:/.test(request.url()) && !request.url().startsWith(origin);
    if (isOutside) problems.push(`outside request: ${request.url()}`);
  });
}

/**
 * Runs one scene in a new browser profile and returns its problems. A scene is
 * `{ name, scenario, now?, expectedError?, run(driver) }`, where expectedError is a RegExp for the
 * console errors that it provokes, and `driver` is a preview driver with captureScreen(name).
 */
export async function runScene(scene, { browser, origin, outputDirectory, hasLargeText }) {
  const { scenario, now = THURSDAY_MORNING, expectedError } = scene;
  const problems = [];
  const browserContext = await browser.createBrowserContext();
  const page = await browserContext.newPage();
  reportPageProblems(page, origin, problems);

  async function captureScreen(name) {
    const pathPrefix = `${outputDirectory}/${name}`;
    problems.push(...(await captureViewports(page, { pathPrefix, hasLargeText })));
  }

  try {
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    await page.setViewport(DEFAULT_VIEWPORT);
    await page.emulateMediaFeatures([{ name: 'prefers-reduced-motion', value: 'reduce' }]);
    await page.goto(`${origin}/?${new URLSearchParams({ scenario, now })}`);
    await page.waitForSelector('.phone [role=button], .phone [role=tab]');
    await scene.run({ ...createPreviewDriver(page), captureScreen });
  } catch (error) {
    problems.push(error.message);
    await page.screenshot({ path: `${outputDirectory}/failed-${scene.name}.png` });
  }
  await browserContext.close();
  return problems.filter((problem) => !expectedError?.test(problem));
}
