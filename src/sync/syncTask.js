import { getBackoffMs } from './scheduler';
import { BackendError } from '../domain/errors';

/**
 * Returns `requestRun()`, which runs `runTask` while sync is possible: never twice at a time, once
 * more if requested during a run, and again with backoff after a failure. It never rejects.
 * With `isEssential`, the status is not "Synced" while the server declines the task's requests.
 */
export function createSyncTask({ connection, scheduler }, runTask, { isEssential = false } = {}) {
  let isRequested = false;
  let isRunning = false;
  let currentRun = null;
  let failureCount = 0;
  let lastError = null;
  let cancelRetry = null;

  function recordSuccess() {
    failureCount = 0;
    if (lastError && connection.store.getState().blockingError === lastError) {
      connection.store.setState({ blockingError: null });
    }
  }

  /** An unreachable server and an expired session have a status of their own. */
  function isBlockingError(error) {
    if (!(error instanceof BackendError)) return true;
    return isEssential && error.code !== 'unreachable' && connection.canSync();
  }

  function recordFailure(error) {
    failureCount += 1;
    cancelRetry = scheduler.scheduleCall(requestRun, getBackoffMs(failureCount));
    if (isBlockingError(error)) {
      lastError = error;
      connection.store.setState({ blockingError: error });
    }
  }

  async function runWhileRequested() {
    isRunning = true;
    cancelRetry?.();
    try {
      while (isRequested && connection.canSync()) {
        isRequested = false;
        await runTask();
        recordSuccess();
      }
    } catch (error) {
      recordFailure(error);
    } finally {
      isRunning = false;
    }
  }

  function requestRun() {
    isRequested = true;
    if (!isRunning) currentRun = scheduler.trackRun(runWhileRequested());
    return currentRun;
  }

  return requestRun;
}
