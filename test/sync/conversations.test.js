import { Timestamp } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../../dev/backend/settings';
import { BackendError } from '../../src/domain/errors';
import { openConversation } from '../../src/store/conversations';
import { saveItems } from '../../src/store/items';
import { sendMessage } from '../../src/store/messages';
import { unfollowPerson } from '../../src/store/relations';
import { CONVERSATION_PAGE_SIZE } from '../../src/sync/conversations/conversationListWorker';
import { LIVE_THREAD_PAGE_SIZE, THREAD_PAGE_SIZE } from '../../src/sync/conversations/threadPages';
import { deleteAccountCompletely } from '../support/accountDeletion';
import { openAdminProject } from '../support/adminProject';
import { BOOK_FIELDS, createFollowingPhones } from '../support/circle';
import {
  createConversationPhones,
  listSummaries,
  listThreadBodies,
  pushMessages,
  pushNote,
  REPLY_BODY,
} from '../support/conversations';
import {
  createSecondPhone,
  createSignedInPhone,
  createUniqueName,
  waitForRow,
} from '../support/phones';
import { buildConversation, buildMessage } from '../support/serverDocuments';
import { waitUntil } from '../support/waitUntil';

const project = openAdminProject(PROJECT_ID);
afterAll(() => project.close());

function createBodies(messageCount) {
  return Array.from(
    { length: messageCount },
    (_, index) => `message-${String(index).padStart(3, '0')}`,
  );
}

/** Adds conversations between the two users, each newer than the one before. */
function seedConversations({ authorPhone, replierPhone }, conversationCount) {
  const entries = Array.from({ length: conversationCount }, (_, index) => {
    const conversation = buildConversation({
      noteId: createUniqueName('note'),
      noteAuthorId: authorPhone.user.userId,
      replierId: replierPhone.user.userId,
      serverUpdatedAt: Timestamp.fromMillis(Date.now() + index),
    });
    return [`conversations/${conversation.noteId}_${conversation.replierId}`, conversation];
  });
  return project.seedDocuments(Object.fromEntries(entries));
}

async function reconnectAndSync(phone) {
  phone.device.network.setConnected(true);
  await phone.account.sync.syncNow();
}

describe('the conversation list', () => {
  test('is up to date after one sync without listeners', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();
    ana.device.appState.setActive(false);
    await pushMessages(noor, conversationId, ['On Thursday.']);

    await ana.account.sync.syncNow();

    expect(listSummaries(ana.account)).toMatchObject([
      { latestMessage: { body: 'On Thursday.' }, isUnread: true },
    ]);
  });

  test('receives a reply live', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();

    const message = await sendMessage(noor.account, conversationId, 'On Thursday.');

    expect(await waitForRow(ana, 'messages', message.id)).toMatchObject({ body: 'On Thursday.' });
  });

  test('is restored past its first page on a new phone', async () => {
    const { ana, noor } = await createFollowingPhones();
    await seedConversations({ authorPhone: noor, replierPhone: ana }, CONVERSATION_PAGE_SIZE + 1);

    const newPhone = await createSecondPhone(noor.user);
    await newPhone.runtime.syncInBackground();

    expect(newPhone.getTables().conversations.size).toBe(CONVERSATION_PAGE_SIZE + 1);
  });

  test('counts a conversation that was answered from another phone as read', async () => {
    const { noor, conversationId } = await createConversationPhones();
    const otherPhone = await createSecondPhone(noor.user);
    await otherPhone.runtime.syncInBackground();

    await pushMessages(otherPhone, conversationId, ['On Thursday.']);
    await noor.account.sync.syncNow();

    expect(listSummaries(noor.account)).toMatchObject([{ isUnread: false }]);
  });

  test('keeps its conversations when a pull is refused', async () => {
    const { ana } = await createConversationPhones();
    ana.link.interceptRequest = () => Promise.reject(new BackendError('refused'));

    await ana.account.sync.syncNow();

    expect(listSummaries(ana.account)).toHaveLength(1);
  });

  test('keeps an opened conversation that the server does not have yet', async () => {
    const { ana, noor } = await createFollowingPhones();
    const conversationId = await openConversation(ana.account, await pushNote(noor));

    await ana.account.sync.syncNow();

    expect(ana.getTables().conversations.has(conversationId)).toBe(true);
  });

  test('deletes an opened conversation that stayed empty until its note left Circle', async () => {
    const { ana, noor } = await createFollowingPhones();
    const conversationId = await openConversation(ana.account, await pushNote(noor));
    await ana.account.database.write((batch) =>
      batch.updateRow('conversations', conversationId, (row) => ({ ...row, createdAt: 0 })),
    );

    await ana.account.sync.syncNow();

    expect(ana.getTables().conversations.has(conversationId)).toBe(false);
  });
});

describe('a thread', () => {
  test('sends a first reply before an unfollow that was made after it', async () => {
    const { ana, noor } = await createFollowingPhones();
    const note = await pushNote(noor);
    ana.device.network.setConnected(false);
    const conversationId = await openConversation(ana.account, note);
    const message = await sendMessage(ana.account, conversationId, REPLY_BODY);
    await waitUntil(() => Date.now() > message.createdAt);
    await unfollowPerson(ana.account, noor.user.userId);

    await reconnectAndSync(ana);

    expect(await waitForRow(noor, 'messages', message.id)).toMatchObject({ body: REPLY_BODY });
  });

  test('sends a first reply that was written offline, after a restart', async () => {
    const { ana, noor } = await createFollowingPhones();
    const note = await pushNote(noor);
    ana.device.network.setConnected(false);
    const conversationId = await openConversation(ana.account, note);
    const message = await sendMessage(ana.account, conversationId, REPLY_BODY);

    await ana.restartApp();
    await reconnectAndSync(ana);

    expect(await waitForRow(noor, 'messages', message.id)).toMatchObject({
      conversationId,
      body: REPLY_BODY,
    });
  });

  test('orders a message written offline by when it reached the server', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();
    ana.device.network.setConnected(false);
    const message = await sendMessage(ana.account, conversationId, 'Written first');
    await pushMessages(noor, conversationId, ['Sent first']);

    await reconnectAndSync(ana);
    await waitForRow(ana, 'messages', message.id, (row) => row.serverCreatedAt);

    expect(listThreadBodies(ana.account, conversationId)).toEqual([
      REPLY_BODY,
      'Sent first',
      'Written first',
    ]);
  });

  test('has no gap after it was open while the phone was offline', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();
    const bodies = createBodies(LIVE_THREAD_PAGE_SIZE + 2);
    ana.account.sync.workers.threads.watchThread(conversationId);
    ana.device.network.setConnected(false);
    await pushMessages(noor, conversationId, bodies);

    await reconnectAndSync(ana);

    expect(listThreadBodies(ana.account, conversationId)).toEqual([REPLY_BODY, ...bodies]);
  });

  test('pages through messages that share one server time', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();
    const bodies = createBodies(THREAD_PAGE_SIZE + 1);
    await project.seedDocuments(
      Object.fromEntries(
        bodies.map((body) => [
          `conversations/${conversationId}/messages/${body}`,
          buildMessage(noor.user.userId, { body }),
        ]),
      ),
    );
    const newPhone = await createSecondPhone(ana.user);
    await newPhone.runtime.syncInBackground();
    const { threads } = newPhone.account.sync.workers;

    threads.watchThread(conversationId);
    await threads.requestOlderPage();

    expect(listThreadBodies(newPhone.account, conversationId)).toEqual([REPLY_BODY, ...bodies]);
  });

  test('does not block other pushes when its conversation row is missing', async () => {
    const { ana, conversationId } = await createConversationPhones();
    ana.device.network.setConnected(false);
    const message = await sendMessage(ana.account, conversationId, 'Hello');
    await ana.account.database.write((batch) =>
      batch.putRow('messages', { ...message, conversationId: 'missing' }),
    );
    const [item] = await saveItems(ana.account, [BOOK_FIELDS]);

    await reconnectAndSync(ana);

    expect(ana.getTables().items.get(item.id).syncState).toBe('synced');
  });
});

describe('an account deletion', () => {
  test.each([
    ['the replier', 'ana', 'noor'],
    ['the note’s author', 'noor', 'ana'],
  ])(
    'by %s removes the conversation from the other phone',
    async (description, deletedName, otherName) => {
      const phones = await createConversationPhones();
      const otherPhone = phones[otherName];
      otherPhone.device.appState.setActive(false);
      await deleteAccountCompletely(phones[deletedName]);

      await otherPhone.account.sync.syncNow();

      expect(otherPhone.getTables()).toMatchObject({
        conversations: { size: 0 },
        messages: { size: 0 },
      });
    },
  );

  test('removes a conversation that is older than the first page', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();
    const teo = await createSignedInPhone({ displayName: 'Teo' });
    await seedConversations({ authorPhone: noor, replierPhone: teo }, CONVERSATION_PAGE_SIZE);
    noor.device.appState.setActive(false);
    await noor.account.sync.syncNow();
    await deleteAccountCompletely(ana);

    await noor.account.sync.syncNow();

    expect(noor.getTables().conversations.has(conversationId)).toBe(false);
  });

  test('lets a save that was queued behind a message to that account sync', async () => {
    const { ana, noor, conversationId } = await createConversationPhones();
    ana.device.network.setConnected(false);
    await sendMessage(ana.account, conversationId, 'Are you there?');
    const [item] = await saveItems(ana.account, [BOOK_FIELDS]);
    await deleteAccountCompletely(noor);

    await reconnectAndSync(ana);

    expect(ana.getTables().items.get(item.id).syncState).toBe('synced');
    expect(ana.getTables().messages.size).toBe(0);
  });
});
