import { openProfileRow } from '../navigation.mjs';

const NOTE_BODY =
  'If you are in Lisbon this spring, this is the one. Eight tables, no bookings, and the owner picks your wine.';

async function openComposer({ tapControl }) {
  await tapControl('Circle');
  await tapControl('Write a note');
}

async function writeNote(helpers, { body = NOTE_BODY, itemTitle }) {
  await openComposer(helpers);
  await helpers.tapControl('Link a save');
  await helpers.fillField('Search your saves', itemTitle);
  await helpers.tapControl(itemTitle);
  await helpers.fillField('Note', body);
}

function openConversations({ openDeepLink }) {
  return openDeepLink('findling://conversations');
}

async function openThread(helpers, name = /^Teo/) {
  await openConversations(helpers);
  await helpers.tapControl(name);
}

async function sendOfflineMessage(helpers) {
  await openThread(helpers);
  await helpers.setConditions({ isAirplaneMode: true });
  await helpers.fillField('Message', 'Booking two.');
  await helpers.tapControl('Send');
}

/** Runs in the page. */
function failPendingRows(tableName) {
  return window.runtime.session.store.getState().account.database.write((batch) => {
    for (const row of batch.tables[tableName].values()) {
      if (row.syncState === 'pending') batch.putRow(tableName, { ...row, syncState: 'failed' });
    }
  });
}

/** Runs in the page. */
function clearTables(tableNames) {
  return window.runtime.session.store.getState().account.database.write((batch) => {
    for (const tableName of tableNames) {
      for (const id of batch.tables[tableName].keys()) batch.deleteRow(tableName, id);
    }
  });
}

/** Runs in the page. Adds earlier messages to the conversation in which the user is the replier. */
function addEarlierMessages(messageCount) {
  const { database, userId } = window.runtime.session.store.getState().account;
  return database.write((batch) => {
    const { id, memberIds, serverCreatedAt } = [...batch.tables.conversations.values()].find(
      ({ replierId }) => replierId === userId,
    );
    for (let index = 1; index <= messageCount; index += 1) {
      batch.putRow('messages', {
        id: `message-${index}`,
        conversationId: id,
        senderId: memberIds[index % 3 === 0 ? 0 : 1],
        body: 'One more thing about that film. '.repeat(1 + (index % 4)).trim(),
        serverCreatedAt: serverCreatedAt - index * 5 * 60 * 60 * 1000,
        syncState: 'synced',
      });
    }
    batch.updateRow('cursors', `thread_${id}`, (cursor) => ({ ...cursor, hasOlderRows: true }));
  });
}

async function editOffline({ page, setConditions }, editDatabase, argument) {
  await setConditions({ isAirplaneMode: true });
  await page.evaluate(editDatabase, argument);
}

const composerScenes = [
  { name: 'notes-composer-empty', login: 'ana', prepare: openComposer },
  {
    name: 'notes-composer',
    login: 'ana',
    hasNarrowVariant: true,
    prepare: (helpers) => writeNote(helpers, { itemTitle: 'Tasca do Largo' }),
  },
  {
    name: 'notes-composer-private-item',
    login: 'ana',
    async prepare(helpers) {
      await writeNote(helpers, {
        body: 'Short, and it stays with you.',
        itemTitle: 'Pereira Maintains',
      });
      await helpers.tapControl('Publish');
    },
  },
  {
    name: 'notes-composer-too-long',
    login: 'long',
    async prepare(helpers) {
      await writeNote(helpers, { body: `${NOTE_BODY} `.repeat(10), itemTitle: 'Restaurante e' });
      await helpers.scrollDown(2000);
    },
  },
];

const myNotesScenes = [
  {
    name: 'notes-mine',
    login: 'ana',
    hasNarrowVariant: true,
    prepare: (helpers) => openProfileRow(helpers, 'My notes'),
  },
  {
    name: 'notes-mine-empty',
    login: 'empty',
    prepare: (helpers) => openProfileRow(helpers, 'My notes'),
  },
  {
    name: 'notes-mine-unsent',
    login: 'ana',
    async prepare(helpers) {
      await helpers.setConditions({ isAirplaneMode: true });
      await writeNote(helpers, { body: 'For a slow Sunday.', itemTitle: 'Perfect Days' });
      await helpers.tapControl('Publish');
      await helpers.page.evaluate(failPendingRows, 'notes');
      await openComposer(helpers);
      await helpers.fillField('Note', 'Off to Porto. Where should I eat?');
      await helpers.tapControl('Publish');
      await openProfileRow(helpers, 'My notes');
    },
  },
];

const listScenes = [
  { name: 'notes-conversations', login: 'ana', hasNarrowVariant: true, prepare: openConversations },
  { name: 'notes-conversations-empty', login: 'empty', prepare: openConversations },
  { name: 'notes-conversations-long-text', login: 'long', prepare: openConversations },
];

const threadScenes = [
  { name: 'notes-thread', login: 'ana', prepare: (helpers) => openThread(helpers, /^Noor/) },
  {
    name: 'notes-thread-pending',
    login: 'ana',
    hasNarrowVariant: true,
    prepare: sendOfflineMessage,
  },
  {
    name: 'notes-thread-failed',
    login: 'ana',
    async prepare(helpers) {
      await sendOfflineMessage(helpers);
      await helpers.page.evaluate(failPendingRows, 'messages');
      await helpers.page.evaluate(clearTables, ['circleNotes']);
    },
  },
  {
    name: 'notes-thread-first-reply',
    login: 'ana',
    async prepare(helpers) {
      await editOffline(helpers, clearTables, ['messages', 'conversations']);
      await helpers.tapControl('Circle');
      await helpers.tapControl('Reply');
    },
  },
  {
    name: 'notes-thread-not-pulled',
    login: 'ana',
    async prepare(helpers) {
      await editOffline(helpers, clearTables, ['messages', 'cursors']);
      await openThread(helpers);
    },
  },
  ...[4, 2000].map((messageCount) => ({
    name: `notes-thread-${messageCount}-earlier-messages`,
    login: 'ana',
    async prepare(helpers) {
      await editOffline(helpers, addEarlierMessages, messageCount);
      await openThread(helpers);
    },
  })),
  {
    name: 'notes-thread-long-text',
    login: 'long',
    hasNarrowVariant: true,
    async prepare(helpers) {
      await openThread(helpers, /^Barth/);
      await helpers.fillField('Message', `${NOTE_BODY} `.repeat(10));
    },
  },
  {
    name: 'notes-thread-message-menu',
    login: 'ana',
    async prepare(helpers) {
      await openThread(helpers);
      await helpers.tapControl(/Thursday, the late one/);
    },
  },
  {
    name: 'notes-thread-blocked',
    login: 'ana',
    async prepare(helpers) {
      await helpers.setConditions({ isAirplaneMode: true });
      await openThread(helpers);
      for (const name of ['More', 'Block @teo', 'Block']) await helpers.tapControl(name);
    },
  },
];

const settingsScenes = ['granted', 'askable', 'blocked'].map((notificationPermission) => ({
  name: `notes-notifications-${notificationPermission}`,
  login: 'empty',
  conditions: { notificationPermission },
  hasNarrowVariant: notificationPermission === 'blocked',
  prepare: (helpers) => openProfileRow(helpers, 'Notifications'),
}));

export const scenes = [
  { name: 'notes-composer-no-followers', login: 'empty', prepare: openComposer },
  ...composerScenes,
  ...myNotesScenes,
  ...listScenes,
  ...threadScenes,
  ...settingsScenes,
];
