import { createStore } from 'zustand/vanilla';

import { BackendError } from '../domain/errors';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Whether this account can reach the server, and the state of sync that screens show. */
export function createConnection(scheduler) {
  const store = createStore(() => ({
    isStarted: false,
    // Null until the phone has reported its connectivity, or Auth its user.
    isConnected: null,
    isAuthenticated: null,
    isReachable: true,
    isProfileMissing: false,
    restoreProgress: null,
    blockingError: null,
  }));

  function setReachable(isReachable) {
    if (store.getState().isReachable !== isReachable) store.setState({ isReachable });
  }

  function canSync() {
    const { isStarted, isConnected, isAuthenticated } = store.getState();
    return Boolean(isStarted && isConnected && isAuthenticated);
  }

  /**
   * Awaits a request and records whether the server answered. The timeout changes only the status:
   * the request may still commit, so its caller keeps waiting and sends nothing twice.
   */
  async function trackRequest(request) {
    const cancelTimeout = scheduler.scheduleCall(() => setReachable(false), REQUEST_TIMEOUT_MS);
    try {
      const result = await request;
      setReachable(true);
      return result;
    } catch (error) {
      if (error instanceof BackendError) setReachable(error.code !== 'unreachable');
      throw error;
    } finally {
      cancelTimeout();
    }
  }

  return { store, canSync, trackRequest };
}
