// Every Firestore query that the app makes. Each needs its index in firestore.indexes.json.
// `since` and `until` are server times in ms, and `afterRow` is the last row of the previous page.
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import { convertToTimestamp } from './documents';
import { LIBRARY_KINDS, PLACE_KINDS } from '../../functions/shared/kinds';
import { USER_QUERY_MAX_RESULTS } from '../../functions/shared/limits';

const OWNER_FIELDS = { items: 'ownerId', collections: 'ownerId', notes: 'authorId' };

function pageByTime(field, direction, { since = 0, afterRow, maxCount }) {
  const constraints = [
    where(field, '>', convertToTimestamp(since)),
    orderBy(field, direction),
    orderBy(documentId(), direction),
  ];
  if (afterRow) constraints.push(startAfter(convertToTimestamp(afterRow[field]), afterRow.id));
  if (maxCount) constraints.push(limit(maxCount));
  return constraints;
}

function filterSharedItems(ownerId, kinds) {
  return [
    where('ownerId', '==', ownerId),
    where('isPrivate', '==', false),
    where('deletedAt', '==', null),
    where('kind', 'in', kinds),
  ];
}

/** For each query name, a function from its parameters to `[collectionPath, ...constraints]`. */
const QUERY_DEFINITIONS = {
  ownRows: ({ tableName, userId, ...page }) => [
    tableName,
    where(OWNER_FIELDS[tableName], '==', userId),
    ...pageByTime('serverUpdatedAt', 'asc', page),
  ],
  latestOwnRow: ({ tableName, userId }) => [
    tableName,
    where(OWNER_FIELDS[tableName], '==', userId),
    ...pageByTime('serverUpdatedAt', 'desc', { maxCount: 1 }),
  ],
  follows: ({ userId }) => ['follows', where('followerId', '==', userId)],
  followers: ({ userId }) => ['follows', where('followeeId', '==', userId)],
  latestFollower: ({ userId }) => [
    'follows',
    where('followeeId', '==', userId),
    ...pageByTime('serverCreatedAt', 'desc', { maxCount: 1 }),
  ],
  blocks: ({ userId }) => ['blocks', where('blockerId', '==', userId)],
  usersByHandlePrefix: ({ prefix }) => [
    'users',
    where('handle', '>=', prefix),
    where('handle', '<', `${prefix}\uf8ff`),
    orderBy('handle'),
    limit(USER_QUERY_MAX_RESULTS),
  ],
  usersByHandles: ({ handles, until }) => [
    'users',
    where('handle', 'in', handles),
    where('serverUpdatedAt', '<=', convertToTimestamp(until)),
    limit(USER_QUERY_MAX_RESULTS),
  ],
  feedRows: ({ userId, ...page }) => [
    `feed/${userId}/rows`,
    ...pageByTime('serverCreatedAt', 'desc', page),
  ],
  personPlaces: ({ ownerId, ...page }) => [
    'items',
    ...filterSharedItems(ownerId, PLACE_KINDS),
    ...pageByTime('serverUpdatedAt', 'asc', page),
  ],
  personLibraryItems: ({ ownerId, until }) => [
    'items',
    ...filterSharedItems(ownerId, LIBRARY_KINDS),
    where('serverUpdatedAt', '<=', convertToTimestamp(until)),
  ],
  personCollections: ({ ownerId, ...page }) => [
    'collections',
    where('ownerId', '==', ownerId),
    where('visibility', '==', 'followers'),
    where('deletedAt', '==', null),
    ...pageByTime('serverUpdatedAt', 'asc', page),
  ],
  conversations: ({ userId, ...page }) => [
    'conversations',
    where('memberIds', 'array-contains', userId),
    ...pageByTime('serverUpdatedAt', 'desc', page),
  ],
  messages: ({ conversationId, ...page }) => [
    `conversations/${conversationId}/messages`,
    ...pageByTime('serverCreatedAt', 'desc', page),
  ],
};

export const QUERY_NAMES = Object.keys(QUERY_DEFINITIONS);

export function buildQuery(firestore, queryName, parameters) {
  const [collectionPath, ...constraints] = QUERY_DEFINITIONS[queryName](parameters);
  return query(collection(firestore, collectionPath), ...constraints);
}
