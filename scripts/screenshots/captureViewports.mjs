import {
  findOverflowingTexts,
  measureHiddenHeight,
  scaleText,
  waitUntilIdle,
} from './pageFunctions.mjs';

export const DEFAULT_VIEWPORT = { width: 390, height: 844, deviceScaleFactor: 2 };
export const SMALL_VIEWPORT = { width: 320, height: 568, deviceScaleFactor: 2 };
const MAX_FULL_HEIGHT = 2000;
const LARGE_TEXT_SCALE = 1.3;

async function resizePage(page, viewport, hasLargeText) {
  await page.setViewport(viewport);
  await page.evaluate(waitUntilIdle);
  if (hasLargeText) await page.evaluate(scaleText, LARGE_TEXT_SCALE);
}

/**
 * Writes PREFIX-320.png and PREFIX-390.png and, where the screen scrolls, PREFIX-WIDTH-full.png
 * with all of its content. Returns a message for each text that overflows horizontally.
 */
export async function captureViewports(page, { pathPrefix, hasLargeText }) {
  const problems = [];
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const viewport of [SMALL_VIEWPORT, DEFAULT_VIEWPORT]) {
    const basePath = `${pathPrefix}-${viewport.width}${hasLargeText ? '-large-text' : ''}`;
    await resizePage(page, viewport, hasLargeText);
    await page.screenshot({ path: `${basePath}.png`, optimizeForSpeed: true });
    const overflowingTexts = await page.evaluate(findOverflowingTexts);
    problems.push(...overflowingTexts.map((text) => `${basePath}: "${text}" overflows`));

    const hiddenHeight = await page.evaluate(measureHiddenHeight);
    if (hiddenHeight > 0) {
      const height = Math.min(viewport.height + hiddenHeight, MAX_FULL_HEIGHT);
      await resizePage(page, { ...viewport, height }, hasLargeText);
      await page.screenshot({ path: `${basePath}-full.png`, optimizeForSpeed: true });
    }
  }
  await resizePage(page, DEFAULT_VIEWPORT, hasLargeText);
  return problems;
}
