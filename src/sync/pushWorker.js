import { pushRows } from './pushRows';
import { createSyncTask } from './syncTask';
import { isTransientError } from '../domain/errors';
import { isAwaitingUpload } from '../domain/photos';
import { listUnsyncedRows } from '../store/selectors';

const ITEM_BATCH_SIZE = 100;

/** A message that is deferred after a refusal holds back the later ones of its conversation. */
function isNextMessage(messageTable, message) {
  const nextMessage = listUnsyncedRows(messageTable).find(
    (row) => row.conversationId === message.conversationId && row.syncState === 'pending',
  );
  return message === nextMessage;
}

/** Consecutive items share a transaction. Other rows go singly, within the rules' access-call limit. */
function takeNextBatch(entries) {
  const otherIndex = entries.findIndex(({ tableName }) => tableName !== 'items');
  return otherIndex === -1 ? entries : entries.slice(0, Math.max(otherIndex, 1));
}

/** Sends the pending queue to the server. */
export function createPushWorker(context) {
  const { connection, database, pendingQueue } = context;

  function isReadyToPush(row) {
    if (row.conversationId) return isNextMessage(database.getTables().messages, row);
    return !isAwaitingUpload(row);
  }

  async function pushBatch(entries) {
    try {
      await pushRows(
        context,
        entries[0].tableName,
        entries.map(({ row }) => row),
      );
    } catch (error) {
      // Rules also refuse a request whose session ended in flight, which is no fault of the row.
      if (isTransientError(error) || !connection.canSync()) throw error;
      if (entries.length === 1) await pendingQueue.recordFailure(entries[0]);
      else for (const entry of entries) await pushBatch([entry]);
    }
  }

  const requestRun = createSyncTask(context, async () => {
    const entries = takeNextBatch(
      pendingQueue.listEntries({ isEligible: isReadyToPush, maxCount: ITEM_BATCH_SIZE }),
    );
    if (entries.length === 0) return;
    await pushBatch(entries);
    requestRun();
  });
  pendingQueue.addListener(requestRun);

  return { requestRun };
}
