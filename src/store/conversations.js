import memoizeOne from 'memoize-one';

import { getMessageDraftKey, getThreadCursorId, listMessages } from './messages';
import { selectBlockedIds } from './relations';
import { memoizeByIdentity } from './selectors';
import { putValue } from './values';
import {
  compareMessages,
  createConversation,
  findLatestMessage,
  getOtherMemberId,
} from '../domain/conversations';

/** Every conversation last changed up to the cursor's server time `newestTime` is on the phone. */
export const CONVERSATIONS_CURSOR_ID = 'conversations';

export function hasPulledConversations(tables) {
  return tables.cursors.has(CONVERSATIONS_CURSOR_ID);
}

function summarizeConversation(conversation, { messageTable, blockedIds, userId }) {
  const { id, lastMessage, readUntil = 0 } = conversation;
  const personId = getOtherMemberId(conversation, userId);
  const isBlocked = blockedIds.has(personId);
  // A trigger writes `lastMessage`, so it can be behind the stored messages as well as ahead.
  const messages = [lastMessage, ...listMessages(messageTable, id)].filter(Boolean);
  const latestReply = findLatestMessage(messages.filter(({ senderId }) => senderId === personId));

  return {
    conversation,
    personId,
    latestMessage: findLatestMessage(messages),
    latestReply,
    isBlocked,
    isUnread: !isBlocked && latestReply !== null && latestReply.serverCreatedAt > readUntil,
  };
}

const summarizeConversations = memoizeByIdentity((conversationTable) =>
  memoizeOne((messageTable, blockedIds, userId) =>
    [...conversationTable.values()]
      .map((row) => summarizeConversation(row, { messageTable, blockedIds, userId }))
      .filter(({ latestMessage }) => latestMessage !== null)
      .sort((first, second) => compareMessages(second.latestMessage, first.latestMessage)),
  ),
);

/**
 * Returns a summary of each conversation that has a message, the most recent first. `personId` is
 * the other member, and `latestReply` is their latest message or null.
 */
export function selectConversationSummaries(tables, userId) {
  const listSummaries = summarizeConversations(tables.conversations);
  return listSummaries(tables.messages, selectBlockedIds(tables), userId);
}

/** Returns the id of the user's one conversation about `note`, which it creates if there is none. */
export function openConversation({ database, userId }, note) {
  return database.write((batch) => {
    const conversation = createConversation({ note, replierId: userId });
    if (!batch.getRow('conversations', conversation.id)) {
      batch.putRow('conversations', conversation);
    }
    return conversation.id;
  });
}

export function markConversationsRead({ database, userId }, conversationIds) {
  const conversationIdSet = new Set(conversationIds);
  return database.write((batch) => {
    const summaries = selectConversationSummaries(batch.tables, userId);
    for (const { conversation, latestReply, isUnread } of summaries) {
      if (!isUnread || !conversationIdSet.has(conversation.id)) continue;
      batch.putRow('conversations', { ...conversation, readUntil: latestReply.serverCreatedAt });
    }
  });
}

/** The conversation row goes last, because the push of a pending message reads it. */
export function deleteConversation(batch, conversationId) {
  batch.deleteRow('cursors', getThreadCursorId(conversationId));
  putValue(batch, getMessageDraftKey(conversationId), null);
  for (const { id } of listMessages(batch.tables.messages, conversationId)) {
    batch.deleteRow('messages', id);
  }
  batch.deleteRow('conversations', conversationId);
}
