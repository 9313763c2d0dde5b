import { PermissionsAndroid, Platform } from 'react-native';

import { browserTab } from '../../src/device/browserTab';

test('is required only on Android once the app holds the camera permission', async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);

  expect(await browserTab.isRequired('https://example.com')).toBe(Platform.OS === 'android');
});

test('is not required without the camera permission', async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

  expect(await browserTab.isRequired('https://example.com')).toBe(false);
});

test('is required only on Android for an http:// page', async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

  expect(await browserTab.isRequired('http://example.com')).toBe(Platform.OS === 'android');
});
