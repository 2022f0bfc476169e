import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runPackageCommand } from './runPackageCommand.mjs';

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

/** Exports the release bundle of platformName and returns the result of `readBundle(bundlePath)`. */
async function exportBundle(platformName, extraArguments, readBundle) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'treadline-bundle-'));
  try {
    const exportArguments = ['--platform', platformName, '--output-dir', outputDirectory];
    runPackageCommand(['expo', 'export', ...exportArguments, ...extraArguments]);
    const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
    return await readBundle(path.join(outputDirectory, fileMetadata[platformName].bundle));
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

/** As in a store build, the debug information is in the source map and not in the bytecode. */
export function inspectReleaseBundle(platformName) {
  return exportBundle(platformName, ['--source-maps'], async (bundlePath) => ({
    modulePaths: (await readJson(`${bundlePath}.map`)).sources,
    sizeBytes: (await stat(bundlePath)).size,
  }));
}

/** Returns the bytecode size of a plain `expo export`, which includes the debug information. */
export function measureExportSizeBytes(platformName) {
  return exportBundle(platformName, [], async (bundlePath) => (await stat(bundlePath)).size);
}
