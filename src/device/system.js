import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import { isShareExtensionUrl } from './sharePayload';

const IMPERIAL_MEASUREMENT_SYSTEMS = ['uk', 'us'];

async function getInitialUrl() {
  const url = await Linking.getInitialURL();
  return url && !isShareExtensionUrl(url) ? url : null;
}

function subscribeToUrls(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (!isShareExtensionUrl(url)) listener(url);
  });
  return () => subscription.remove();
}

function usesMetricUnits() {
  return !IMPERIAL_MEASUREMENT_SYSTEMS.includes(getLocales()[0].measurementSystem);
}

function setAppearance(appearance) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createSystem() {
  SplashScreen.preventAutoHideAsync();
  return {
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    getInitialUrl,
    subscribeToUrls,
    usesMetricUnits,
    hideSplashScreen: SplashScreen.hideAsync,
    setAppearance,
  };
}
