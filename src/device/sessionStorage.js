import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'findling.session';
// The iOS keychain survives a reinstall and AsyncStorage does not, so a session record without
// this marker belongs to an installation whose data is gone.
const INSTALLATION_MARKER_KEY = 'findling.installation';
// Background sync reads the session while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function readSession() {
  const [installationMarker, sessionJson] = await Promise.all([
    AsyncStorage.getItem(INSTALLATION_MARKER_KEY),
    SecureStore.getItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
  ]);
  return installationMarker && sessionJson ? JSON.parse(sessionJson) : null;
}

async function writeSession(record) {
  await SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(record), KEYCHAIN_OPTIONS);
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

function clearSession() {
  return SecureStore.deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS);
}

export const sessionStorage = { readSession, writeSession, clearSession };
