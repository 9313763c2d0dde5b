import * as Location from 'expo-location';

import { parsePermission } from './permission';

const LAST_KNOWN_MAX_AGE_MS = 5 * 60 * 1000;
const WATCH_DISTANCE_METERS = 10;
// The screens explain disabled location services; Android would add a dialog on every request.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

function parsePosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
}

async function getPermission() {
  return parsePermission(await Location.getForegroundPermissionsAsync());
}

async function requestPermission() {
  return parsePermission(await Location.requestForegroundPermissionsAsync());
}

async function getLastKnownPosition() {
  const lastLocation = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
  return lastLocation ? parsePosition(lastLocation) : null;
}

async function getCurrentPosition() {
  return parsePosition(await Location.getCurrentPositionAsync(POSITION_OPTIONS));
}

function watchPosition(listener) {
  const subscriptionPromise = Location.watchPositionAsync(
    { ...POSITION_OPTIONS, distanceInterval: WATCH_DISTANCE_METERS },
    (update) => listener(parsePosition(update)),
  ).catch((error) =>
    console.warn('watchPositionAsync failed; the position will not update.', error),
  );

  return () => {
    subscriptionPromise.then((subscription) => subscription?.remove());
  };
}

export const location = {
  getPermission,
  requestPermission,
  hasServicesEnabled: Location.hasServicesEnabledAsync,
  getLastKnownPosition,
  getCurrentPosition,
  watchPosition,
};
