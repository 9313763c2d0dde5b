import { closeAccount, openAccount } from '../../src/runtime/account';
import { createFakeDevice } from '../fakes/fakeDevice';

const openAccounts = [];

afterEach(async () => {
  await Promise.all(openAccounts.splice(0).map(closeAccount));
});

/** Opens a real account in airplane mode, for tests that need no emulator. */
export async function openOfflineAccount({ userId = 'ana', device = createFakeDevice() } = {}) {
  device.network.setConnected(false);
  const backend = { setNetworkEnabled() {}, watchUserId: () => () => {} };
  const account = await openAccount({ userId, email: `${userId}@example.com`, backend, device });
  openAccounts.push(account);
  return account;
}
