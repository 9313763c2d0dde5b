import { HttpsError } from 'firebase-functions/https';

import { PHOTO_MAX_EDGE_PIXELS } from '../../shared/limits.js';

export const THUMBNAIL_EDGE_PIXELS = 480;

// Keeps a whole photo well inside Firestore's 10 MiB request. Re-encoded noise takes about 3 MB.
const STORED_MAX_BYTES = 5 * 1024 * 1024;
const INPUT_MAX_PIXELS = 50_000_000;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function createInvalidImageError(message) {
  return new HttpsError('invalid-argument', `jpegBase64 ${message}`, { reason: 'invalid-image' });
}

function encodeJpeg(image, { edgePixels, quality }) {
  return image
    .clone()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer();
}

async function encodePhoto(image, bytes) {
  const { width, height } = await image.metadata();
  const isOversized =
    Math.max(width, height) > PHOTO_MAX_EDGE_PIXELS || bytes.length > STORED_MAX_BYTES;
  const original = isOversized
    ? await encodeJpeg(image, { edgePixels: PHOTO_MAX_EDGE_PIXELS, quality: 82 })
    : bytes;
  const thumbnail = await encodeJpeg(image, { edgePixels: THUMBNAIL_EDGE_PIXELS, quality: 75 });
  return { original, thumbnail };
}

/** Validates a JPEG by decoding it, and returns the `{ original, thumbnail }` bytes to store. */
export async function preparePhoto(bytes) {
  // Checked first, so that uploads never reach sharp's decoders for other formats.
  if (!JPEG_SIGNATURE.equals(bytes.subarray(0, JPEG_SIGNATURE.length))) {
    throw createInvalidImageError('does not start with the JPEG signature.');
  }
  // Imported on first use: every function loads this module, and only uploadMedia decodes images.
  const { default: sharp } = await import('sharp');
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: INPUT_MAX_PIXELS });
  try {
    return await encodePhoto(image, bytes);
  } catch (error) {
    throw createInvalidImageError(`cannot be decoded: ${error.message}`);
  }
}
