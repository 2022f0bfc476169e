// Captures every scene of scripts/screenshots/scenes/ into screenshots/.
// Usage: npm run screenshots -- [--only REGEX] [--skip-build] [--large-text]

import { mkdir, readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { launchBrowser } from './lib/launchBrowser.mjs';
import { buildPreview, startPreviewServer } from './lib/previewServer.mjs';
import { runScene } from './screenshots/runScene.mjs';

const OUTPUT_DIRECTORY = 'screenshots';
const SCENE_DIRECTORY_URL = new URL('./screenshots/scenes/', import.meta.url);

async function loadScenes(namePattern) {
  const fileNames = await readdir(SCENE_DIRECTORY_URL);
  const sceneModules = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, SCENE_DIRECTORY_URL))),
  );
  return sceneModules.flatMap(({ scenes }) => scenes).filter(({ name }) => namePattern.test(name));
}

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    'skip-build': { type: 'boolean' },
    'large-text': { type: 'boolean' },
  },
});

if (!options['skip-build']) buildPreview();
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const scenes = await loadScenes(new RegExp(options.only));
const browser = await launchBrowser();
const server = await startPreviewServer();

for (const scene of scenes) {
  const problems = await runScene(scene, {
    browser,
    origin: server.origin,
    outputDirectory: OUTPUT_DIRECTORY,
    hasLargeText: options['large-text'],
  });
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${scene.name}`);
  for (const problem of problems) console.log(`     ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

await browser.close();
server.close();
