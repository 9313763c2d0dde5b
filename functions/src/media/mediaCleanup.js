import { deleteMediaDocuments, readMedia } from './mediaDocuments.js';
import { parseMediaUrl } from '../../shared/mediaUrls.js';
import { processInBatches } from '../documents.js';
import { queryItemsWithImage, queryItemsWrittenSince } from '../queries.js';

function getMediaId(url) {
  return parseMediaUrl(url)?.mediaId;
}

async function isMediaReferenced(firestore, { userId, mediaId, itemsQuery }) {
  const profile = await firestore.doc(`users/${userId}`).get();
  let isReferenced = getMediaId(profile.get('avatarUrl')) === mediaId;
  await processInBatches(itemsQuery, (items) => {
    isReferenced ||= items.some((item) => getMediaId(item.get('imageUrl')) === mediaId);
  });
  return isReferenced;
}

/**
 * Deletes a photo if `userId` owns it and neither their profile nor one of their items references
 * it. Without its `imageUrl` to look up, the items written since the upload are scanned.
 */
export async function deleteUnreferencedMedia(firestore, { userId, mediaId, imageUrl }) {
  const media = await readMedia(firestore, mediaId);
  if (media?.ownerId !== userId) return;

  const itemsQuery = imageUrl
    ? queryItemsWithImage(firestore, { userId, imageUrl })
    : queryItemsWrittenSince(firestore, { userId, startTime: media.serverCreatedAt });
  if (await isMediaReferenced(firestore, { userId, mediaId, itemsQuery })) return;
  await deleteMediaDocuments(firestore, { mediaId, chunkCount: media.chunkCount });
}

/** Deletes the photo that an item or a profile stopped referencing. */
export async function deleteReplacedMedia(firestore, { userId, previousUrl, nextUrl }) {
  const mediaId = getMediaId(previousUrl);
  if (!mediaId || mediaId === getMediaId(nextUrl)) return;
  await deleteUnreferencedMedia(firestore, { userId, mediaId, imageUrl: previousUrl });
}

export function handleUserWrite(firestore, { id, before, after }) {
  return deleteReplacedMedia(firestore, {
    userId: id,
    previousUrl: before?.avatarUrl,
    nextUrl: after?.avatarUrl,
  });
}
