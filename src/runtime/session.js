import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { closeAccount, eraseAccount, openAccount } from './account';
import { eraseDatabase } from '../store/database/database';
import { putValue, selectValue, writeValue } from '../store/values';

// Each holds a user id while the step is under way, so that the next start can finish it.
const ERASURE_KEY = 'erasingUserId';
const DELETION_KEY = 'deletingUserId';

/**
 * Who is signed in. The account opens from the stored session record, without waiting for Auth or
 * the network. Local data is erased only by `signOut` and after the deletion of its account.
 */
export function createSession({ backend, device, deviceDatabase }) {
  const store = createStore(() => ({ account: null }));
  // The sign-in screen appears while an erasure is still under way.
  const runExclusively = pLimit(1);

  async function closeSession() {
    const { account } = store.getState();
    store.setState({ account: null });
    if (account) await closeAccount(account);
  }

  async function openSession(record) {
    await closeSession();
    const account = await openAccount({
      ...record,
      backend,
      device,
      deviceDatabase,
      onAccountDeleted: () => signOutUser(record.userId),
    });
    store.setState({ account });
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

  async function resumeErasure() {
    const erasingUserId = selectValue(deviceDatabase.getTables(), ERASURE_KEY);
    if (erasingUserId) await eraseLocalData(erasingUserId);
  }

  /** Does nothing unless `userId` is still signed in. */
  function signOutUser(userId) {
    return runExclusively(async () => {
      if (store.getState().account?.userId !== userId) return;
      await writeValue(deviceDatabase, ERASURE_KEY, userId);
      await closeSession();
      await eraseLocalData(userId);
    });
  }

  function signOut() {
    return signOutUser(store.getState().account.userId);
  }

  async function startSession({ userId, email }) {
    await resumeErasure();
    const { account } = store.getState();
    // An address leads to another user id only after its account was deleted.
    if (account?.email === email && account.userId !== userId) {
      await closeSession();
      await eraseAccount(account);
    }
    await device.sessionStorage.writeSession({ userId, email });
    if (account?.userId !== userId) await openSession({ userId, email });
  }

  /** Also renews an expired session, which keeps the account open with its pending rows. */
  async function signIn({ email, code }) {
    const userId = await backend.signInWithCode({ email, code });
    await runExclusively(startSession, { userId, email });
  }

  async function deleteAccount() {
    const { userId } = store.getState().account;
    await writeValue(deviceDatabase, DELETION_KEY, userId);
    try {
      await backend.deleteAccount();
    } catch (error) {
      await writeValue(deviceDatabase, DELETION_KEY, null);
      throw error;
    }
    await signOutUser(userId);
  }

  async function restoreSession() {
    await resumeErasure();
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
    await signOutUser(deletingUserId);
  }

  return { store, signIn, signOut, deleteAccount, restoreSession, resumeDeletion, closeSession };
}
