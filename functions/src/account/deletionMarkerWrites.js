import { getAuth } from 'firebase-admin/auth';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { deleteAuthUser } from '../auth/authUsers.js';
import { deleteInBatches, processInBatches, writeInBatches } from '../documents.js';
import { DAY_MS } from '../durations.js';
import { deleteMediaDocuments } from '../media/mediaDocuments.js';
import {
  queryAccountRows,
  queryConversations,
  queryCreditedItems,
  queryFollowees,
  queryFollowers,
  queryMedia,
  queryMessages,
} from '../queries.js';

// Longer than an ID token's hour and than the day for which a failed event is retried.
const MARKER_LIFETIME_MS = 2 * DAY_MS;

// Messages go first: they can only be found through their conversation.
function deleteConversations(firestore, userId) {
  return processInBatches(queryConversations(firestore, { userId }), async (conversations) => {
    for (const conversation of conversations) {
      await deleteInBatches(queryMessages(firestore, { conversationId: conversation.id }));
      await conversation.ref.delete();
    }
  });
}

function deletePhotos(firestore, userId) {
  return processInBatches(queryMedia(firestore, { userId }), (snapshots) =>
    Promise.all(
      snapshots.map((media) =>
        deleteMediaDocuments(firestore, { mediaId: media.id, chunkCount: media.get('chunkCount') }),
      ),
    ),
  );
}

function clearCredit(firestore, userId) {
  return writeInBatches(queryCreditedItems(firestore, { userId }), (batch, reference) =>
    batch.update(reference, { originUserId: null, serverUpdatedAt: FieldValue.serverTimestamp() }),
  );
}

/**
 * Removes an account. Each step queries for what is left, so a retry resumes after a crash or a
 * timeout. `expiresAt` is set last, so TTL never removes the marker of an unfinished deletion.
 */
export async function handleDeletionMarkerWrite(firestore, { id: userId, after: marker }) {
  if (!marker || marker.expiresAt) return;

  // Follows go first: without them nobody can read the account's rows or gain a feed row from it.
  await deleteInBatches(queryFollowers(firestore, { userId }));
  await deleteInBatches(queryFollowees(firestore, { userId }));
  await firestore.doc(`users/${userId}`).delete();
  await firestore.doc(`changeMarkers/${userId}`).delete();
  for (const query of queryAccountRows(firestore, { userId })) await deleteInBatches(query);
  await deleteConversations(firestore, userId);
  await clearCredit(firestore, userId);
  await deletePhotos(firestore, userId);
  await deleteAuthUser(getAuth(), userId);

  const expiresAt = Timestamp.fromMillis(Date.now() + MARKER_LIFETIME_MS);
  await firestore.doc(`deletionMarkers/${userId}`).set({ expiresAt }, { merge: true });
}
