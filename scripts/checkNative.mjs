// Checks what a phone build would contain, without the Android SDK or Xcode.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkNativeBundles } from './lib/checkNativeBundles.mjs';
import { checkNativeProjects } from './lib/checkNativeProjects.mjs';

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'treadline-native-'));
try {
  await checkNativeProjects(path.join(temporaryDirectory, 'project'));
} finally {
  await rm(temporaryDirectory, { recursive: true });
}
await checkNativeBundles();
