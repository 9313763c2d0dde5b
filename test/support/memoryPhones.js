// Phones on the in-memory server. They run on Jest's fake timers.
import { createPhoneProcess } from './phoneProcess';
import { buildProfile } from './serverDocuments';
import { saveItems } from '../../src/store/items';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFileMediaStore } from '../fakes/fileMediaStore';
import { createMemoryServer } from '../fakes/memoryServer';

/** Longer than every backoff, Undo period and cursor overlap together. */
const SETTLING_TIME_MS = 5 * 60_000;

export function advanceUntilSettled() {
  return jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);
}

export async function createMemoryPhone(server = createMemoryServer(), userId = 'ana') {
  const device = createFakeDevice();
  const backend = {
    ...server.createBackend(userId),
    mediaStore: createFileMediaStore(device.photos),
  };
  const user = { userId, email: `${userId}@example.com` };
  const phone = createPhoneProcess({ device, backend });
  Object.assign(phone, { server, user, authenticate: backend.authenticate });

  server.commitRows('users', [{ id: userId, ...buildProfile(userId) }]);
  await phone.authenticate(userId);
  await device.sessionStorage.writeSession(user);
  await phone.runtime.start();
  await phone.account.sync.syncNow();
  return phone;
}

/** Passes each call of `methodName` to `handleRequest({ args, sendRequest })`. */
export function interceptMethod({ link }, methodName, handleRequest) {
  link.interceptRequest = (request) =>
    request.methodName === methodName ? handleRequest(request) : request.sendRequest();
}

/** Saves an item, lets sync settle, and returns the row that the phone then holds. */
export async function saveSyncedItem(phone, fields) {
  const [item] = await saveItems(phone.account, [fields]);
  await advanceUntilSettled();
  return phone.getTables().items.get(item.id);
}
