import sharp from 'sharp';

import { FUNCTIONS_URL } from './callFunction';
import { buildMediaUrl } from '../../functions/shared/mediaUrls';
import { storeUpload } from '../../functions/src/media/uploadMedia';

export function createImage({ width = 64, height = 48, noise } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#E8743A', noise } });
}

/** Stores a small photo as an upload does, and returns `{ mediaId, imageUrl, bytes }`. */
export async function storePhoto(firestore, ownerId) {
  const bytes = await createImage().jpeg().toBuffer();
  const mediaId = await storeUpload(firestore, { ownerId, bytes });
  return { mediaId, imageUrl: buildMediaUrl(FUNCTIONS_URL, mediaId), bytes };
}
