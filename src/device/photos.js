import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';

import { encodeJpeg } from './encodeJpeg';
import { deleteIfExists } from './fileSystem';
import { parsePermission } from './permission';

const PHOTO_DIRECTORY_NAME = 'photos';

async function pickFromLibrary({ maxCount }) {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  if (result.canceled) return [];
  // Android's fallback picker ignores `selectionLimit`.
  return result.assets.slice(0, maxCount).map((asset) => asset.uri);
}

async function requestCameraPermission() {
  return parsePermission(await ImagePicker.requestCameraPermissionsAsync());
}

async function takePhoto() {
  const result = await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
  return result.canceled ? null : result.assets[0].uri;
}

/** Returns, once, the URIs that a picker delivered after Android had destroyed the activity. */
async function claimPendingPhotos() {
  const result = await ImagePicker.getPendingResultAsync();
  return result?.assets?.map((asset) => asset.uri) ?? [];
}

function getPhotoDirectory() {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
}

// Paths are relative because the iOS document directory moves on an app update.
function getPhotoFile(path) {
  return new File(Paths.document, path);
}

function allocatePhotoPath() {
  getPhotoDirectory().create({ idempotent: true });
  return `${PHOTO_DIRECTORY_NAME}/${randomUUID()}.jpg`;
}

async function storePhoto(uri) {
  const jpegFile = new File(await encodeJpeg(uri));
  const path = allocatePhotoPath();
  await jpegFile.move(getPhotoFile(path));
  return path;
}

async function storeBytes(jpegBytes) {
  const path = allocatePhotoPath();
  getPhotoFile(path).write(jpegBytes);
  return path;
}

async function deleteAllPhotos() {
  deleteIfExists(getPhotoDirectory());
  await Image.clearDiskCache();
}

export const photos = {
  pickFromLibrary,
  requestCameraPermission,
  takePhoto,
  claimPendingPhotos,
  storePhoto,
  storeBytes,
  getUri: (path) => getPhotoFile(path).uri,
  readBase64: async (uri) => new File(uri).base64(),
  readBytes: async (path) => getPhotoFile(path).bytes(),
  deletePhoto: async (path) => deleteIfExists(getPhotoFile(path)),
  deleteAllPhotos,
};
