import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { sessionStorage } from '../../src/device/sessionStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => keychain.delete(key)),
  };
});

const SESSION = { userId: 'user-a', email: 'ana@example.org' };

beforeEach(() => sessionStorage.writeSession(SESSION));

test('reads the session that was written', async () => {
  expect(await sessionStorage.readSession()).toEqual(SESSION);
});

test('reads no session after it is cleared', async () => {
  await sessionStorage.clearSession();

  expect(await sessionStorage.readSession()).toBeNull();
});

test('ignores a session that survived a reinstall in the keychain', async () => {
  await AsyncStorage.clear();

  expect(await sessionStorage.readSession()).toBeNull();
});

test('keeps the session readable while the phone is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    expect.any(String),
    expect.any(String),
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});

test('rejects on a keychain error instead of reporting no session', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keychain unavailable'));

  await expect(sessionStorage.readSession()).rejects.toThrow('Keychain unavailable');
});
