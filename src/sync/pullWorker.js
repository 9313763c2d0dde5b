import { listenToQuery } from './listeners';
import { createSyncTask } from './syncTask';
import { putPulledRows } from '../store/remoteRows';

export const PULL_PAGE_SIZE = 500;

/** A server timestamp is a request's start, so a row can commit this much later than that time. */
export const CURSOR_OVERLAP_MS = 10_000;

/**
 * Pulls the user's own items, collections or notes. The stored cursor `since` is a server time up
 * to which every change is on the phone; `isComplete` turns true when the first pull ends.
 */
export function createPullWorker(context, tableName) {
  const { backend, connection, database, scheduler, userId } = context;
  // The newest server time that was seen a whole overlap window ago. No earlier row can still commit.
  let settledTime = 0;
  let cancelSettlingPull = null;
  let isInBurst = false;

  function getCursor() {
    return (
      database.getTables().cursors.get(tableName) ?? { id: tableName, since: 0, isComplete: false }
    );
  }

  function storePage(rows, { since, isLastPage }) {
    return database.write((batch) => {
      putPulledRows(batch, tableName, rows);
      const cursor = getCursor();
      const isComplete = cursor.isComplete || isLastPage;
      if (since > cursor.since || isComplete !== cursor.isComplete) {
        batch.putRow('cursors', { ...cursor, since: Math.max(since, cursor.since), isComplete });
      }
    });
  }

  /** Pulls once more after the overlap window, so that the next start has nothing to read again. */
  function scheduleSettlingPull(latestTime) {
    cancelSettlingPull?.();
    cancelSettlingPull = scheduler.scheduleCall(() => {
      settledTime = latestTime;
      requestRun();
    }, CURSOR_OVERLAP_MS);
  }

  // Every pull reads the overlap window again, so a burst such as an import gets settling pulls only.
  function handleRemoteChange() {
    if (!isInBurst) requestRun();
  }

  function scheduleNextPull({ latestTime, pulledCount }) {
    const wasInBurst = isInBurst;
    const isSettled = latestTime <= settledTime;
    isInBurst = !isSettled && pulledCount >= PULL_PAGE_SIZE;
    if (!isSettled) scheduleSettlingPull(latestTime);
    // A change during the last pull of a burst was ignored.
    if (wasInBurst && !isInBurst) requestRun();
  }

  async function pullChanges(onProgress) {
    const query = { tableName, userId, since: getCursor().since, maxCount: PULL_PAGE_SIZE };
    const settledTimeAtStart = settledTime;
    let afterRow;
    let pulledCount = 0;
    let isLastPage = false;

    while (!isLastPage) {
      const rows = await connection.trackRequest(
        backend.fetchRows('ownRows', { ...query, afterRow }),
      );
      isLastPage = rows.length < PULL_PAGE_SIZE;
      afterRow = rows.at(-1) ?? afterRow;
      const overlapStart = (afterRow?.serverUpdatedAt ?? 0) - CURSOR_OVERLAP_MS;
      const since = isLastPage ? Math.max(overlapStart, settledTimeAtStart) : overlapStart;
      await storePage(rows, { since, isLastPage });
      pulledCount += rows.length;
      onProgress?.(pulledCount);
    }
    scheduleNextPull({ latestTime: afterRow?.serverUpdatedAt ?? 0, pulledCount });
  }

  async function restoreWithProgress() {
    const totalCount = await connection.trackRequest(
      backend.countRows('ownRows', { tableName, userId, since: getCursor().since }),
    );
    function reportProgress(restoredCount) {
      connection.store.setState({ restoreProgress: { restoredCount, totalCount } });
    }
    reportProgress(0);
    await pullChanges(reportProgress);
    connection.store.setState({ restoreProgress: null });
  }

  function pullTable() {
    return tableName === 'items' && !getCursor().isComplete ? restoreWithProgress() : pullChanges();
  }

  const requestRun = createSyncTask(context, pullTable, { isEssential: true });

  return {
    requestRun,
    // The listener reads one row and only signals a change, so its cost does not grow with the library.
    startListening: () =>
      listenToQuery(context, 'latestOwnRow', { tableName, userId }, handleRemoteChange),
  };
}
