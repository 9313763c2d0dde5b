// The native module crashes on a URL without one of these fragments, and any app can open one.
const SHARE_EXTENSION_URL_PATTERN =
  /^findling:\/\/dataUrl=findlingShareKey\?nonce=[\w-]+#(file|media|text|weburl)$/;

/** Whether `url` is the deep link with which the iOS share extension opens the app. */
export function isShareExtensionUrl(url) {
  return SHARE_EXTENSION_URL_PATTERN.test(url);
}

function parseWebUrl({ url, meta }) {
  // Only Safari sends `meta`. Its `url` is document.baseURI, so app.config.js adds `pageUrl`.
  const { pageUrl = url, title = '' } = meta ? JSON.parse(meta) : {};
  return { text: pageUrl, title, imageUris: [] };
}

function getImageUris(files) {
  // Android's `filePath` is named after the image, so two images of one name overwrite each other.
  return files
    .filter((file) => file?.mimeType?.startsWith('image/'))
    .map((file) => file.contentUri ?? file.path);
}

/**
 * Converts the value of expo-share-intent's `onChange` event, JSON on iOS and an object on
 * Android, to `{ text, title, imageUris }`. The library's parser cuts URLs at a comma.
 */
export function parseSharePayload(value) {
  const payload = typeof value === 'string' ? JSON.parse(value) : value;
  if (payload.weburls?.length > 0) return parseWebUrl(payload.weburls[0]);
  return {
    text: payload.text ?? '',
    title: payload.meta?.title ?? '',
    imageUris: getImageUris(payload.files ?? []),
  };
}
