// A conversation row has two local fields, both server times: the user has seen every message up to
// `readUntil`, and needs no notification for any up to `notifiedUntil`.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { compareIds } from './compareIds';
import { joinIds } from '../../functions/shared/documentIds';

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** Returns a conversation that exists only on this phone until its first message is pushed. */
export function createConversation({ note, replierId }) {
  return {
    id: joinIds(note.id, replierId),
    noteId: note.id,
    noteAuthorId: note.authorId,
    replierId,
    memberIds: [note.authorId, replierId],
    lastMessage: null,
    createdAt: Date.now(),
    serverUpdatedAt: 0,
  };
}

export function getOtherMemberId({ noteAuthorId, replierId }, userId) {
  return noteAuthorId === userId ? replierId : noteAuthorId;
}

/** Returns the server's time, or the phone's until the server's copy has been pulled. */
export function getMessageTime(message) {
  return message.serverCreatedAt ?? message.createdAt;
}

/** Returns "14:05" or "2:05 PM", as the phone's locale writes it. */
export function formatMessageTime(message) {
  return timeFormat.format(getMessageTime(message));
}

/** An unsent message from an earlier day sorts last, and stays under the later day's heading. */
export function isFirstOfDay(message, previousMessage) {
  if (!previousMessage) return true;
  return differenceInCalendarDays(getMessageTime(message), getMessageTime(previousMessage)) > 0;
}

function getDeliveryRank({ serverCreatedAt, syncState }) {
  if (serverCreatedAt) return 0;
  return syncState === 'synced' ? 1 : 2;
}

/**
 * Oldest first, in the server's order. Messages without a server time come last, so the phone's
 * clock is never compared with the server's: first the pushed ones, then the unsent ones.
 */
export function compareMessages(first, second) {
  const difference =
    getDeliveryRank(first) - getDeliveryRank(second) ||
    getMessageTime(first) - getMessageTime(second);
  if (difference !== 0 || !first.serverCreatedAt) return difference;
  return compareIds(first, second);
}

/** Returns the message that sorts last, or null when `messages` is empty. */
export function findLatestMessage(messages) {
  let latestMessage = null;
  for (const message of messages) {
    if (!latestMessage || compareMessages(message, latestMessage) >= 0) latestMessage = message;
  }
  return latestMessage;
}
