// Every query that the functions run. The emulator ignores indexes, so a test checks each export of
// this module against firestore.indexes.json.
import { AggregateField } from 'firebase-admin/firestore';

function queryIds(collection, field, value) {
  return collection.where(field, '==', value).select();
}

export function queryFollowers(firestore, { userId }) {
  return firestore.collection('follows').where('followeeId', '==', userId).select('followerId');
}

export function queryFollowees(firestore, { userId }) {
  return queryIds(firestore.collection('follows'), 'followerId', userId);
}

export function queryFeedRowsByActor(firestore, { userId, actorId }) {
  return firestore.collection(`feed/${userId}/rows`).where('actorId', '==', actorId);
}

export function queryRecentSaves(firestore, { userId, startTime }) {
  return firestore
    .collection('items')
    .where('ownerId', '==', userId)
    .where('isPrivate', '==', false)
    .where('isImported', '==', false)
    .where('serverCreatedAt', '>', startTime)
    .orderBy('serverCreatedAt', 'desc')
    .select('serverCreatedAt');
}

export function queryRecentCollections(firestore, { userId, startTime }) {
  return firestore
    .collection('collections')
    .where('ownerId', '==', userId)
    .where('visibility', '==', 'followers')
    .where('deletedAt', '==', null)
    .where('serverUpdatedAt', '>', startTime)
    .orderBy('serverUpdatedAt')
    .select('serverUpdatedAt');
}

export function queryResaves(firestore, { itemId }) {
  return queryIds(firestore.collection('items'), 'originItemId', itemId);
}

export function queryCreditedItems(firestore, { userId }) {
  return queryIds(firestore.collection('items'), 'originUserId', userId);
}

export function queryItemsWithImage(firestore, { userId, imageUrl }) {
  return firestore
    .collection('items')
    .where('ownerId', '==', userId)
    .where('imageUrl', '==', imageUrl)
    .select('imageUrl');
}

export function queryItemsWrittenSince(firestore, { userId, startTime }) {
  return firestore
    .collection('items')
    .where('ownerId', '==', userId)
    .where('serverUpdatedAt', '>=', startTime)
    .orderBy('serverUpdatedAt')
    .select('imageUrl', 'serverUpdatedAt');
}

export function queryMedia(firestore, { userId }) {
  return firestore.collection('media').where('ownerId', '==', userId);
}

export function queryMediaUsage(firestore, { userId }) {
  return queryMedia(firestore, { userId }).aggregate({
    usedBytes: AggregateField.sum('sizeBytes'),
  });
}

export function queryConversations(firestore, { userId }) {
  return firestore
    .collection('conversations')
    .where('memberIds', 'array-contains', userId)
    .select();
}

export function queryMessages(firestore, { conversationId }) {
  return firestore.collection(`conversations/${conversationId}/messages`).select();
}

/** Returns queries for the rows of an account that have no subcollection and no required order. */
export function queryAccountRows(firestore, { userId }) {
  return [
    queryIds(firestore.collection('handles'), 'userId', userId),
    queryIds(firestore.collectionGroup('rows'), 'actorId', userId),
    firestore.collection(`feed/${userId}/rows`).select(),
    queryIds(firestore.collection('notes'), 'authorId', userId),
    queryIds(firestore.collection('collections'), 'ownerId', userId),
    queryIds(firestore.collection('items'), 'ownerId', userId),
    queryIds(firestore.collection('blocks'), 'blockerId', userId),
    queryIds(firestore.collection('blocks'), 'blockedId', userId),
    queryIds(firestore.collection('reports'), 'reporterId', userId),
    queryIds(firestore.collection('reports'), 'reportedUserId', userId),
  ];
}
