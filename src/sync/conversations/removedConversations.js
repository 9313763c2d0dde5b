// Deleting an account deletes its conversations, and leaves no tombstone for the other member.
import { getOtherMemberId } from '../../domain/conversations';
import { getFeedStartTime } from '../../domain/feed';
import { listMessages } from '../../store/messages';

function hasReachedServer(tables, { id, serverUpdatedAt }) {
  return (
    serverUpdatedAt > 0 ||
    listMessages(tables.messages, id).some(({ syncState }) => syncState === 'synced')
  );
}

/**
 * Returns the ids of the stored conversations that the server may have deleted, given `pulledRows`:
 * all that changed after the server time `since`. An older one is included once its other member has
 * no profile.
 */
export function listUnverifiedConversationIds(tables, { userId, pulledRows, since }) {
  const pulledIds = new Set(pulledRows.map(({ id }) => id));
  return [...tables.conversations.values()]
    .filter((row) => !pulledIds.has(row.id) && hasReachedServer(tables, row))
    .filter(
      (row) => row.serverUpdatedAt >= since || !tables.people.has(getOtherMemberId(row, userId)),
    )
    .map(({ id }) => id);
}

/** Returns the ids of the conversations that never got a message and whose note has left Circle. */
export function listUnusedConversationIds(tables) {
  const feedStartTime = getFeedStartTime();
  return [...tables.conversations.values()]
    .filter(({ createdAt, serverUpdatedAt }) => serverUpdatedAt === 0 && createdAt < feedStartTime)
    .map(({ id }) => id)
    .filter((id) => listMessages(tables.messages, id).length === 0);
}
