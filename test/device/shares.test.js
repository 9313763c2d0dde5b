import { File, Paths } from 'expo-file-system';
import { ShareIntentModule } from 'expo-share-intent';
import { AppState, BackHandler, Linking, Platform } from 'react-native';

import { mockNativeEvents } from './support/mockNativeEvents';
import { shares } from '../../src/device/shares';
import { waitUntil } from '../support/waitUntil';

jest.mock('expo-share-intent', () => ({
  getShareExtensionKey: () => 'findlingShareKey',
  ShareIntentModule: {
    addListener: jest.fn(),
    clearShareIntent: jest.fn(),
    getShareIntent: jest.fn(),
  },
}));

const EXTENSION_URL = 'findling://dataUrl=findlingShareKey?nonce=0F8A-11#text';
const TEXT_SHARE = { text: 'Heat', title: '', imageUris: [] };

/** Mocks a native module that holds `payload` until it is cleared. */
function mockNativeShares({ platform, payload = null, initialUrl = null }) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const native = {
    payload,
    emitModuleEvent: mockNativeEvents(ShareIntentModule.addListener),
    emitLinkingEvent: mockNativeEvents(Linking.addEventListener),
    emitAppStateEvent: mockNativeEvents(AppState.addEventListener),
  };
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  ShareIntentModule.getShareIntent.mockImplementation(async () => {
    if (native.payload) await native.emitModuleEvent({ value: native.payload }, 'onChange');
  });
  ShareIntentModule.clearShareIntent.mockImplementation(() => {
    native.payload = null;
  });
  return native;
}

function recordShares() {
  const receivedShares = [];
  shares.subscribe(async (share) => receivedShares.push(share));
  return receivedShares;
}

describe('iOS', () => {
  const payload = JSON.stringify({ text: 'Heat', type: 'text' });

  test('delivers the share that launched the app', async () => {
    const native = mockNativeShares({ platform: 'ios', payload, initialUrl: EXTENSION_URL });

    const receivedShares = recordShares();

    await waitUntil(() => native.payload === null);
    expect(receivedShares).toEqual([TEXT_SHARE]);
  });

  test('delivers a share to the running app', async () => {
    const native = mockNativeShares({ platform: 'ios', payload });
    const receivedShares = recordShares();

    await native.emitLinkingEvent({ url: EXTENSION_URL }, 'url');

    expect(receivedShares).toEqual([TEXT_SHARE]);
  });

  test('delivers a share once when its URL is reported twice', async () => {
    const native = mockNativeShares({ platform: 'ios', payload, initialUrl: EXTENSION_URL });
    const receivedShares = recordShares();

    await native.emitLinkingEvent({ url: EXTENSION_URL }, 'url');

    await waitUntil(() => native.payload === null);
    expect(receivedShares).toHaveLength(1);
  });

  test.each(['findling://u/ana_r', 'findling://dataUrl=findlingShareKey'])(
    'does not pass %s to the native module',
    async (url) => {
      const native = mockNativeShares({ platform: 'ios' });
      recordShares();

      await native.emitLinkingEvent({ url }, 'url');

      expect(ShareIntentModule.getShareIntent).not.toHaveBeenCalled();
    },
  );

  test('deletes the extension’s copy of an image after delivery', async () => {
    const imageFile = new File(Paths.cache, 'shared.jpg');
    imageFile.write('pixels');
    const value = JSON.stringify({ files: [{ path: imageFile.uri, mimeType: 'image/jpeg' }] });
    const native = mockNativeShares({ platform: 'ios' });
    recordShares();

    await native.emitModuleEvent({ value }, 'onChange');

    expect(imageFile.exists).toBe(false);
  });
});

describe('Android', () => {
  const payload = { text: 'Heat', type: 'text' };

  test('delivers the share that launched the app', async () => {
    const native = mockNativeShares({ platform: 'android', payload });

    const receivedShares = recordShares();

    await waitUntil(() => native.payload === null);
    expect(receivedShares).toEqual([TEXT_SHARE]);
  });

  test('delivers the share of an activity created in a running process', async () => {
    const native = mockNativeShares({ platform: 'android' });
    const receivedShares = recordShares();

    native.payload = payload;
    await native.emitAppStateEvent('active', 'change');

    expect(receivedShares).toEqual([TEXT_SHARE]);
  });

  test('returns to the source app', async () => {
    mockNativeShares({ platform: 'android' });
    jest.spyOn(BackHandler, 'exitApp').mockReturnValue();

    await shares.returnToSourceApp();

    expect(BackHandler.exitApp).toHaveBeenCalled();
  });
});

test('keeps the native payload while the listener is storing the share', async () => {
  const payload = JSON.stringify({ text: 'Heat', type: 'text' });
  const native = mockNativeShares({ platform: 'ios', payload, initialUrl: EXTENSION_URL });
  const pendingListener = jest.fn(() => new Promise(() => {}));

  shares.subscribe(pendingListener);

  await waitUntil(() => pendingListener.mock.lastCall);
  expect(native.payload).toBe(payload);
});

test('delivers nothing after unsubscribing', async () => {
  const native = mockNativeShares({ platform: 'android' });
  const listener = jest.fn();
  const unsubscribe = shares.subscribe(listener);

  unsubscribe();
  await native.emitModuleEvent({ value: { text: 'Heat' } }, 'onChange');

  expect(listener).not.toHaveBeenCalled();
});
