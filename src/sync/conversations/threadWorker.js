import {
  LIVE_THREAD_PAGE_SIZE,
  pullNewMessages,
  pullOlderMessages,
  storeLiveMessages,
} from './threadPages';
import { selectConversationSummaries } from '../../store/conversations';
import { getThreadCursorId } from '../../store/messages';
import { listenToQuery } from '../listeners';
import { createSyncTask } from '../syncTask';
import { subscribeToTables } from '../tableChanges';

/** The most recent threads are pulled before they are opened, so that they open offline. */
const PREFETCHED_THREAD_COUNT = 20;

function isThreadStale(tables, conversationId) {
  const newestTime = tables.cursors.get(getThreadCursorId(conversationId))?.newestTime ?? 0;
  return tables.conversations.get(conversationId)?.lastMessage?.serverCreatedAt > newestTime;
}

/** Keeps the messages of the recent conversations on the phone, and the visible thread live. */
export function createThreadWorker(context) {
  const { database, runExclusively, userId } = context;
  // `{ conversationId, livePage }` while a thread is on screen.
  let visibleThread = null;
  let canListen = false;
  let stopListener = null;

  function getVisibleConversationId() {
    return visibleThread?.conversationId ?? null;
  }

  /** Calls `pullMessages`, unless the conversation was deleted while it waited for the lock. */
  function updateThread(conversationId, pullMessages, ...args) {
    return runExclusively(async () => {
      if (!database.getTables().conversations.has(conversationId)) return;
      await pullMessages(context, conversationId, ...args);
    });
  }

  const requestRun = createSyncTask(context, async () => {
    const recentIds = selectConversationSummaries(database.getTables(), userId)
      .slice(0, PREFETCHED_THREAD_COUNT)
      .map(({ conversation }) => conversation.id);
    for (const conversationId of [getVisibleConversationId(), ...recentIds]) {
      if (!isThreadStale(database.getTables(), conversationId)) continue;
      await updateThread(conversationId, pullNewMessages);
    }
  });
  subscribeToTables(database, ['conversations'], requestRun);

  const requestLiveUpdate = createSyncTask(context, async () => {
    if (!visibleThread?.livePage) return;
    await updateThread(visibleThread.conversationId, storeLiveMessages, visibleThread.livePage);
  });

  function listenToThread(thread) {
    const query = { conversationId: thread.conversationId, maxCount: LIVE_THREAD_PAGE_SIZE };
    function handleLivePage(page) {
      thread.livePage = page;
      requestLiveUpdate();
    }
    return listenToQuery(context, 'messages', query, handleLivePage);
  }

  function restartListener() {
    stopListener?.();
    stopListener = canListen && visibleThread ? listenToThread(visibleThread) : null;
  }

  return {
    requestRun,
    getVisibleConversationId,

    /** Pulls the next page of the visible thread. */
    requestOlderPage: createSyncTask(context, () =>
      updateThread(getVisibleConversationId(), pullOlderMessages),
    ),

    /** Makes the thread the visible one until the returned function is called. */
    watchThread(conversationId) {
      const thread = { conversationId, livePage: null };
      visibleThread = thread;
      restartListener();
      requestRun();
      return () => {
        if (visibleThread !== thread) return;
        visibleThread = null;
        restartListener();
      };
    },

    startListening() {
      canListen = true;
      restartListener();
      return () => {
        canListen = false;
        restartListener();
      };
    },
  };
}
