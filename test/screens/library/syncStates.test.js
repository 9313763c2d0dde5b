import { saveItems } from '../../../src/store/items';
import { BOOK, openLibrary } from '../../support/library';
import { overwriteRow } from '../../support/localRows';
import { createSignedInPhone, waitUntilPushed } from '../../support/phones';
import { renderApp } from '../../support/renderApp';
import { expectTextToDisappear } from '../../support/screenHelpers';

async function createPhoneWithSyncedBook() {
  const phone = await createSignedInPhone();
  await saveItems(phone.account, [BOOK]);
  await waitUntilPushed(phone);
  return phone;
}

function listStorageKeys(phone, tableName) {
  return [...phone.device.storage.valuesByKey.keys()].filter((key) =>
    key.includes(`/${tableName}/`),
  );
}

/** Renders a phone that has only its profile, and whose restore waits for `resumeRestore()`. */
async function openRestoringLibrary() {
  const phone = await createPhoneWithSyncedBook();
  await phone.killApp();
  await phone.device.storage.multiRemove([
    ...listStorageKeys(phone, 'items'),
    ...listStorageKeys(phone, 'cursors'),
  ]);
  let resumeRestore;
  const resumePromise = new Promise((resolve) => {
    resumeRestore = resolve;
  });
  phone.link.interceptRequest = ({ sendRequest }) => resumePromise.then(sendRequest);
  return { phone, app: renderApp(phone), resumeRestore };
}

async function openCorruptLibrary() {
  const phone = await createPhoneWithSyncedBook();
  await phone.killApp();
  await phone.device.storage.setItem(listStorageKeys(phone, 'items')[0], '[{"id":');
  return renderApp(phone);
}

describe('Library sync states', () => {
  test('marks an item saved offline as pending', async () => {
    const { app } = await openLibrary([BOOK]);

    expect(await app.findByLabelText('Waiting to sync')).toBeOnTheScreen();
    expect(app.getByText('Offline · Pending 1')).toBeOnTheScreen();
  });

  test('clears the pending mark after reconnecting', async () => {
    const { app, phone } = await openLibrary([BOOK]);

    phone.device.network.setConnected(true);

    expect(await app.findByText('Synced')).toBeOnTheScreen();
    expect(app.queryByLabelText('Waiting to sync')).toBeNull();
  });

  test('pushes a failed item from its retry icon', async () => {
    const { app, phone, items } = await openLibrary([BOOK]);
    await overwriteRow(phone.account, 'items', items[0].id, { syncState: 'failed' });
    phone.device.network.setConnected(true);

    await app.pressButton('Retry syncing The Summer Book');

    expect(await app.findByText('Synced')).toBeOnTheScreen();
  });

  test('leads from the banner for failed rows to their list', async () => {
    const { app, phone, items } = await openLibrary([BOOK]);
    await overwriteRow(phone.account, 'items', items[0].id, { syncState: 'failed' });
    await app.findByText('1 change didn’t sync');

    await app.pressButton('Review');

    expect(await app.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
  });

  test('asks to sign in again when the session has expired', async () => {
    const { app, phone } = await openLibrary([BOOK]);

    await phone.expireSession();

    expect(await app.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  });

  test('shows progress and a skeleton, not the empty state, during a restore', async () => {
    const { app } = await openRestoringLibrary();

    expect(
      await app.findByRole('progressbar', { name: 'Restoring your library' }),
    ).toBeOnTheScreen();
    expect(app.getByLabelText('Loading')).toBeOnTheScreen();
    expect(app.queryByText(/Nothing saved yet/)).toBeNull();
  });

  test('replaces the progress by the items when the restore ends', async () => {
    const { app, resumeRestore } = await openRestoringLibrary();
    await app.findByText('Restoring your library');

    resumeRestore();

    expect(await app.findByText(BOOK.title)).toBeOnTheScreen();
    await expectTextToDisappear(app, 'Restoring your library');
  });

  test('says that a restore is waiting while offline', async () => {
    const { app, phone } = await openRestoringLibrary();

    phone.device.network.setConnected(false);

    expect(await app.findByText('Waiting for a connection')).toBeOnTheScreen();
  });

  test('reports a corrupt shard until the notice is dismissed', async () => {
    const app = await openCorruptLibrary();
    await app.findByText(BOOK.title);
    await app.findByText('Some data on this phone was damaged');

    await app.pressButton('Dismiss');

    await expectTextToDisappear(app, 'Some data on this phone was damaged');
  });
});
