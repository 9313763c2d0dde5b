// The Firestore emulator now and then corrupts a Node client's Listen stream, after which the SDK
// hangs or backs off for a minute: https://github.com/firebase/firebase-tools/issues/8654
import { setTimeout as delay } from 'node:timers/promises';

/** Most tests end before the first restart. */
const RESTART_INTERVAL_MS = 6000;
const RETRY_DELAY_MS = 250;

/** Returns `backend` with its stream restarted periodically, and with reads that outlast a restart. */
export function addStreamRecovery(backend, network) {
  let isClosed = false;

  function restartStream() {
    backend.setNetworkEnabled(false);
    backend.setNetworkEnabled(network.isConnected());
  }

  async function retryRead(sendRead) {
    try {
      return await sendRead();
    } catch (error) {
      if (error.code !== 'unreachable' || isClosed) throw error;
      await delay(RETRY_DELAY_MS);
      if (isClosed || !network.isConnected()) throw error;
      return retryRead(sendRead);
    }
  }

  const restartTimer = setInterval(restartStream, RESTART_INTERVAL_MS);
  return {
    ...backend,
    fetchRow: (...args) => retryRead(() => backend.fetchRow(...args)),
    fetchRows: (...args) => retryRead(() => backend.fetchRows(...args)),
    close() {
      isClosed = true;
      clearInterval(restartTimer);
      return backend.close();
    },
  };
}
