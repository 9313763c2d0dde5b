import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { PHOTO_MAX_EDGE_PIXELS } from '../../functions/shared/limits';

const JPEG_QUALITY = 0.85;

/**
 * Writes the image at `uri` to the cache directory as a JPEG whose long edge is at most
 * PHOTO_MAX_EDGE_PIXELS, and returns the new URI. Only pixels are copied, so GPS tags are dropped.
 */
export async function encodeJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let originalImage;
  let resizedImage;
  try {
    // The rendered size has the EXIF rotation applied, unlike the size in the file's header.
    originalImage = await context.renderAsync();
    const longEdge = originalImage.width >= originalImage.height ? 'width' : 'height';
    if (originalImage[longEdge] > PHOTO_MAX_EDGE_PIXELS) {
      resizedImage = await context.resize({ [longEdge]: PHOTO_MAX_EDGE_PIXELS }).renderAsync();
    }
    const image = resizedImage ?? originalImage;
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    // A decoded 48 MP photo holds 190 MB of native memory until it is released.
    resizedImage?.release();
    originalImage?.release();
    context.release();
  }
}
