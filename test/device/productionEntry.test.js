/**
 * These conditions select Firebase's React Native build, as Metro does.
 *
 * @jest-environment node
 * @jest-environment-options {"customExportConditions": ["react-native", "browser", "require"]}
 */
import { render, screen } from '@testing-library/react-native';
import { isTaskDefined } from 'expo-task-manager';
import { deleteApp, getApps } from 'firebase/app';
import { AppRegistry } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// The preset imitates Expo Go, in which several modules warn that they are unavailable.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: jest.requireActual('./support/buildExpoConfig').buildExpoConfig() },
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => null,
}));
jest.mock('expo-share-intent', () => ({
  ...jest.requireActual('expo-share-intent'),
  ShareIntentModule: { addListener: () => ({ remove: jest.fn() }), getShareIntent: async () => {} },
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));

beforeAll(() => {
  // Hermes has no Buffer, and libraries choose their Node code path when they find one.
  delete globalThis.Buffer;
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
});

afterAll(() => Promise.all(getApps().map(deleteApp)));

test('opens the sign-in screen on a new installation without a network', async () => {
  const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
});

test('defines the background task at module scope', () => {
  expect(isTaskDefined('findling-sync')).toBe(true);
});
