import { createBackend } from '../../src/services/backend';

/**
 * The app's backend, with one WebChannel for its whole life. The emulator reruns the queries of a
 * closed channel on every commit, so each phone that closed one with listeners would slow all later
 * tests. While the phone is offline, its network link already blocks requests and results.
 */
export function createEmulatorBackend(options) {
  const backend = createBackend(options);

  /** A channel is ordered, and the emulator keeps no listener for a read that the rules deny. */
  function flushChannel() {
    return backend.fetchRow('loginCodes', 'none').catch(() => {});
  }

  return {
    ...backend,
    setNetworkEnabled() {},
    async close() {
      // The first flush ends the reads in flight, and the second removes their listeners.
      await flushChannel();
      await flushChannel();
      await backend.close();
    },
  };
}
