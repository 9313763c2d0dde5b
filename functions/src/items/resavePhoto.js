import { FieldValue } from 'firebase-admin/firestore';

import { buildMediaUrl, parseMediaUrl } from '../../shared/mediaUrls.js';
import { isAccountDeleted } from '../access.js';
import { createDocumentReader } from '../documents.js';
import {
  addMedia,
  hasQuotaFor,
  readMedia,
  readOriginal,
  readThumbnail,
} from '../media/mediaDocuments.js';

/** Returns the photo, or null when it is gone or does not fit the quota of `ownerId`. */
async function readPhotoToCopy(firestore, { ownerId, mediaId }) {
  const [original, thumbnail] = await Promise.all([
    readOriginal(firestore, mediaId),
    readThumbnail(firestore, mediaId),
  ]);
  if (!original || !thumbnail) return null;

  const photo = { original, thumbnail };
  return (await hasQuotaFor(firestore, { ownerId, photo })) ? photo : null;
}

/**
 * Gives a re-save its own copy of another user's photo, so that it survives the source. The photo
 * is the one in the re-save's own `imageUrl`, which its owner could already download.
 */
export async function copyResavePhoto(firestore, { id, before, after }) {
  if (!after?.originItemId || after.imageUrl === before?.imageUrl) return;
  const { ownerId, imageUrl } = after;
  const { functionsUrl, mediaId } = parseMediaUrl(imageUrl) ?? {};
  if (!mediaId) return;

  const media = await readMedia(firestore, mediaId);
  if (media?.ownerId === ownerId) return;
  const photo = media && (await readPhotoToCopy(firestore, { ownerId, mediaId }));

  await firestore.runTransaction(async (transaction) => {
    const readDocument = createDocumentReader(firestore, transaction);
    const resave = await readDocument(`items/${id}`);
    if (resave?.imageUrl !== imageUrl || (await isAccountDeleted(readDocument, ownerId))) return;

    const copyId = photo && addMedia(firestore, transaction, { ownerId, photo });
    transaction.update(firestore.doc(`items/${id}`), {
      imageUrl: copyId ? buildMediaUrl(functionsUrl, copyId) : null,
      serverUpdatedAt: FieldValue.serverTimestamp(),
    });
  });
}
