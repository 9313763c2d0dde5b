import { createStore } from 'zustand/vanilla';

import { closeAccount, openAccount } from './account';
import { eraseDatabase } from '../store/database/database';
import { putValue, selectValue, writeValue } from '../store/values';

// Each holds a user id while the step is under way, so that the next start can finish it.
const ERASURE_KEY = 'erasingUserId';
const DELETION_KEY = 'deletingUserId';

/**
 * Who is signed in. The account opens from the stored session record, without waiting for Auth or
 * the network. Only `signOut` and `deleteAccount` erase local data.
 */
export function createSession({ backend, device, deviceDatabase }) {
  const store = createStore(() => ({ account: null }));

  async function closeSession() {
    const { account } = store.getState();
    store.setState({ account: null });
    if (account) await closeAccount(account);
  }

  async function openSession(record) {
    await closeSession();
    store.setState({ account: await openAccount({ ...record, backend, device, deviceDatabase }) });
  }

  async function eraseLocalData(userId) {
    await device.sessionStorage.clearSession();
    await backend.signOut();
    await eraseDatabase({ storage: device.storage, scope: userId });
    await device.photos.deleteAllPhotos();
    await device.files.deleteExportFiles();
    await device.notifications.dismissAll();
    await deviceDatabase.write((batch) => {
      for (const draftId of batch.tables.drafts.keys()) batch.deleteRow('drafts', draftId);
      putValue(batch, DELETION_KEY, null);
      putValue(batch, ERASURE_KEY, null);
    });
  }

  async function signOut() {
    const { userId } = store.getState().account;
    await writeValue(deviceDatabase, ERASURE_KEY, userId);
    await closeSession();
    await eraseLocalData(userId);
  }

  /** Also renews an expired session, which keeps the account open with its pending rows. */
  async function signIn({ email, code }) {
    const userId = await backend.signInWithCode({ email, code });
    await device.sessionStorage.writeSession({ userId, email });
    if (store.getState().account?.userId !== userId) await openSession({ userId, email });
  }

  async function deleteAccount() {
    await writeValue(deviceDatabase, DELETION_KEY, store.getState().account.userId);
    try {
      await backend.deleteAccount();
    } catch (error) {
      await writeValue(deviceDatabase, DELETION_KEY, null);
      throw error;
    }
    await signOut();
  }

  async function restoreSession() {
    const erasingUserId = selectValue(deviceDatabase.getTables(), ERASURE_KEY);
    if (erasingUserId) await eraseLocalData(erasingUserId);

    const record = await device.sessionStorage.readSession();
    if (record) await openSession(record);
  }

  /** Finishes an account deletion that a crash interrupted. */
  async function resumeDeletion() {
    const deletingUserId = selectValue(deviceDatabase.getTables(), DELETION_KEY);
    if (deletingUserId !== store.getState().account?.userId) return;
    try {
      await backend.deleteAccount();
    } catch (error) {
      // `unauthenticated` means that the first request succeeded. Otherwise the next start retries.
      if (error.code !== 'unauthenticated') return;
    }
    await signOut();
  }

  return { store, signIn, signOut, deleteAccount, restoreSession, resumeDeletion, closeSession };
}
