import { getBackoffMs } from './scheduler';
import { BackendError } from '../domain/errors';

/**
 * Returns `requestRun()`, which runs `runTask` while sync is possible: never twice at a time, once
 * more if requested during a run, and again with backoff after a failure. It never rejects.
 */
export function createSyncTask({ connection, scheduler }, runTask) {
  let isRequested = false;
  let isRunning = false;
  let currentRun = null;
  let failureCount = 0;
  let lastError = null;
  let cancelRetry = null;

  function recordSuccess() {
    failureCount = 0;
    if (lastError && connection.store.getState().localError === lastError) {
      connection.store.setState({ localError: null });
    }
  }

  function recordFailure(error) {
    failureCount += 1;
    cancelRetry = scheduler.scheduleCall(requestRun, getBackoffMs(failureCount));
    // A backend failure already shows as "Offline". Anything else, such as a full disk, is shown too.
    if (!(error instanceof BackendError)) {
      lastError = error;
      connection.store.setState({ localError: error });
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

/**
 * Calls `startListener(onError)`, and again with backoff whenever that listener fails, because
 * Firestore ends a listener at its first error. Returns a function that stops it.
 */
export function keepListening({ scheduler }, startListener) {
  let failureCount = 0;
  let stopListener;

  function restartListener() {
    stopListener = startListener(() => {
      failureCount += 1;
      stopListener = scheduler.scheduleCall(restartListener, getBackoffMs(failureCount));
    });
  }

  restartListener();
  return () => stopListener();
}
