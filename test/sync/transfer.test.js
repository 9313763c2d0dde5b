import { unzipSync } from 'fflate';

import { PROJECT_ID } from '../../dev/backend/settings';
import { createResavedItem } from '../../src/domain/items';
import { saveCollection } from '../../src/store/collections';
import { exportLibrary } from '../../src/store/exportLibrary';
import { undoImport } from '../../src/store/importHistory';
import { saveItems } from '../../src/store/items';
import { openAdminProject } from '../support/adminProject';
import { createPocketFile, listTitles, readFixture } from '../support/importFiles';
import { listRows } from '../support/localRows';
import {
  createSecondPhone,
  createSignedInPhone,
  waitForRow,
  waitUntilPushed,
} from '../support/phones';
import { buildFollowDocuments } from '../support/serverDocuments';
import { exportFile, getCollectionContents, importFile } from '../support/transfer';
import { waitUntil } from '../support/waitUntil';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

const project = openAdminProject(PROJECT_ID);

afterAll(() => project.close());

async function fetchLiveServerRows({ account }, tableName) {
  const rows = await account.backend.fetchRows('ownRows', { tableName, userId: account.userId });
  return rows.filter((row) => row.deletedAt === null);
}

async function saveFilm(phone, title) {
  const [item] = await saveItems(phone.account, [{ kind: 'film', title }]);
  return item;
}

/** Returns a second phone, which has the photo's item but not its file. */
async function createPhoneWithRemotePhoto() {
  const phone = await createSignedInPhone();
  const localImagePath = await phone.device.photos.storePhoto();
  const [item] = await saveItems(phone.account, [
    { kind: 'photo', title: 'Tiles', localImagePath },
  ]);
  const secondPhone = await createSecondPhone(phone.user);
  await waitForRow(secondPhone, 'items', item.id);
  return secondPhone;
}

test('the rules accept the rows of every format', async () => {
  const phone = await createSignedInPhone();
  for (const fileName of [
    'Lisbon.csv',
    'saved-places.json',
    'mapstr.csv',
    'bookmarks.html',
    'raindrop.csv',
    'letterboxd-list.csv',
    'imdb.csv',
    'goodreads.csv',
    'late_summer.csv',
  ]) {
    await importFile(phone.account, readFixture(fileName));
  }

  await waitUntilPushed(phone);

  const rows = [...listRows(phone.account, 'items'), ...listRows(phone.account, 'collections')];
  expect(rows.filter((row) => row.syncState !== 'synced')).toEqual([]);
});

test('a save made after an import is the first row pushed', async () => {
  const phone = await createSignedInPhone();
  phone.device.network.setConnected(false);
  await importFile(phone.account, createPocketFile(5000));
  const item = await saveFilm(phone, 'Saved today');
  // The request is held, so the 5,000 rows never reach the emulator.
  const firstPushedIds = new Promise((resolve) => {
    phone.link.interceptRequest = ({ methodName, args, sendRequest }) =>
      methodName === 'updateRows' ? new Promise(() => resolve(args[1])) : sendRequest();
  });

  phone.device.network.setConnected(true);

  expect((await firstPushedIds)[0]).toBe(item.id);
});

test('an import writes no feed row, even when it restores visibility', async () => {
  const [oldPhone, phone, follower] = await Promise.all([1, 2, 3].map(() => createSignedInPhone()));
  const oldItem = await saveFilm(oldPhone, 'Saved long ago');
  await saveCollection(oldPhone.account, {
    title: 'Shared',
    visibility: 'followers',
    itemIds: [oldItem.id],
  });
  await project.seedDocuments(buildFollowDocuments([follower.user.userId], phone.user.userId));

  await importFile(phone.account, await exportFile(oldPhone.account), {
    shouldRestoreVisibility: true,
  });
  await importFile(phone.account, createPocketFile(20));
  await waitUntilPushed(phone);
  const laterItem = await saveFilm(phone, 'Saved today');

  const feedPath = `feed/${follower.user.userId}/rows`;
  await waitUntil(() => project.readDocument(`${feedPath}/save_${laterItem.id}`));
  expect(await project.listIds(feedPath)).toEqual([`save_${laterItem.id}`]);
});

test('imported links are not inspected while no row shows them', async () => {
  const phone = await createSignedInPhone();
  await importFile(phone.account, createPocketFile(10));

  const [item] = await saveItems(phone.account, [
    { kind: 'link', title: 'Today', url: 'https://example.org/' },
  ]);
  await waitForRow(phone, 'items', item.id, (row) => row.isInspected);

  expect(listTitles(listRows(phone.account, 'items').filter((row) => row.isInspected))).toEqual([
    'Today',
  ]);
});

test('an imported list reaches a second phone in order', async () => {
  const phone = await createSignedInPhone();
  await importFile(phone.account, createPocketFile(3));
  await waitUntilPushed(phone);

  const secondPhone = await createSecondPhone(phone.user);
  await waitForRow(secondPhone, 'cursors', 'items', (cursor) => cursor.isComplete);
  await waitForRow(secondPhone, 'cursors', 'collections', (cursor) => cursor.isComplete);

  expect(getCollectionContents(secondPhone.account)).toEqual({
    reading: ['Article 0', 'Article 1', 'Article 2'],
  });
});

test('undoing a synced import deletes its rows on the server', async () => {
  const phone = await createSignedInPhone();
  const importId = await importFile(phone.account, createPocketFile(3));
  await waitUntilPushed(phone);

  await undoImport(phone.account, importId);
  await waitUntilPushed(phone);

  expect(await fetchLiveServerRows(phone, 'items')).toEqual([]);
  expect(await fetchLiveServerRows(phone, 'collections')).toEqual([]);
});

test('a re-save keeps its first finder on the server after moving to a new account', async () => {
  const [finder, oldPhone, phone] = await Promise.all([1, 2, 3].map(() => createSignedInPhone()));
  const sourceItem = await saveFilm(finder, 'The Long Tide');
  await waitUntilPushed(finder);
  const ids = { id: oldPhone.device.createId(), ownerId: oldPhone.user.userId };
  await saveItems(oldPhone.account, [createResavedItem(sourceItem, ids)]);

  await importFile(phone.account, await exportFile(oldPhone.account));
  await waitUntilPushed(phone);

  expect(await fetchLiveServerRows(phone, 'items')).toMatchObject([
    { originUserId: finder.user.userId },
  ]);
});

test('an export downloads a photo that is not on the phone', async () => {
  const phone = await createPhoneWithRemotePhoto();
  const [item] = listRows(phone.account, 'items');

  const { bytes } = await exportFile(phone.account);

  expect([...unzipSync(bytes)[`photos/${item.id}.jpg`].subarray(0, 3)]).toEqual(JPEG_SIGNATURE);
});

test('an offline export names the photo that it cannot download', async () => {
  const phone = await createPhoneWithRemotePhoto();
  phone.device.network.setConnected(false);

  const { missingPhotos } = await exportLibrary(phone.account);

  expect(missingPhotos).toEqual([
    { title: 'Tiles', reason: expect.stringContaining('no connection') },
  ]);
});
