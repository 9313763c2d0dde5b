import sharp from 'sharp';

import { drawArtwork } from './artwork/index.mjs';
import { buildMediaUrl } from '../../functions/shared/mediaUrls.js';
import { preparePhoto } from '../../functions/src/media/jpeg.js';
import { addMedia } from '../../functions/src/media/mediaDocuments.js';

/** Renders `image` and stores it as an upload of its owner. Returns its getMedia URL. */
export async function storeArtwork(firestore, { image, functionsUrl }) {
  const jpegBytes = await sharp(Buffer.from(drawArtwork(image)))
    .jpeg({ quality: 90 })
    .toBuffer();
  const photo = await preparePhoto(jpegBytes);
  const batch = firestore.batch();
  const mediaId = addMedia(firestore, batch, { ownerId: image.ownerId, photo });
  await batch.commit();
  return buildMediaUrl(functionsUrl, mediaId);
}
