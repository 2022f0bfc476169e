// Draws the images in assets/ from the theme's colours and the app's mark.

import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { launchBrowser } from './lib/launchBrowser.mjs';

// `import` would warn that these ES modules belong to a package without "type": "module".
const require = createRequire(import.meta.url);
const { buildBrandMarkSvg } = require('../src/shared/theme/brandMark.js');
const { colors } = require('../src/shared/theme/tokens.js');

const ICON_SIZE = 1024;
const FONT_FILES = {
  semiBold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  extraBold: '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf',
  monoRegular: '@expo-google-fonts/chivo-mono/400Regular/ChivoMono_400Regular.ttf',
};

function drawMark({ size, x = (ICON_SIZE - size) / 2, y = x }) {
  const svg = buildBrandMarkSvg({ size, barColor: colors.brand, beltColor: colors.textPrimary });
  return `<g transform="translate(${x} ${y})">${svg}</g>`;
}

function drawAppIcon() {
  return `
    <linearGradient id="tint" x2="0.6" y2="1">
      <stop stop-color="${colors.brand}" stop-opacity="0.17"/>
      <stop offset="1" stop-color="${colors.brand}" stop-opacity="0"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="${colors.background}"/>
    <rect width="100%" height="100%" fill="url(#tint)"/>
    ${drawMark({ size: 700 })}`;
}

// Follows the layout of src/platform/widget/WeeklyProgressWidget.js, with example figures.
function drawWidgetPreview() {
  return `<g transform="scale(3)" fill="${colors.textSecondary}" font-size="14">
    <rect x="0.5" y="0.5" width="319" height="169" rx="20" fill="${colors.surface}"
      stroke="${colors.outline}"/>
    <text x="17" y="31" font-family="semiBold" font-size="11" letter-spacing="1.3"
      fill="${colors.textLabel}">THIS WEEK</text>
    ${drawMark({ size: 24, x: 279, y: 15 })}
    <text x="17" y="96" font-family="semiBold"><tspan font-family="extraBold" font-size="44"
      fill="${colors.textPrimary}">16.4</tspan><tspan dx="8">of 26.0 km</tspan></text>
    <rect x="17" y="117" width="286" height="8" rx="4" fill="${colors.brand}" opacity="0.2"/>
    <rect x="17" y="117" width="180" height="8" rx="4" fill="${colors.brand}"/>
    <text x="17" y="149" font-family="monoRegular">3 runs</text>
    <text x="303" y="149" font-family="monoRegular" text-anchor="end">1,265 kcal</text>
  </g>`;
}

const IMAGES = [
  { name: 'icon', content: drawAppIcon() },
  // Android crops the adaptive icon and the splash image to a circle of about 60% of their width.
  { name: 'adaptive-icon', content: drawMark({ size: 460, y: 256 }) },
  { name: 'splash', content: drawMark({ size: 500 }) },
  // Android draws only the alpha channel of a notification icon.
  {
    name: 'notification-icon',
    width: 96,
    content: buildBrandMarkSvg({ size: 96, barColor: 'white', beltColor: 'white' }),
  },
  { name: 'widget-preview', width: 960, height: 510, content: drawWidgetPreview() },
];

async function buildFontFace([fontFamily, fontFile]) {
  const base64 = await readFile(require.resolve(fontFile), 'base64');
  return `@font-face { font-family: ${fontFamily}; src: url(data:font/ttf;base64,${base64}); }`;
}

const fontFaces = await Promise.all(Object.entries(FONT_FILES).map(buildFontFace));
const browser = await launchBrowser();
try {
  const page = await browser.newPage();
  for (const { name, content, width = ICON_SIZE, height = width } of IMAGES) {
    await page.setViewport({ width, height });
    await page.setContent(`
      <style>${fontFaces.join('')} body { margin: 0; } svg { display: block; }</style>
      <svg width="${width}" height="${height}">${content}</svg>`);
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
    console.log(`Wrote assets/${name}.png`);
  }
} finally {
  await browser.close();
}
