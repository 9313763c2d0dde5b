const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

/** Returns an exponential delay with jitter, so that phones do not retry in step after an outage. */
export function getBackoffMs(failureCount) {
  const delayMs = Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Timers that all end when sync stops, and the task runs that are under way. */
export function createScheduler() {
  const cancelFunctions = new Set();
  const activeRuns = new Set();
  let isStopped = false;

  /** Returns a function that cancels the call. */
  function scheduleCall(callback, delayMs) {
    const timer = setTimeout(() => {
      cancelCall();
      callback();
    }, delayMs);
    function cancelCall() {
      clearTimeout(timer);
      cancelFunctions.delete(cancelCall);
    }
    cancelFunctions.add(cancelCall);
    if (isStopped) cancelCall();
    return cancelCall;
  }

  function trackRun(run) {
    activeRuns.add(run);
    run.then(() => activeRuns.delete(run));
    return run;
  }

  /** Resolves when no task is running, including those that a running task starts. */
  async function waitUntilIdle() {
    while (activeRuns.size > 0) await Promise.all(activeRuns);
  }

  function stopScheduler() {
    isStopped = true;
    for (const cancelCall of cancelFunctions) cancelCall();
  }

  return { scheduleCall, trackRun, waitUntilIdle, stop: stopScheduler };
}
