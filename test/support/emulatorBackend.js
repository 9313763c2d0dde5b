import { setTimeout as delay } from 'node:timers/promises';

import { createBackend } from '../../src/services/backend';

/** Only a test that has stalled, or a very slow one, reaches the first restart. */
const RESTART_INTERVAL_MS = 15_000;
const RETRY_DELAY_MS = 250;
const MAX_RETRY_COUNT = 3;

/**
 * The app's backend, adapted to two faults of the emulator. A channel now and then stops delivering
 * results, so it is restarted periodically. The queries of a closed channel are rerun on every later
 * commit, so it stays open while the phone is offline; the network link blocks its traffic then.
 */
export function createEmulatorBackend(options) {
  const backend = createBackend(options);

  function restartChannel() {
    backend.setNetworkEnabled(false);
    backend.setNetworkEnabled(true);
  }

  /** A restart rejects the reads in flight. */
  async function retryRead(sendRead, retryCount = 0) {
    try {
      return await sendRead();
    } catch (error) {
      if (error.code !== 'unreachable' || retryCount === MAX_RETRY_COUNT) throw error;
      await delay(RETRY_DELAY_MS);
      return retryRead(sendRead, retryCount + 1);
    }
  }

  /** A channel is ordered, and the emulator keeps no listener for a read that the rules deny. */
  function flushChannel() {
    return backend.fetchRow('loginCodes', 'none').catch(() => {});
  }

  const restartTimer = setInterval(restartChannel, RESTART_INTERVAL_MS);
  return {
    ...backend,
    fetchRow: (...args) => retryRead(() => backend.fetchRow(...args)),
    fetchRows: (...args) => retryRead(() => backend.fetchRows(...args)),
    setNetworkEnabled() {},
    async close() {
      // The first flush ends the reads in flight, and the second removes their listeners.
      await flushChannel();
      await flushChannel();
      clearInterval(restartTimer);
      await backend.close();
    },
  };
}
