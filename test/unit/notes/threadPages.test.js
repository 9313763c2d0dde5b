import { openConversation } from '../../../src/store/conversations';
import { getThreadCursorId, sendMessage } from '../../../src/store/messages';
import {
  LIVE_THREAD_PAGE_SIZE,
  MAX_NEW_MESSAGE_COUNT,
  pullNewMessages,
  pullOlderMessages,
  storeLiveMessages,
  THREAD_PAGE_SIZE,
} from '../../../src/sync/conversations/threadPages';
import { buildServerMessages, listThreadBodies } from '../../support/conversations';
import { openOfflineAccount } from '../../support/offlineAccount';

/** The server's messages are in memory, because the emulator would run a trigger for each one. */
async function pullThread(messageCount) {
  const account = await openOfflineAccount();
  const conversationId = await openConversation(account, { id: 'note', authorId: 'noor' });
  const server = { messages: buildServerMessages('noor', messageCount) };

  async function fetchRows(queryName, { since = 0, afterRow, maxCount }) {
    const until = afterRow?.serverCreatedAt ?? Infinity;
    return server.messages
      .filter(({ serverCreatedAt }) => serverCreatedAt > since && serverCreatedAt < until)
      .slice(-maxCount)
      .reverse();
  }
  const context = { database: account.database, reader: { fetchRows } };
  await pullNewMessages(context, conversationId);
  return { account, context, conversationId, server };
}

async function pullAllOlderMessages(context, conversationId) {
  while (context.database.getTables().cursors.get(getThreadCursorId(conversationId)).hasOlderRows) {
    await pullOlderMessages(context, conversationId);
  }
}

function listBodies(messages) {
  return messages.map(({ body }) => body);
}

test('pulls only the newest page of a 2,000-message thread', async () => {
  const { account, conversationId, server } = await pullThread(2000);

  expect(listThreadBodies(account, conversationId)).toEqual(
    listBodies(server.messages.slice(-THREAD_PAGE_SIZE)),
  );
});

test('pages back to the first of 2,000 messages', async () => {
  const { account, context, conversationId, server } = await pullThread(2000);

  await pullAllOlderMessages(context, conversationId);

  expect(listThreadBodies(account, conversationId)).toEqual(listBodies(server.messages));
});

test('keeps the stored messages when more than a page has arrived', async () => {
  const { account, context, conversationId, server } = await pullThread(5);
  server.messages = buildServerMessages('noor', 2 * THREAD_PAGE_SIZE);

  await pullNewMessages(context, conversationId);

  expect(listThreadBodies(account, conversationId)).toEqual(listBodies(server.messages));
});

test('fills the gap between the stored messages and a live page', async () => {
  const { account, context, conversationId, server } = await pullThread(5);
  server.messages = buildServerMessages('noor', 6 + LIVE_THREAD_PAGE_SIZE);
  const livePage = server.messages.slice(-LIVE_THREAD_PAGE_SIZE).reverse();

  await storeLiveMessages(context, conversationId, livePage);

  expect(listThreadBodies(account, conversationId)).toEqual(listBodies(server.messages));
});

describe('a gap that is too long to fill', () => {
  const laterMessages = buildServerMessages('noor', MAX_NEW_MESSAGE_COUNT + 20);

  test('drops the messages before it', async () => {
    const { account, context, conversationId, server } = await pullThread(5);
    server.messages = laterMessages;

    await pullNewMessages(context, conversationId);

    expect(listThreadBodies(account, conversationId)).toEqual(
      listBodies(laterMessages.slice(-MAX_NEW_MESSAGE_COUNT)),
    );
  });

  test('is paged in again', async () => {
    const { account, context, conversationId, server } = await pullThread(5);
    server.messages = laterMessages;
    await pullNewMessages(context, conversationId);

    await pullAllOlderMessages(context, conversationId);

    expect(listThreadBodies(account, conversationId)).toEqual(listBodies(laterMessages));
  });

  test('keeps an unsent message', async () => {
    const { account, context, conversationId, server } = await pullThread(5);
    await sendMessage(account, conversationId, 'Unsent');
    server.messages = laterMessages;

    await pullNewMessages(context, conversationId);

    expect(listThreadBodies(account, conversationId).at(-1)).toBe('Unsent');
  });
});
