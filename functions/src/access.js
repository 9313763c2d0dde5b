// The read conditions of firestore.rules, for server code that acts on behalf of a user.
// `readDocument` comes from createDocumentReader.
import { joinIds } from '../shared/documentIds.js';

async function hasDocument(readDocument, path) {
  return (await readDocument(path)) !== undefined;
}

function hasBlocked(readDocument, blockerId, blockedId) {
  return hasDocument(readDocument, `blocks/${joinIds(blockerId, blockedId)}`);
}

export function isAccountDeleted(readDocument, userId) {
  return hasDocument(readDocument, `deletionMarkers/${userId}`);
}

export async function hasProfile(readDocument, userId) {
  if (await isAccountDeleted(readDocument, userId)) return false;
  return hasDocument(readDocument, `users/${userId}`);
}

/** Returns the follow, or undefined when there is none or the followee has blocked the follower. */
export async function readActiveFollow(readDocument, { followerId, followeeId }) {
  if (await hasBlocked(readDocument, followeeId, followerId)) return undefined;
  return readDocument(`follows/${joinIds(followerId, followeeId)}`);
}

/** Unlike the rules, this also accepts the tombstone of a visible item, which keeps its credit. */
export async function canReadItem(readDocument, { userId, item }) {
  if (item.ownerId === userId) return true;
  if (item.isPrivate) return false;
  const userIds = { followerId: userId, followeeId: item.ownerId };
  return (await readActiveFollow(readDocument, userIds)) !== undefined;
}

export function hasReceivedNote(follow, note) {
  return follow !== undefined && follow.serverCreatedAt <= note.serverCreatedAt;
}

export async function canReadNote(readDocument, { userId, noteId, note }) {
  if (note.authorId === userId) return true;
  if (await hasBlocked(readDocument, note.authorId, userId)) return false;
  const follow = await readDocument(`follows/${joinIds(userId, note.authorId)}`);
  if (hasReceivedNote(follow, note)) return true;
  return hasDocument(readDocument, `conversations/${joinIds(noteId, userId)}`);
}
