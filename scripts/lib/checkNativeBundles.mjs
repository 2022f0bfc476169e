import assert from 'node:assert/strict';

import { inspectReleaseBundle, measureExportSizeBytes } from './exportNativeBundles.mjs';

const MAX_ANDROID_BYTECODE_BYTES = 4_200_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|scripts)\/|\/(sql\.js|react-native-web)\//;
const UNLINKED_MODULE_PATTERNS = { android: /\/expo-audio\//, ios: /\/react-native-notify-kit\// };

async function checkModules(platformName) {
  const { modulePaths } = await inspectReleaseBundle(platformName);
  // Fails if the source map's path format changes, which would make the patterns match nothing.
  assert.ok(modulePaths.includes('/src/App.js'), `the ${platformName} bundle lacks /src/App.js`);

  const forbiddenPaths = modulePaths.filter(
    (modulePath) =>
      DEVELOPMENT_MODULE_PATTERN.test(modulePath) ||
      UNLINKED_MODULE_PATTERNS[platformName].test(modulePath),
  );
  assert.deepEqual(forbiddenPaths, []);
}

/** Exports both release bundles and checks their modules and size. */
export async function checkNativeBundles() {
  await checkModules('android');
  await checkModules('ios');
  console.log('Bundled modules: OK');

  const sizeBytes = await measureExportSizeBytes('android');
  console.log(`Android bytecode: ${sizeBytes.toLocaleString('en')} bytes`);
  assert.ok(
    sizeBytes <= MAX_ANDROID_BYTECODE_BYTES,
    `Android bytecode must be at most ${MAX_ANDROID_BYTECODE_BYTES} bytes, received ${sizeBytes}`,
  );
}
