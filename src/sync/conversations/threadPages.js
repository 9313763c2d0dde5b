// Reads of one thread. Pages come newest first, and the stored messages stay one range without gaps.
import { getThreadCursorId, listMessages } from '../../store/messages';
import { CURSOR_OVERLAP_MS } from '../pullWorker';

export const THREAD_PAGE_SIZE = 50;
export const LIVE_THREAD_PAGE_SIZE = 10;

/** With this many new messages or more, the stored ones are dropped and paged in again on demand. */
export const MAX_NEW_MESSAGE_COUNT = 200;

/** A pulled copy also replaces the user's own message whose push has not been acknowledged yet. */
function putMessages(batch, conversationId, messages) {
  for (const message of messages) {
    if (batch.getRow('messages', message.id)?.serverCreatedAt) continue;
    batch.putRow('messages', { ...message, conversationId, syncState: 'synced' });
  }
}

/** `storedMessages` predates the request, so a message that was pushed since then is kept. */
function replaceMessages(batch, conversationId, { storedMessages, messages, hasOlderRows }) {
  const pulledIds = new Set(messages.map(({ id }) => id));
  for (const { id, syncState } of storedMessages) {
    if (syncState === 'synced' && !pulledIds.has(id)) batch.deleteRow('messages', id);
  }
  putMessages(batch, conversationId, messages);
  batch.putRow('cursors', {
    id: getThreadCursorId(conversationId),
    newestTime: messages[0]?.serverCreatedAt ?? 0,
    oldestRow: messages.at(-1) ?? null,
    hasOlderRows,
  });
}

function appendMessages(batch, conversationId, { messages, cursor }) {
  putMessages(batch, conversationId, messages);
  const newestTime = messages[0]?.serverCreatedAt ?? 0;
  if (newestTime > cursor.newestTime) batch.putRow('cursors', { ...cursor, newestTime });
}

function getCursor(database, conversationId) {
  return database.getTables().cursors.get(getThreadCursorId(conversationId));
}

export async function pullNewMessages({ database, reader }, conversationId) {
  const cursor = getCursor(database, conversationId);
  const storedMessages = listMessages(database.getTables().messages, conversationId);
  const page = cursor
    ? { since: Math.max(cursor.newestTime - CURSOR_OVERLAP_MS, 0), maxCount: MAX_NEW_MESSAGE_COUNT }
    : { maxCount: THREAD_PAGE_SIZE };
  const messages = await reader.fetchRows('messages', { conversationId, ...page });
  const hasOlderRows = messages.length === page.maxCount;

  await database.write((batch) => {
    if (cursor && !hasOlderRows) appendMessages(batch, conversationId, { messages, cursor });
    else replaceMessages(batch, conversationId, { storedMessages, messages, hasOlderRows });
  });
}

export async function pullOlderMessages({ database, reader }, conversationId) {
  const cursor = getCursor(database, conversationId);
  if (!cursor?.hasOlderRows) return;
  const page = { afterRow: cursor.oldestRow, maxCount: THREAD_PAGE_SIZE };
  const messages = await reader.fetchRows('messages', { conversationId, ...page });

  await database.write((batch) => {
    putMessages(batch, conversationId, messages);
    batch.putRow('cursors', {
      ...cursor,
      oldestRow: messages.at(-1) ?? cursor.oldestRow,
      hasOlderRows: messages.length === THREAD_PAGE_SIZE,
    });
  });
}

/** Stores the listener's page if it reaches back to the stored messages, and pulls the gap if not. */
export async function storeLiveMessages(context, conversationId, messages) {
  const cursor = getCursor(context.database, conversationId);
  const isContiguous =
    cursor &&
    (messages.length < LIVE_THREAD_PAGE_SIZE ||
      messages.at(-1).serverCreatedAt < cursor.newestTime);

  if (isContiguous) {
    await context.database.write((batch) =>
      appendMessages(batch, conversationId, { messages, cursor }),
    );
  } else {
    await pullNewMessages(context, conversationId);
  }
}
