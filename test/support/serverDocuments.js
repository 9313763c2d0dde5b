// Valid Firestore documents, without their server timestamps, for tests of the rules and functions.
import { joinIds } from '../../functions/shared/documentIds';

export const CLIENT_TIME_MS = Date.UTC(2026, 0, 1);

const EDITABLE_ROW = { createdAt: CLIENT_TIME_MS, updatedAt: CLIENT_TIME_MS, editedAt: {} };

const EMPTY_ITEM_CONTENT = {
  title: null,
  url: null,
  comment: null,
  imageUrl: null,
  lat: null,
  lng: null,
  address: null,
  placeProviderId: null,
};

export const ITEM_TOMBSTONE = { ...EMPTY_ITEM_CONTENT, deletedAt: CLIENT_TIME_MS };
export const NOTE_TOMBSTONE = { body: null, itemId: null, deletedAt: CLIENT_TIME_MS };
export const COLLECTION_TOMBSTONE = {
  title: null,
  description: null,
  itemIds: [],
  lastAddedItemId: null,
  deletedAt: CLIENT_TIME_MS,
};

export function buildProfile(handle, fields) {
  return { ...EDITABLE_ROW, handle, displayName: 'Ana', avatarUrl: null, ...fields };
}

export function buildItem(ownerId, fields) {
  return {
    ...EDITABLE_ROW,
    ...EMPTY_ITEM_CONTENT,
    ownerId,
    kind: 'film',
    title: 'Heat',
    isPrivate: false,
    isImported: false,
    isTitleCustom: false,
    isKindCustom: false,
    isInspected: false,
    originItemId: null,
    originUserId: ownerId,
    originCreatedAt: null,
    doneAt: null,
    deletedAt: null,
    ...fields,
  };
}

export function buildCollection(ownerId, fields) {
  return {
    ...EDITABLE_ROW,
    ownerId,
    title: 'Heist films',
    description: null,
    visibility: 'followers',
    itemIds: [],
    lastAddedItemId: null,
    isImported: false,
    deletedAt: null,
    ...fields,
  };
}

export function buildNote(authorId, fields) {
  return { ...EDITABLE_ROW, authorId, body: 'Go early.', itemId: null, deletedAt: null, ...fields };
}

export function buildFollow(followerId, followeeId, fields) {
  return { followerId, followeeId, createdAt: CLIENT_TIME_MS, ...fields };
}

export function buildBlock(blockerId, blockedId, fields) {
  return { blockerId, blockedId, createdAt: CLIENT_TIME_MS, ...fields };
}

export function buildConversation({ noteId, noteAuthorId, replierId, ...fields }) {
  const memberIds = [noteAuthorId, replierId];
  const createdAt = CLIENT_TIME_MS;
  return { noteId, noteAuthorId, replierId, memberIds, lastMessage: null, createdAt, ...fields };
}

export function buildMessage(senderId, fields) {
  return { senderId, body: 'Thanks!', createdAt: CLIENT_TIME_MS, ...fields };
}

/** Returns `{ path: fields }` for a profile and a handle for each of `userIds`. */
export function buildUserDocuments(userIds) {
  return Object.fromEntries(
    userIds.flatMap((userId) => [
      [`users/${userId}`, buildProfile(userId)],
      [`handles/${userId}`, { userId }],
    ]),
  );
}

/** Returns `{ path: fields }` for a follow of `followeeId` by each of `followerIds`. */
export function buildFollowDocuments(followerIds, followeeId) {
  return Object.fromEntries(
    followerIds.map((followerId) => [
      `follows/${joinIds(followerId, followeeId)}`,
      buildFollow(followerId, followeeId),
    ]),
  );
}

/** Adds the server timestamps that a document at `path` has, unless `fields` sets them. */
export function addServerTimestamps(path, fields, timestamp) {
  const collectionId = path.split('/').at(-2);
  if (collectionId === 'handles') return fields;
  if (collectionId === 'changeMarkers') return { serverUpdatedAt: timestamp, ...fields };
  if (['users', 'items', 'collections', 'notes', 'conversations'].includes(collectionId)) {
    return { serverCreatedAt: timestamp, serverUpdatedAt: timestamp, ...fields };
  }
  return { serverCreatedAt: timestamp, ...fields };
}
