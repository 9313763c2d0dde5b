import assert from 'node:assert/strict';

import { runExpo } from './runExpo.mjs';

const EXPECTED_SHARE_TARGETS = [
  'android.intent.action.SEND image/*',
  'android.intent.action.SEND text/plain',
  'android.intent.action.SEND_MULTIPLE image/*',
];

// Gradle later merges in the libraries' own manifests, with CAMERA and POST_NOTIFICATIONS.
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// expo-dev-client adds this key, and a build phase that removes it from release builds.
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function getAndroidName(element) {
  return element.$['android:name'];
}

function checkShareTargets(manifest) {
  const shareTargets = manifest.application[0].activity
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .flatMap(({ action: [action], data = [] }) =>
      data.map((element) => `${getAndroidName(action)} ${element.$['android:mimeType']}`),
    )
    .filter((target) => target.startsWith('android.intent.action.SEND'));
  assert.deepEqual(shareTargets.sort(), EXPECTED_SHARE_TARGETS);
}

function checkPermissions(manifest) {
  const elements = manifest['uses-permission'];
  const blockedElements = elements.filter((element) => element.$['tools:node'] === 'remove');
  const requestedElements = elements.filter((element) => !blockedElements.includes(element));
  assert.deepEqual(requestedElements.map(getAndroidName).sort(), EXPECTED_PERMISSIONS);
  assert.deepEqual(blockedElements.map(getAndroidName).sort(), EXPECTED_BLOCKED_PERMISSIONS);
}

function checkUsageStrings(infoPlist) {
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY,
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  for (const key of usageKeys) {
    assert.match(infoPlist[key], /^Findling /, `${key} has a library's default text.`);
  }
}

/** Asserts share targets, permissions and usage strings in the introspected native config. */
export async function checkNativeConfig() {
  const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
  const { android, ios } = config._internal.modResults;

  checkShareTargets(android.manifest.manifest);
  checkPermissions(android.manifest.manifest);
  checkUsageStrings(ios.infoPlist);
  assert.deepEqual(ios.infoPlist.UIBackgroundModes.sort(), ['fetch', 'processing']);
  assert.deepEqual(ios.entitlements['com.apple.security.application-groups'], [
    `group.${config.ios.bundleIdentifier}`,
  ]);
  console.log('Share targets, permissions and usage strings are as expected.');
}
