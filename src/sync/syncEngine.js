import { createConnection } from './connection';
import { createPendingQueue } from './pendingQueue';
import { createScheduler } from './scheduler';
import { createWorkers } from './workers';

/** Runs one account's workers whenever the phone is connected and Auth's user is `userId`. */
export function createSyncEngine(accountContext) {
  const { userId, database, backend, device } = accountContext;
  const scheduler = createScheduler();
  const connection = createConnection(scheduler);
  const pendingQueue = createPendingQueue({ database, scheduler });
  const workers = createWorkers({ ...accountContext, scheduler, connection, pendingQueue });
  const { store } = connection;
  let unsubscribeFunctions = [];
  let stopListenerFunctions = null;

  /** Resolves when every worker, and all the work that it caused, has finished or failed once. */
  async function syncNow() {
    await Promise.all(Object.values(workers).map((worker) => worker.requestRun()));
    await scheduler.waitUntilIdle();
    // A background task may be suspended before the delay that groups notifications has passed.
    await workers.notifications.requestRun();
  }

  function updateListeners() {
    if (connection.canSync() && device.appState.isActive()) {
      stopListenerFunctions ??= Object.values(workers).flatMap(
        (worker) => worker.startListening?.() ?? [],
      );
    } else {
      stopListenerFunctions?.forEach((stopListener) => stopListener());
      stopListenerFunctions = null;
    }
  }

  function applyConditions(conditions) {
    store.setState(conditions);
    updateListeners();
    syncNow();
  }

  function handleConnectivity(isConnected) {
    if (isConnected === store.getState().isConnected) return;
    backend.setNetworkEnabled(isConnected);
    applyConditions({ isConnected });
  }

  function handleAppState(isActive) {
    updateListeners();
    // Timers stop in the background, so an Undo period would not end and its deletion not be pushed.
    if (isActive) syncNow();
    else pendingQueue.endDeferrals();
  }

  /** Resolves once the phone has reported its connectivity, and Auth its user. */
  function waitForConditions() {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(resolveIfKnown);
      function resolveIfKnown({ isConnected, isAuthenticated }) {
        if (isConnected === null || isAuthenticated === null) return;
        unsubscribe();
        resolve();
      }
      resolveIfKnown(store.getState());
    });
  }

  return {
    store,
    workers,
    syncNow,
    waitForConditions,
    deferRows: pendingQueue.deferRows,
    isRowDeferred: pendingQueue.isRowDeferred,

    start() {
      store.setState({ isStarted: true });
      unsubscribeFunctions = [
        device.network.subscribe(handleConnectivity),
        device.appState.subscribe(handleAppState),
        backend.watchUserId((authUserId) =>
          applyConditions({ isAuthenticated: authUserId === userId }),
        ),
      ];
    },

    stop() {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      applyConditions({ isStarted: false });
      scheduler.stop();
    },
  };
}
