import { createRuntime } from '../../src/runtime/runtime';
import { createNetworkLink } from '../fakes/networkLink';

/**
 * Runs the real runtime on a fake `device`, connected to `backend` through `phone.link`.
 * `phone.linkMetadataByUrl` holds what the fake link inspector answers.
 */
export function createPhoneProcess({ config, device, backend }) {
  const linkMetadataByUrl = new Map();
  const link = createNetworkLink({
    backend: { ...backend, inspectLink: async (url) => ({ url, ...linkMetadataByUrl.get(url) }) },
    network: device.network,
  });

  const phone = {
    device,
    link,
    linkMetadataByUrl,
    runtime: createRuntime({ config, device, backend: link.backend }),
    get account() {
      return phone.runtime.session.store.getState().account;
    },
    getTables: () => phone.account.database.getTables(),

    /** Ends the process. The next start has only what is on the device. */
    async killApp() {
      await phone.runtime.stop();
      phone.runtime = createRuntime({ config, device, backend: link.backend });
    },
    async restartApp() {
      await phone.killApp();
      await phone.runtime.start();
    },
    expireSession: backend.signOut,
    async close() {
      await phone.runtime.stop();
      await backend.close();
    },
  };
  return phone;
}
