import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createFakePermission } from './fakePermission';

export const SAMPLE_JPEG_BYTES = new Uint8Array(readFileSync('test/fixtures/photo.jpg'));

/** Photo files in memory. The picker returns `pickedUris`, and every stored photo is the sample. */
export function createFakePhotos() {
  const bytesByPath = new Map();
  const cameraPermission = createFakePermission();

  const photos = {
    bytesByPath,
    cameraPermissionState: cameraPermission.permissionState,
    documentDirectory: 'file:///documents/',
    pickedUris: ['file:///cache/picked.heic'],
    pendingUris: [],

    pickFromLibrary: async ({ maxCount }) => photos.pickedUris.slice(0, maxCount),
    requestCameraPermission: cameraPermission.requestPermission,
    takePhoto: async () => 'file:///cache/camera.jpg',
    claimPendingPhotos: async () => photos.pendingUris.splice(0),
    storePhoto: () => photos.storeBytes(SAMPLE_JPEG_BYTES),
    async storeBytes(bytes) {
      const path = `photos/${randomUUID()}.jpg`;
      bytesByPath.set(path, bytes);
      return path;
    },
    getUri: (path) => `${photos.documentDirectory}${path}`,
    async readBytes(path) {
      if (!bytesByPath.has(path)) throw new Error(`No photo at path ${path}`);
      return bytesByPath.get(path);
    },
    async readBase64(uri) {
      const bytes = await photos.readBytes(uri.replace(photos.documentDirectory, ''));
      return Buffer.from(bytes).toString('base64');
    },
    deletePhoto: async (path) => bytesByPath.delete(path),
    deleteAllPhotos: async () => bytesByPath.clear(),
  };
  return photos;
}
