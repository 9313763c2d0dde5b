import { createStore } from 'zustand/vanilla';

import { createSession } from './session';
import { createDatabase } from '../store/database/database';
import { DEVICE_TABLES } from '../store/database/tables';
import { storeDraft } from '../store/drafts';

/** The app without its screens. The UI and the background task share one instance. */
export function createRuntime({ config, device, backend }) {
  const store = createStore(() => ({ status: 'loading', shareError: null }));
  const deviceDatabase = createDatabase({
    storage: device.storage,
    scope: 'device',
    shardCapacities: DEVICE_TABLES,
  });
  const session = createSession({ backend, device, deviceDatabase });
  let startPromise = null;
  let unsubscribeFromShares = null;

  function receiveShare(share) {
    return storeDraft({ device, deviceDatabase }, share).catch((shareError) =>
      store.setState({ shareError }),
    );
  }

  async function loadLocalData() {
    try {
      await deviceDatabase.load();
      await session.restoreSession();
      unsubscribeFromShares ??= device.shares.subscribe(receiveShare);
      store.setState({ status: 'ready' });
      await session.resumeDeletion();
    } catch {
      startPromise = null;
      store.setState({ status: 'failed' });
    }
  }

  /** Loads local data once. After a failure, `status` is 'failed' and the next call tries again. */
  function startRuntime() {
    startPromise ??= loadLocalData();
    return startPromise;
  }

  async function stopRuntime() {
    unsubscribeFromShares?.();
    await session.closeSession();
    await deviceDatabase.close();
  }

  async function syncInBackground() {
    await startRuntime();
    const { account } = session.store.getState();
    if (!account) return;
    await account.sync.waitForConditions();
    await account.sync.syncNow();
  }

  return {
    config,
    device,
    backend,
    deviceDatabase,
    session,
    store,
    start: startRuntime,
    stop: stopRuntime,
    syncInBackground,
  };
}
