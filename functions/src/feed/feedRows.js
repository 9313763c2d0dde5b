// A feed row is a function of one follow and one source (an item, collection or note). Every trigger
// recomputes rows from their current state, so the order and number of deliveries do not matter.
import { Timestamp } from 'firebase-admin/firestore';

import { joinIds } from '../../shared/documentIds.js';
import { CIRCLE_WINDOW_DAYS } from '../../shared/limits.js';
import { hasReceivedNote } from '../access.js';
import { DAY_MS } from '../durations.js';

export const CIRCLE_WINDOW_MS = CIRCLE_WINDOW_DAYS * DAY_MS;

const SOURCE_TYPES = {
  save: {
    collectionId: 'items',
    actorField: 'ownerId',
    timeField: 'serverCreatedAt',
    isPublished: (item) => !item.isPrivate && !item.isImported,
  },
  collection: {
    collectionId: 'collections',
    actorField: 'ownerId',
    timeField: 'serverUpdatedAt',
    // An import adds no rows, but an imported collection that its owner shares later does.
    isPublished: ({ visibility, isImported, editedAt }) =>
      visibility === 'followers' && (!isImported || 'visibility' in editedAt),
  },
  note: {
    collectionId: 'notes',
    actorField: 'authorId',
    timeField: 'serverCreatedAt',
    isPublished: () => true,
  },
};

/** Returns the row that `source` puts into followers' feeds, or null when it puts none. */
export function buildFeedRow({ type, refId }, source) {
  const { actorField, timeField, isPublished } = SOURCE_TYPES[type];
  if (!source || source.deletedAt !== null || !isPublished(source)) return null;

  const expiryMs = source[timeField].toMillis() + CIRCLE_WINDOW_MS;
  if (expiryMs <= Date.now()) return null;
  return {
    actorId: source[actorField],
    type,
    refId,
    serverCreatedAt: source[timeField],
    expiresAt: Timestamp.fromMillis(expiryMs),
  };
}

function shouldDeliverRow(row, follow) {
  if (!row || !follow) return false;
  return row.type !== 'note' || hasReceivedNote(follow, row);
}

/**
 * Sets or deletes the row of each of `rowKeys` ({ type, refId }) in the feed of each of
 * `followerIds`. The transaction reads the follows and the sources, so it cannot bring back a row
 * after either one is gone.
 */
export function reconcileFeedRows(firestore, { actorId, followerIds, rowKeys }) {
  const followReferences = followerIds.map((followerId) =>
    firestore.doc(`follows/${joinIds(followerId, actorId)}`),
  );
  const sourceReferences = rowKeys.map(({ type, refId }) =>
    firestore.doc(`${SOURCE_TYPES[type].collectionId}/${refId}`),
  );

  return firestore.runTransaction(async (transaction) => {
    const follows = await transaction.getAll(...followReferences);
    const sources = await transaction.getAll(...sourceReferences);

    for (const [sourceIndex, rowKey] of rowKeys.entries()) {
      const row = buildFeedRow(rowKey, sources[sourceIndex].data());
      const rowId = joinIds(rowKey.type, rowKey.refId);
      for (const [followIndex, followerId] of followerIds.entries()) {
        const rowReference = firestore.doc(`feed/${followerId}/rows/${rowId}`);
        if (shouldDeliverRow(row, follows[followIndex].data())) transaction.set(rowReference, row);
        else transaction.delete(rowReference);
      }
    }
  });
}
