import { memoizeByIdentity } from './selectors';
import { putValue } from './values';
import { messageBodySchema } from '../../functions/shared/schemas';
import { compareMessages } from '../domain/conversations';
import { UserFacingError } from '../domain/errors';
import { groupByKey } from '../domain/groupByKey';
import { createRow } from '../domain/rows';
import { parseInput } from '../domain/validation';

const NO_MESSAGES = [];

/**
 * The cursor exists once the thread has been pulled. The phone then holds every message from its
 * `oldestRow` up to the server time `newestTime`; `hasOlderRows` says whether more may precede them.
 */
export function getThreadCursorId(conversationId) {
  return `thread_${conversationId}`;
}

export function getMessageDraftKey(conversationId) {
  return `messageDraft_${conversationId}`;
}

const groupByConversation = memoizeByIdentity((messageTable) =>
  groupByKey(messageTable.values(), (message) => message.conversationId),
);

/** Returns the stored messages of one conversation, unsorted. */
export function listMessages(messageTable, conversationId) {
  return groupByConversation(messageTable).get(conversationId) ?? NO_MESSAGES;
}

const sortMessages = memoizeByIdentity((messages) => [...messages].sort(compareMessages));

/** Returns the stored messages of one conversation, oldest first. */
export function selectThread(tables, conversationId) {
  return sortMessages(listMessages(tables.messages, conversationId));
}

/** Queues a message, deletes the conversation's draft, and returns the message. */
export function sendMessage({ database, device, userId }, conversationId, text) {
  return database.write((batch) => {
    if (!batch.getRow('conversations', conversationId)) {
      throw new UserFacingError('This conversation has ended.');
    }
    const body = parseInput(messageBodySchema, text);
    const message = createRow({ id: device.createId(), conversationId, senderId: userId, body });
    batch.putRow('messages', message);
    putValue(batch, getMessageDraftKey(conversationId), null);
    return message;
  });
}
