import { getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import { mockNativeEvents } from './support/mockNativeEvents';
import { createSystem } from '../../src/device/system';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const EXTENSION_URL = 'findling://dataUrl=findlingShareKey?nonce=0F8A-11#weburl';
const PROFILE_URL = 'findling://u/ana_r';

test.each([
  { launchUrl: PROFILE_URL, expected: PROFILE_URL },
  { launchUrl: EXTENSION_URL, expected: null },
  { launchUrl: null, expected: null },
])(
  'has the initial URL $expected after a launch with $launchUrl',
  async ({ launchUrl, expected }) => {
    Linking.getInitialURL.mockResolvedValue(launchUrl);

    expect(await createSystem().getInitialUrl()).toBe(expected);
  },
);

test('keeps the share extension’s URL from navigation', async () => {
  const emitEvent = mockNativeEvents(Linking.addEventListener);
  const urls = [];
  createSystem().subscribeToUrls((url) => urls.push(url));

  await emitEvent({ url: EXTENSION_URL }, 'url');
  await emitEvent({ url: PROFILE_URL }, 'url');

  expect(urls).toEqual([PROFILE_URL]);
});

test.each([
  { measurementSystem: 'metric', expected: true },
  { measurementSystem: null, expected: true },
  { measurementSystem: 'uk', expected: false },
  { measurementSystem: 'us', expected: false },
])(
  'usesMetricUnits is $expected for the system $measurementSystem',
  ({ measurementSystem, expected }) => {
    getLocales.mockReturnValue([{ measurementSystem }]);

    expect(createSystem().usesMetricUnits()).toBe(expected);
  },
);

test.each([
  { appearance: 'dark', expected: 'dark' },
  { appearance: 'system', expected: 'unspecified' },
])('sets the color scheme $expected for the appearance $appearance', ({ appearance, expected }) => {
  jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  createSystem().setAppearance(appearance);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expected);
});
