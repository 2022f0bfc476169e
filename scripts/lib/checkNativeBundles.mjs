import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { runPackageCommand } from './runPackageCommand.mjs';

const MAX_ANDROID_BYTECODE_BYTES = 4_200_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|scripts)\/|\/(sql\.js|react-native-web)\//;
const UNLINKED_MODULE_PATTERNS = { android: /\/expo-audio\//, ios: /\/react-native-notify-kit\// };

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function readBundle(outputDirectory, platformName) {
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, fileMetadata[platformName].bundle);
  const { sources } = await readJson(`${bundlePath}.map`);
  const { size } = await stat(bundlePath);
  return { modulePaths: sources, sizeBytes: size };
}

function checkModules(modulePaths, platformName) {
  // Fails if the source map's path format changes, which would make the patterns match nothing.
  assert.ok(modulePaths.includes('/src/App.js'), `the ${platformName} bundle lacks /src/App.js`);

  const forbiddenPaths = modulePaths.filter(
    (modulePath) =>
      DEVELOPMENT_MODULE_PATTERN.test(modulePath) ||
      UNLINKED_MODULE_PATTERNS[platformName].test(modulePath),
  );
  assert.deepEqual(forbiddenPaths, []);
}

/** Exports both release bundles to outputDirectory and checks their modules and size. */
export async function checkNativeBundles(outputDirectory) {
  // With source maps, Hermes leaves its debug information out, as in Gradle's release build.
  runPackageCommand(['expo', 'export', '--source-maps', '--output-dir', outputDirectory]);
  const androidBundle = await readBundle(outputDirectory, 'android');
  const iosBundle = await readBundle(outputDirectory, 'ios');

  checkModules(androidBundle.modulePaths, 'android');
  checkModules(iosBundle.modulePaths, 'ios');
  console.log('Bundled modules: OK');

  console.log(`iOS bytecode: ${iosBundle.sizeBytes.toLocaleString('en')} bytes`);
  console.log(`Android bytecode: ${androidBundle.sizeBytes.toLocaleString('en')} bytes`);
  assert.ok(
    androidBundle.sizeBytes <= MAX_ANDROID_BYTECODE_BYTES,
    `Android bytecode must be at most ${MAX_ANDROID_BYTECODE_BYTES} bytes, received ${androidBundle.sizeBytes}`,
  );
}
