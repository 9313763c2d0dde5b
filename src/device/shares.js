import { File } from 'expo-file-system';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { AppState, BackHandler, Linking, Platform, Share } from 'react-native';

import { deleteIfExists } from './fileSystem';
import { isShareExtensionUrl, parseSharePayload } from './sharePayload';

function logShareError(error) {
  console.error('Receiving a share failed.', error);
}

/** Makes the native module emit `onChange` if it holds a payload. */
function requestPayload(url) {
  ShareIntentModule.getShareIntent(url).catch(logShareError);
}

function watchShareExtension() {
  let lastUrl = null;

  function handleUrl(url) {
    // A cold start can report the same URL as the initial URL and as an event.
    if (!isShareExtensionUrl(url) || url === lastUrl) return;
    lastUrl = url;
    requestPayload(url);
  }

  Linking.getInitialURL().then(handleUrl, logShareError);
  return Linking.addEventListener('url', ({ url }) => handleUrl(url));
}

// A running activity emits `onChange` itself. A new one, which Android can also create in a
// running process, holds its intent until it is requested.
function watchLaunchIntent() {
  requestPayload('');
  return AppState.addEventListener('change', (state) => {
    if (state === 'active') requestPayload('');
  });
}

async function deliverShare(value, listener) {
  const share = parseSharePayload(value);
  await listener(share);
  ShareIntentModule.clearShareIntent(getShareExtensionKey());
  // The extension copies images to the app group's container, which iOS never purges.
  if (Platform.OS === 'ios') share.imageUris.forEach((uri) => deleteIfExists(new File(uri)));
}

/** A share's `imageUris` are readable only until `listener` resolves. */
function subscribeToShares(listener) {
  const subscriptions = [
    ShareIntentModule.addListener('onChange', ({ value }) =>
      deliverShare(value, listener).catch(logShareError),
    ),
    ShareIntentModule.addListener('onError', ({ value }) => logShareError(value)),
    Platform.OS === 'ios' ? watchShareExtension() : watchLaunchIntent(),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

// iOS has no API for this; it shows its own back link in the status bar.
async function returnToSourceApp() {
  if (Platform.OS === 'android') BackHandler.exitApp();
}

async function shareText(text) {
  await Share.share({ message: text });
}

export const shares = { subscribe: subscribeToShares, returnToSourceApp, shareText };
