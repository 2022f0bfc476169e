import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

import { runPackageCommand } from './runPackageCommand.mjs';

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
  configPlugins.AndroidConfig.Manifest;
const { getSchemesFromManifest } = configPlugins.AndroidConfig.Scheme;

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins', 'src'];

// docs/phone-build.md gives the reason for each.
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_HEALTH',
  'FOREGROUND_SERVICE_LOCATION',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_USAGE_KEYS = [
  // expo-dev-client's key, which its build phase removes from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

// Prebuild runs on a copy, because it edits package.json and overwrites android/ and ios/.
async function generateProjects(projectDirectory) {
  for (const input of PREBUILD_INPUTS) {
    await cp(input, path.join(projectDirectory, input), { recursive: true });
  }
  await symlink(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runPackageCommand(['expo', 'prebuild', '--no-install'], projectDirectory);
}

async function readLibraryManifests() {
  const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));
  const manifestPaths = Object.keys(dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map((manifestPath) => readAndroidManifestAsync(manifestPath)));
}

/** Returns the permission names that remain once Gradle has merged `manifests`. */
function mergePermissions(manifests) {
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(elements.map((element) => element.$['android:name']));
  for (const element of elements) {
    if (element.$['tools:node'] === 'remove') names.delete(element.$['android:name']);
  }
  return [...names].sort();
}

async function checkAndroidProject(projectDirectory) {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  const permissions = mergePermissions([manifest, ...(await readLibraryManifests())]);
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  assert.ok(getSchemesFromManifest(manifest).includes('treadline'), 'the URL scheme is missing');

  const application = getMainApplicationOrThrow(manifest);
  const findAttributes = (tagName, name) =>
    application[tagName].find((element) => element.$['android:name'] === name)?.$;
  const foregroundService = findAttributes('service', 'app.notifee.core.ForegroundService');
  const mapsApiKey = findAttributes('meta-data', 'com.google.android.geo.API_KEY');
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(foregroundService['android:foregroundServiceType'], 'health');
  assert.equal(Boolean(mapsApiKey), Boolean(process.env.GOOGLE_MAPS_API_KEY));
  assert.ok(findAttributes('receiver', '.widget.WeeklyProgress'), 'the widget receiver is missing');

  const widgetProviderPath = path.join(mainDirectory, 'res/xml/widgetprovider_weeklyprogress.xml');
  assert.match(await readFile(widgetProviderPath, 'utf8'), /updatePeriodMillis="1800000"/);
}

async function checkIosProject(projectDirectory) {
  const configJson = runPackageCommand(
    ['expo', 'config', '--type', 'introspect', '--json'],
    projectDirectory,
  );
  const { infoPlist, entitlements } = JSON.parse(configJson).ios;
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(entitlements, {});
  assert.deepEqual(infoPlist.UIBackgroundModes.sort(), ['audio', 'location']);
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.match(infoPlist.NSLocationWhenInUseUsageDescription, /^Treadline .*outdoor run/);
  assert.match(infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription, /^Treadline .*outdoor run/);
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Dark');

  const appDelegatePath = path.join(projectDirectory, 'ios/Treadline/AppDelegate.swift');
  assert.match(await readFile(appDelegatePath, 'utf8'), /isExcludedFromBackup = true/);
}

function checkIosAutolinking() {
  const { dependencies } = JSON.parse(
    runPackageCommand(['expo-modules-autolinking', 'react-native-config', '-p', 'ios', '--json']),
  );
  assert.ok(dependencies['react-native-maps'], 'react-native-maps must be linked on iOS');
  assert.ok(!dependencies['react-native-notify-kit'], 'notify-kit must not be linked on iOS');
}

/** Generates both native projects in projectDirectory and checks their configuration. */
export async function checkNativeProjects(projectDirectory) {
  await generateProjects(projectDirectory);
  await checkAndroidProject(projectDirectory);
  console.log('Android manifest and widget: OK');
  await checkIosProject(projectDirectory);
  checkIosAutolinking();
  console.log('iOS Info.plist, entitlements, backup exclusion and autolinking: OK');
}
