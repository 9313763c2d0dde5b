import Constants from 'expo-constants';

import { buildExpoConfig } from './support/buildExpoConfig';
import { version } from '../../package.json';
import { readConfig } from '../../src/device/config';

jest.mock('expo-constants', () => ({ expoConfig: null }));

test('builds the config from the settings that .env.example lists', () => {
  Constants.expoConfig = buildExpoConfig();

  expect(readConfig()).toEqual({
    firebase: { apiKey: 'your-api-key', projectId: 'your-project-id', appId: 'your-app-id' },
    functionsUrl: 'https://us-central1-your-project-id.cloudfunctions.net',
    operator: {
      termsUrl: 'https://findling.example/terms',
      privacyUrl: 'https://findling.example/privacy',
      contactEmail: 'hello@findling.example',
    },
    appVersion: version,
  });
});

test.each([
  [
    'FINDLING_STREET_TILE_URL_TEMPLATE',
    'streetTileUrlTemplate',
    'https://tiles.example/{z}/{x}/{y}',
  ],
  ['FINDLING_STREET_TILE_ATTRIBUTION', 'streetTileAttribution', '© OpenStreetMap contributors'],
])('passes the optional %s as %s', (name, configKey, value) => {
  Constants.expoConfig = buildExpoConfig({ [name]: value });

  expect(readConfig()[configKey]).toBe(value);
});

test('names every missing setting', () => {
  Constants.expoConfig = buildExpoConfig({
    FINDLING_FIREBASE_API_KEY: undefined,
    FINDLING_TERMS_URL: '',
  });

  expect(readConfig).toThrow('FINDLING_FIREBASE_API_KEY is not set; FINDLING_TERMS_URL is not set');
});

test.each([
  ['FINDLING_PRIVACY_URL', 'findling.example/privacy', 'must be an https:// URL'],
  ['FINDLING_CONTACT_EMAIL', 'hello', 'must be an email address'],
  ['FINDLING_STREET_TILE_URL_TEMPLATE', 'https://tiles.example/', 'must contain {z}, {x} and {y}'],
])('refuses %s=%s', (name, value, expectedMessage) => {
  Constants.expoConfig = buildExpoConfig({ [name]: value });

  expect(readConfig).toThrow(`${name} ${expectedMessage}`);
});
