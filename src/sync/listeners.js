import { getBackoffMs } from './scheduler';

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

/** Calls `onRows` with each result of the query, until the returned function is called. */
export function listenToQuery(context, queryName, parameters, onRows) {
  return keepListening(context, (onError) =>
    context.backend.watchRows(queryName, parameters, onRows, onError),
  );
}
