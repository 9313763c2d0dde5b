// Real clients of the emulators, each on a fake device. All of them are closed after each test.
import { randomUUID } from 'node:crypto';

import { getApp } from 'firebase/app';
import { getAuth, signInWithCustomToken } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import { createEmulatorBackend } from './emulatorBackend';
import { createPhoneProcess } from './phoneProcess';
import { waitUntil } from './waitUntil';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/backend/settings';
import { createLocalConfig } from '../../dev/localConfig';
import { saveProfile } from '../../src/store/profile';
import { selectUnsyncedEntries } from '../../src/store/unsyncedRows';
import { createFakeDevice } from '../fakes/fakeDevice';

// The SDK logs every refusal, and tests cause them on purpose.
setLogLevel('silent');

const openPhones = [];

afterEach(async () => {
  await Promise.all(openPhones.splice(0).map((phone) => phone.close()));
});

/** Returns `prefix` with a random suffix, valid as a handle and unique among parallel tests. */
export function createUniqueName(prefix) {
  return `${prefix}${randomUUID().slice(0, 8)}`;
}

/** Returns a fresh install. */
export function createPhone() {
  const config = createLocalConfig({ host: LOOPBACK_HOST, ports: PORTS });
  const device = createFakeDevice();
  const appName = randomUUID();
  const backend = createEmulatorBackend({ config, device, appName });
  const phone = createPhoneProcess({ config, device, backend });
  // The Auth emulator accepts plain JSON as a custom token.
  phone.authenticate = (uid) =>
    signInWithCustomToken(getAuth(getApp(appName)), JSON.stringify({ uid }));
  openPhones.push(phone);
  return phone;
}

/** Returns another phone of `user`, signed in and started. */
export async function createSecondPhone(user) {
  const phone = Object.assign(createPhone(), { user });
  await phone.authenticate(user.userId);
  await phone.device.sessionStorage.writeSession({ userId: user.userId, email: user.email });
  await phone.runtime.start();
  return phone;
}

/** Returns the phone of a new user. `phone.user` is `{ userId, email, handle, displayName }`. */
export async function createSignedInPhone({ displayName = 'Ana', handle } = {}) {
  const userId = createUniqueName(
    displayName
      .toLowerCase()
      .replace(/[^a-z]/g, '')
      .slice(0, 10),
  );
  const user = { userId, email: `${userId}@example.com`, handle: handle ?? userId, displayName };
  await createAuthUser(user);
  const phone = await createSecondPhone(user);
  await saveProfile(phone.account, { handle: user.handle, displayName });
  await waitUntil(() => phone.getTables().cursors.get('items')?.isComplete);
  return phone;
}

export function createSignedInPhones(displayNames) {
  return Promise.all(displayNames.map((displayName) => createSignedInPhone({ displayName })));
}

/** Creates the user through the Auth emulator's admin API, so that a login code leads to it. */
async function createAuthUser({ userId, email }) {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ localId: userId, email, emailVerified: true }),
    },
  );
  if (!response.ok) throw new Error(`Cannot create Auth user ${userId}: ${await response.text()}`);
}

export function waitUntilPushed(phone) {
  return waitUntil(() => selectUnsyncedEntries(phone.getTables()).pendingEntries.length === 0);
}

/** Waits until the phone holds a row that satisfies `isExpectedRow`, and returns it. */
export function waitForRow(phone, tableName, rowId, isExpectedRow = () => true) {
  return waitUntil(() => {
    const row = phone.getTables()[tableName].get(rowId);
    return row && isExpectedRow(row) && row;
  });
}
