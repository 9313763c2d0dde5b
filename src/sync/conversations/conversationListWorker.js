import { listUnusedConversationIds, listUnverifiedConversationIds } from './removedConversations';
import { putFetchResults } from '../../store/circleRows';
import { CONVERSATIONS_CURSOR_ID, deleteConversation } from '../../store/conversations';
import { listenToQuery } from '../listeners';
import { createSyncTask } from '../syncTask';
import { subscribeToTables } from '../tableChanges';

export const CONVERSATION_PAGE_SIZE = 30;
const LIVE_PAGE_SIZE = 10;

/** The server keeps no read state. What the user has answered from another phone counts as read. */
function inferReadState(tables, conversation, userId) {
  const { lastMessage } = conversation;
  const isAnsweredElsewhere =
    lastMessage?.senderId === userId && !tables.messages.has(lastMessage.id);
  return isAnsweredElsewhere
    ? { ...conversation, readUntil: lastMessage.serverCreatedAt }
    : conversation;
}

/** Keeps every conversation of the user on the phone. */
export function createConversationListWorker(context) {
  const { database, reader, runExclusively, userId } = context;
  let livePage = null;

  function fetchPage(afterRow) {
    return reader.fetchRows('conversations', {
      userId,
      afterRow,
      maxCount: CONVERSATION_PAGE_SIZE,
    });
  }

  /** Resolves with null for a deleted conversation, which the rules deny to the note's author. */
  function fetchConversation(id) {
    return reader.resolveNullIfDenied(reader.fetchRow('conversations', id));
  }

  /** Pages back to `cursor`. The result holds every conversation that changed after its `since`. */
  async function fetchChanges({ firstPage, firstPageSize, cursor }) {
    const pulledRows = [...firstPage];
    let hasOlderRows = firstPage.length === firstPageSize;
    while (hasOlderRows && pulledRows.at(-1).serverUpdatedAt > (cursor?.newestTime ?? 0)) {
      const page = await fetchPage(pulledRows.at(-1));
      pulledRows.push(...page);
      hasOlderRows = page.length === CONVERSATION_PAGE_SIZE;
    }
    return { pulledRows, since: hasOlderRows ? pulledRows.at(-1).serverUpdatedAt : 0 };
  }

  function putResults(batch, results) {
    for (const [id, row] of results) {
      if (!row) deleteConversation(batch, id);
      else {
        putFetchResults(batch, 'conversations', [[id, inferReadState(batch.tables, row, userId)]]);
      }
    }
  }

  async function pullChanges(firstPage, firstPageSize) {
    const cursor = database.getTables().cursors.get(CONVERSATIONS_CURSOR_ID);
    const { pulledRows, since } = await fetchChanges({ firstPage, firstPageSize, cursor });
    // A conversation that changes between two pages is in neither, so only a get proves a deletion.
    const unverifiedIds = listUnverifiedConversationIds(database.getTables(), {
      userId,
      pulledRows,
      since,
    });
    const verifiedResults = await Promise.all(
      unverifiedIds.map(async (id) => [id, await fetchConversation(id)]),
    );
    const newestTime = pulledRows[0]?.serverUpdatedAt ?? 0;

    await database.write((batch) => {
      for (const id of listUnusedConversationIds(batch.tables)) deleteConversation(batch, id);
      putResults(batch, [...pulledRows.map((row) => [row.id, row]), ...verifiedResults]);
    });
    if (cursor && newestTime <= cursor.newestTime) return;
    await database.write((batch) =>
      batch.putRow('cursors', { id: CONVERSATIONS_CURSOR_ID, newestTime }),
    );
  }

  const requestRun = createSyncTask(context, () =>
    runExclusively(async () => {
      livePage = null;
      await pullChanges(await fetchPage(), CONVERSATION_PAGE_SIZE);
    }),
  );
  const requestLiveUpdate = createSyncTask(context, () =>
    runExclusively(() => livePage && pullChanges(livePage, LIVE_PAGE_SIZE)),
  );

  function handleLivePage(page) {
    livePage = page;
    requestLiveUpdate();
  }

  subscribeToTables(database, ['people'], (changes) => {
    if (changes.some(({ nextRow }) => !nextRow)) requestRun();
  });

  return {
    requestRun,
    startListening: () =>
      listenToQuery(context, 'conversations', { userId, maxCount: LIVE_PAGE_SIZE }, handleLivePage),
  };
}
