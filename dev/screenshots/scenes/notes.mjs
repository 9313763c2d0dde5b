const NOTE_BODY =
  'If you are in Lisbon this spring, this is the one. Eight tables, no bookings, and the owner picks your wine.';

async function openComposer({ tapControl }) {
  await tapControl('Circle');
  await tapControl('Write a note');
}

async function writeNote(scene, { body = NOTE_BODY, itemTitle }) {
  await openComposer(scene);
  await scene.tapControl('Link a save');
  await scene.fillField('Search your saves', itemTitle);
  await scene.tapControl(itemTitle);
  await scene.fillField('Note', body);
}

function openConversations({ openDeepLink }) {
  return openDeepLink('findling://conversations');
}

async function openThread(scene, name = /^Teo/) {
  await openConversations(scene);
  await scene.tapControl(name);
}

async function openProfileRow({ tapControl }, rowName) {
  await tapControl('Profile');
  await tapControl(rowName);
}

async function sendOfflineMessage(scene) {
  await openThread(scene);
  await scene.setConditions({ isAirplaneMode: true });
  await scene.fillField('Message', 'Booking two.');
  await scene.tapControl('Send');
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
    isNarrowToo: true,
    prepare: (scene) => writeNote(scene, { itemTitle: 'Tasca do Largo' }),
  },
  {
    name: 'notes-composer-private-item',
    login: 'ana',
    async prepare(scene) {
      await writeNote(scene, {
        body: 'Short, and it stays with you.',
        itemTitle: 'Pereira Maintains',
      });
      await scene.tapControl('Publish');
    },
  },
  {
    name: 'notes-composer-too-long',
    login: 'long',
    async prepare(scene) {
      await writeNote(scene, { body: `${NOTE_BODY} `.repeat(10), itemTitle: 'Restaurante e' });
      await scene.scrollDown(2000);
    },
  },
];

const myNotesScenes = [
  {
    name: 'notes-mine',
    login: 'ana',
    isNarrowToo: true,
    prepare: (scene) => openProfileRow(scene, 'My notes'),
  },
  {
    name: 'notes-mine-empty',
    login: 'empty',
    prepare: (scene) => openProfileRow(scene, 'My notes'),
  },
  {
    name: 'notes-mine-unsent',
    login: 'ana',
    async prepare(scene) {
      await scene.setConditions({ isAirplaneMode: true });
      await writeNote(scene, { body: 'For a slow Sunday.', itemTitle: 'Perfect Days' });
      await scene.tapControl('Publish');
      await scene.page.evaluate(failPendingRows, 'notes');
      await openComposer(scene);
      await scene.fillField('Note', 'Off to Porto. Where should I eat?');
      await scene.tapControl('Publish');
      await openProfileRow(scene, 'My notes');
    },
  },
];

const listScenes = [
  { name: 'notes-conversations', login: 'ana', isNarrowToo: true, prepare: openConversations },
  { name: 'notes-conversations-empty', login: 'empty', prepare: openConversations },
  { name: 'notes-conversations-long-text', login: 'long', prepare: openConversations },
];

const threadScenes = [
  { name: 'notes-thread', login: 'ana', prepare: (scene) => openThread(scene, /^Noor/) },
  { name: 'notes-thread-pending', login: 'ana', isNarrowToo: true, prepare: sendOfflineMessage },
  {
    name: 'notes-thread-failed',
    login: 'ana',
    async prepare(scene) {
      await sendOfflineMessage(scene);
      await scene.page.evaluate(failPendingRows, 'messages');
      await scene.page.evaluate(clearTables, ['circleNotes']);
    },
  },
  {
    name: 'notes-thread-first-reply',
    login: 'ana',
    async prepare(scene) {
      await editOffline(scene, clearTables, ['messages', 'conversations']);
      await scene.tapControl('Circle');
      await scene.tapControl('Reply');
    },
  },
  {
    name: 'notes-thread-not-pulled',
    login: 'ana',
    async prepare(scene) {
      await editOffline(scene, clearTables, ['messages', 'cursors']);
      await openThread(scene);
    },
  },
  ...[4, 2000].map((messageCount) => ({
    name: `notes-thread-${messageCount}-earlier-messages`,
    login: 'ana',
    async prepare(scene) {
      await editOffline(scene, addEarlierMessages, messageCount);
      await openThread(scene);
    },
  })),
  {
    name: 'notes-thread-long-text',
    login: 'long',
    isNarrowToo: true,
    async prepare(scene) {
      await openThread(scene, /^Barth/);
      await scene.fillField('Message', `${NOTE_BODY} `.repeat(10));
    },
  },
  {
    name: 'notes-thread-message-menu',
    login: 'ana',
    async prepare(scene) {
      await openThread(scene);
      await scene.tapControl(/Thursday, the late one/);
    },
  },
  {
    name: 'notes-thread-blocked',
    login: 'ana',
    async prepare(scene) {
      await scene.setConditions({ isAirplaneMode: true });
      await openThread(scene);
      for (const name of ['More', 'Block @teo', 'Block']) await scene.tapControl(name);
    },
  },
];

const settingsScenes = ['granted', 'askable', 'blocked'].map((notificationPermission) => ({
  name: `notes-notifications-${notificationPermission}`,
  login: 'empty',
  conditions: { notificationPermission },
  isNarrowToo: notificationPermission === 'blocked',
  prepare: (scene) => openProfileRow(scene, 'Notifications'),
}));

export const scenes = [
  { name: 'notes-composer-no-followers', login: 'empty', prepare: openComposer },
  ...composerScenes,
  ...myNotesScenes,
  ...listScenes,
  ...threadScenes,
  ...settingsScenes,
];
