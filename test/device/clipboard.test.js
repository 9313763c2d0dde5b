import * as Clipboard from 'expo-clipboard';
import { Platform } from 'react-native';

import { clipboard } from '../../src/device/clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: async () => '', getUrlAsync: jest.fn() }));

test('reads an iOS link that has no text representation', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Clipboard.getUrlAsync.mockResolvedValue('https://example.org/film/heat');

  expect(await clipboard.readText()).toBe('https://example.org/film/heat');
});

test('reads an empty Android clipboard without the iOS-only URL API', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Clipboard.getUrlAsync.mockRejectedValue(new Error('getUrlAsync is not available on Android'));

  expect(await clipboard.readText()).toBe('');
});
