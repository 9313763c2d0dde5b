const path = require('node:path');

const { version } = require('./package.json');
const { withAndroidShareIntents } = require('./plugins/withAndroidShareIntents');
const { withAsyncStorageSize } = require('./plugins/withAsyncStorageSize');
const { withIosShareExtension } = require('./plugins/withIosShareExtension');

const DEFAULT_APP_ID = 'app.findling';
const DARK_BACKGROUND_COLOR = '#14161D';
const LIGHT_BACKGROUND_COLOR = '#F4EFE6';
const ACCENT_COLOR = '#E8743A';

/** The environment variables that src/device/config.js validates and reads on the phone. */
const EMBEDDED_SETTING_NAMES = [
  'FINDLING_FIREBASE_API_KEY',
  'FINDLING_FIREBASE_PROJECT_ID',
  'FINDLING_FIREBASE_APP_ID',
  'FINDLING_TERMS_URL',
  'FINDLING_PRIVACY_URL',
  'FINDLING_CONTACT_EMAIL',
  'FINDLING_STREET_TILE_URL_TEMPLATE',
  'FINDLING_STREET_TILE_ATTRIBUTION',
];

function readEmbeddedSettings() {
  const definedNames = EMBEDDED_SETTING_NAMES.filter((name) => process.env[name]);
  return Object.fromEntries(definedNames.map((name) => [name, process.env[name]]));
}

// Absolute, so that a project in another directory can extend this config.
function getIconPath(name) {
  return path.join(__dirname, 'assets', 'icons', `${name}.png`);
}

const buildNumber = process.env.FINDLING_BUILD_NUMBER || '1';

const shareIntentOptions = {
  // Also names the Xcode target, so it must differ from the app's name.
  iosShareExtensionName: 'Save to Findling',
  iosActivationRules: {
    // Version 2 offers the extension when any attachment matches, not only when all do.
    NSExtensionActivationDictionaryVersion: 2,
    NSExtensionActivationSupportsText: true,
    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    NSExtensionActivationSupportsWebPageWithMaxCount: 1,
    NSExtensionActivationSupportsImageWithMaxCount: 20,
  },
  preprocessorInjectJS: 'metas.pageUrl = document.URL;',
  androidIntentFilters: ['text/plain', 'image/*'],
  androidMultiIntentFilters: ['image/*'],
};

module.exports = {
  name: 'Findling',
  slug: 'findling',
  scheme: 'findling',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getIconPath('icon'),
  ios: {
    bundleIdentifier: process.env.FINDLING_IOS_BUNDLE_ID || DEFAULT_APP_ID,
    appleTeamId: process.env.FINDLING_APPLE_TEAM_ID,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        // A saved link can be plain http. The app's own requests stay on https.
        NSAllowsArbitraryLoadsInWebContent: true,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: process.env.FINDLING_ANDROID_PACKAGE || DEFAULT_APP_ID,
    versionCode: Number(buildNumber),
    // A new phone restores from the server; a backup would hold the Auth refresh token.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getIconPath('adaptive-foreground'),
      monochromeImage: getIconPath('adaptive-monochrome'),
      backgroundColor: DARK_BACKGROUND_COLOR,
    },
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9 and older.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    'expo-background-task',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Findling uses the camera when you take a photo to save.',
        photosPermission:
          'Findling keeps the photos you choose in your library or on your profile.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Findling uses your location to save the place you’re at and to show your saves nearby.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: getIconPath('notification'), color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-share-intent', shareIntentOptions],
    // expo-sharing only shares out; receiving through it too would list the app twice.
    ['expo-sharing', { ios: { enabled: false }, android: { enabled: false } }],
    [
      'expo-splash-screen',
      {
        image: getIconPath('splash-light'),
        imageWidth: 176,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: getIconPath('splash-dark'), backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    withAndroidShareIntents,
    withAsyncStorageSize,
    withIosShareExtension,
  ],
  extra: { settings: readEmbeddedSettings() },
};
