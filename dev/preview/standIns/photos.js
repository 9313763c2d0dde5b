import { clear, createStore, del, entries, get, set } from 'idb-keyval';

import { chooseFiles, readBlobBytes } from './fileInput';
import { PHOTO_MAX_EDGE_PIXELS } from '../../../functions/shared/limits';

const JPEG_QUALITY = 0.85;
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

async function chooseImageUris(maxCount) {
  const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
  return files.slice(0, maxCount).map((file) => URL.createObjectURL(file));
}

async function encodeJpeg(uri) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const scale = Math.min(1, PHOTO_MAX_EDGE_PIXELS / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

async function readBase64(uri) {
  const response = await fetch(uri);
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(reader.result.split(',')[1]));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
}

/** Keeps photos in IndexedDB. Their object URLs are created up front, because getUri is synchronous. */
export async function createPhotos(simulator) {
  const store = createStore('findling-photos', 'blobs');
  const storedPhotos = await entries(store);
  const urisByPath = new Map(storedPhotos.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  async function storeBlob(blob) {
    simulator.assertDiskHasSpace();
    const path = `photos/${crypto.randomUUID()}.jpg`;
    await set(path, blob, store);
    urisByPath.set(path, URL.createObjectURL(blob));
    return path;
  }

  return {
    pickFromLibrary: ({ maxCount }) => chooseImageUris(maxCount),
    requestCameraPermission: () => simulator.requestPermission('cameraPermission'),
    takePhoto: async () => (await chooseImageUris(1))[0] ?? null,
    claimPendingPhotos: async () => [],
    storePhoto: async (uri) => storeBlob(await encodeJpeg(uri)),
    storeBytes: (jpegBytes) => storeBlob(new Blob([jpegBytes], { type: 'image/jpeg' })),
    getUri: (path) => urisByPath.get(path) ?? MISSING_FILE_URI,
    readBase64,
    readBytes: async (path) => readBlobBytes(await get(path, store)),
    async deletePhoto(path) {
      await del(path, store);
      urisByPath.delete(path);
    },
    async deleteAllPhotos() {
      await clear(store);
      urisByPath.clear();
    },
  };
}
