import { randomBytes } from 'node:crypto';

import { unzipSync, zipSync } from 'fflate';

import { createRow } from '../../../src/domain/rows';
import { saveCollection } from '../../../src/store/collections';
import { deleteItems, saveItems } from '../../../src/store/items';
import { listTitles } from '../../support/importFiles';
import { listRows } from '../../support/localRows';
import { openOfflineAccount } from '../../support/offlineAccount';
import { exportFile, getCollectionContents, importFile, previewFile } from '../../support/transfer';

const PHOTO_BYTES = randomBytes(200_000);

let sourceAccount;
let targetAccount;
let archive;

async function fillLibrary(account) {
  const localImagePath = await account.device.photos.storeBytes(PHOTO_BYTES);
  const fieldsList = [
    {
      kind: 'link',
      title: '=First read',
      url: 'https://example.com/a',
      comment: 'Twice\nover',
      doneAt: 5000,
    },
    {
      kind: 'link',
      title: 'Second read',
      url: 'https://example.com/a',
      isPrivate: true,
      isTitleCustom: true,
    },
    { kind: 'photo', title: 'Tiles 🟦', localImagePath },
    {
      kind: 'place',
      title: 'Null Island café',
      lat: 0,
      lng: 0,
      address: 'At sea',
      isKindCustom: true,
    },
    {
      kind: 'film',
      title: 'From Noor',
      imageUrl: 'https://example.com/a.jpg',
      isInspected: true,
      originItemId: 'item-1',
      originUserId: 'noor',
      originCreatedAt: 10,
    },
    {
      kind: 'book',
      title: 'From a former member',
      originItemId: 'item-2',
      originUserId: null,
      originCreatedAt: 20,
    },
  ];
  const items = await saveItems(
    account,
    fieldsList.map((fields, index) => ({ ...fields, createdAt: 1000 + index })),
  );
  await saveCollection(account, {
    title: 'Mixed',
    description: 'A bit of each',
    visibility: 'followers',
    createdAt: 2000,
    itemIds: [items[2].id, items[1].id, items[4].id, items[0].id],
  });
  await saveCollection(account, { title: 'Empty', createdAt: 2001 });
  await account.database.write((batch) =>
    batch.putRow(
      'notes',
      createRow({ id: 'note-1', authorId: 'ana', body: 'Go early.', itemId: null }),
    ),
  );
}

/** Omits the fields that belong to an account or a phone, and the privacy that an import resets. */
function getItemContent(item) {
  const {
    id,
    ownerId,
    originUserId,
    updatedAt,
    isImported,
    isPrivate,
    localImagePath,
    ...content
  } = item;
  return { ...content, firstFinder: originUserId === ownerId ? 'owner' : originUserId };
}

function listVisibleTitles(account) {
  return listTitles([
    ...listRows(account, 'items').filter((item) => !item.isPrivate),
    ...listRows(account, 'collections').filter(({ visibility }) => visibility === 'followers'),
  ]);
}

async function readImportedPhoto() {
  const { localImagePath } = listRows(targetAccount, 'items').find((item) => item.kind === 'photo');
  return targetAccount.device.photos.readBytes(localImagePath);
}

beforeEach(async () => {
  sourceAccount = await openOfflineAccount({ userId: 'ana' });
  targetAccount = await openOfflineAccount({ userId: 'ana-again' });
  await fillLibrary(sourceAccount);
  archive = await exportFile(sourceAccount);
});

test('restores every field of every item, credit included', async () => {
  await importFile(targetAccount, archive);

  expect(listRows(targetAccount, 'items').map(getItemContent)).toEqual(
    listRows(sourceAccount, 'items').map(getItemContent),
  );
});

test('restores each collection’s order', async () => {
  await importFile(targetAccount, archive);

  expect(getCollectionContents(targetAccount)).toEqual(getCollectionContents(sourceAccount));
});

test('restores a collection’s description and date', async () => {
  await importFile(targetAccount, archive);

  expect(listRows(targetAccount, 'collections')[1]).toMatchObject({
    description: 'A bit of each',
    createdAt: 2000,
  });
});

test('restores a photo byte for byte', async () => {
  await importFile(targetAccount, archive);

  expect(PHOTO_BYTES.equals(await readImportedPhoto())).toBe(true);
});

test('finds the photos of an export that was unpacked and zipped again in a directory', async () => {
  const bytes = zipSync({ backup: unzipSync(archive.bytes) });

  await importFile(targetAccount, { fileName: 'backup.zip', bytes });

  expect(PHOTO_BYTES.equals(await readImportedPhoto())).toBe(true);
});

test('leaves no photo file behind when its item cannot be saved', async () => {
  targetAccount.device.storage.beforeWrite = (key, value) => {
    if (value.includes('localImagePath')) throw new Error('SQLITE_FULL');
  };

  await expect(importFile(targetAccount, archive)).rejects.toThrow('SQLITE_FULL');

  expect(targetAccount.device.photos.bytesByPath.size).toBe(0);
});

test('makes nothing visible unasked', async () => {
  await importFile(targetAccount, archive);

  expect(listVisibleTitles(targetAccount)).toEqual([]);
});

test('shares again exactly what was shared when the user asks', async () => {
  await importFile(targetAccount, archive, { shouldRestoreVisibility: true });

  expect(listVisibleTitles(targetAccount)).toEqual(listVisibleTitles(sourceAccount));
});

test('keeps notes in the file', () => {
  const { notes } = JSON.parse(Buffer.from(unzipSync(archive.bytes)['findling-library.json']));

  expect(notes).toMatchObject([{ body: 'Go early.' }]);
});

test('does not publish notes again', async () => {
  await importFile(targetAccount, archive, { shouldRestoreVisibility: true });

  expect(listRows(targetAccount, 'notes')).toEqual([]);
});

test('finds nothing to add the second time', async () => {
  await importFile(targetAccount, archive);

  expect(await previewFile(targetAccount, archive)).toMatchObject({
    newItems: [],
    collections: [],
  });
});

test('finds nothing to add to the account that made the export', async () => {
  expect(await previewFile(sourceAccount, archive)).toMatchObject({
    newItems: [],
    collections: [],
  });
});

test('adds the missing one of two saves with the same link', async () => {
  await importFile(targetAccount, archive);
  const { id } = listRows(targetAccount, 'items').find((item) => item.title === 'Second read');
  await deleteItems(targetAccount, [id]);

  const { newItems } = await previewFile(targetAccount, archive);

  expect(listTitles(newItems)).toEqual(['Second read']);
});
