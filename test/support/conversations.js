import { createFollowingPhones } from './circle';
import { waitUntilPushed } from './phones';
import { waitUntil } from './waitUntil';
import { openConversation, selectConversationSummaries } from '../../src/store/conversations';
import { selectThread, sendMessage } from '../../src/store/messages';
import { publishNote } from '../../src/store/notes';

export const NOTE_BODY = 'Go in knowing nothing.';
export const REPLY_BODY = 'Is it still showing?';

export async function pushNote(phone, fields) {
  const note = await publishNote(phone.account, { body: NOTE_BODY, ...fields });
  await waitUntilPushed(phone);
  return note;
}

/** Sends each of `bodies`, and resolves once the trigger has recorded the last one. */
export async function pushMessages({ account }, conversationId, bodies) {
  let message;
  for (const body of bodies) message = await sendMessage(account, conversationId, body);
  await waitUntil(async () => {
    const conversation = await account.backend.fetchRow('conversations', conversationId);
    return conversation?.lastMessage?.id === message.id;
  });
}

/** Sends a first reply to `note`, and returns the conversation's id. */
export async function pushReply(phone, note, body = REPLY_BODY) {
  const conversationId = await openConversation(phone.account, note);
  await pushMessages(phone, conversationId, [body]);
  return conversationId;
}

/** Ana has replied to Noor's note. Both apps are in the foreground and have synced. */
export async function createConversationPhones() {
  const { ana, noor } = await createFollowingPhones({ isLive: true });
  const note = await pushNote(noor);
  const conversationId = await pushReply(ana, note);
  await Promise.all([ana, noor].map((phone) => phone.account.sync.syncNow()));
  return { ana, noor, note, conversationId };
}

export function listSummaries({ database, userId }) {
  return selectConversationSummaries(database.getTables(), userId);
}

export function listThreadBodies({ database }, conversationId) {
  return selectThread(database.getTables(), conversationId).map(({ body }) => body);
}

/** Returns `messageCount` messages as the server holds them, oldest first and a minute apart. */
export function buildServerMessages(senderId, messageCount) {
  return Array.from({ length: messageCount }, (_, index) => {
    const timeMs = Date.UTC(2026, 0, 1, 0, index);
    return {
      id: `message-${index}`,
      senderId,
      body: `Message ${index}`,
      createdAt: timeMs,
      serverCreatedAt: timeMs,
    };
  });
}

/** Writes `messages` to the phone as if they had been pulled. */
export function storeMessages({ database }, conversationId, messages) {
  return database.write((batch) => {
    for (const message of messages) {
      batch.putRow('messages', { conversationId, syncState: 'synced', ...message });
    }
  });
}
