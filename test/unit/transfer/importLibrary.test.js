import { StorageError } from '../../../src/domain/errors';
import { closeAccount } from '../../../src/runtime/account';
import { addToCollection, saveCollection, updateCollection } from '../../../src/store/collections';
import { selectImports, undoImport } from '../../../src/store/importHistory';
import { previewImport } from '../../../src/store/importLibrary';
import { saveItems } from '../../../src/store/items';
import {
  createPocketFile,
  createTextFile,
  listTitles,
  readFixture,
} from '../../support/importFiles';
import { listRows } from '../../support/localRows';
import { openOfflineAccount } from '../../support/offlineAccount';
import { getCollectionContents, importFile, previewFile } from '../../support/transfer';

const OWN_TIDES_FIELDS = { kind: 'link', title: 'My tides', url: 'https://www.example.com/tides/' };

let account;

beforeEach(async () => {
  account = await openOfflineAccount();
});

async function restartApp() {
  await closeAccount(account);
  account.device.storage.beforeWrite = () => {};
  account = await openOfflineAccount({ device: account.device });
}

/** Runs `startAction` until it has written `writeCount` storage keys, then restarts the app. */
async function killDuring(startAction, writeCount) {
  let remainingCount = writeCount;
  account.device.storage.beforeWrite = () => {
    remainingCount -= 1;
    if (remainingCount < 0) throw new Error('The process was killed.');
  };
  await expect(startAction()).rejects.toThrow(StorageError);
  await restartApp();
}

function listImports() {
  return selectImports(account.database.getTables());
}

function listCollectionSizes() {
  return listRows(account, 'collections')
    .map(({ title, itemIds }) => [title, itemIds.length])
    .sort(([firstTitle], [secondTitle]) => firstTitle.localeCompare(secondTitle));
}

describe('preview', () => {
  test('writes nothing', async () => {
    await previewFile(account, readFixture('pocket.csv'));

    expect(account.device.storage.valuesByKey.size).toBe(0);
  });

  test('counts a link that is already saved', async () => {
    await saveItems(account, [OWN_TIDES_FIELDS]);

    const plan = await previewFile(account, readFixture('pocket.csv'));

    expect(plan).toMatchObject({ alreadySavedCount: 1, newItems: { length: 2 } });
  });

  test('refuses an oversized file without reading it', async () => {
    const pickedFile = { fileName: 'big.csv', sizeBytes: 80 * 1024 * 1024, readBytes: null };

    await expect(previewImport(account, pickedFile)).rejects.toThrow('holds 80 MB');
  });

  test('gives no plan once it is cancelled', async () => {
    const plan = await previewFile(account, createPocketFile(100), { signal: AbortSignal.abort() });

    expect(plan).toBeNull();
  });
});

describe('import', () => {
  test('saves private items with their dates and done state', async () => {
    await importFile(account, readFixture('pocket.csv'));

    expect(listRows(account, 'items').at(-1)).toMatchObject({
      isPrivate: true,
      isImported: true,
      createdAt: 1_700_000_000_000,
      doneAt: 1_700_000_000_000,
    });
  });

  test('stores items oldest first, which is the order of their push', async () => {
    const rows = ['New,https://example.com/1,1700000000', 'Old,https://example.com/2,1600000000'];
    const file = createTextFile('pocket.csv', ['title,url,time_added', ...rows].join('\n'));

    await importFile(account, file);

    expect(listTitles([...account.database.getTables().items.values()])).toEqual(['Old', 'New']);
  });

  test('files an item that was already saved instead of its copy', async () => {
    await saveItems(account, [OWN_TIDES_FIELDS]);

    await importFile(account, readFixture('pocket.csv'));

    expect(getCollectionContents(account).sailing).toEqual(['My tides']);
  });

  test.each([
    'Lisbon.csv',
    'bookmarks.html',
    'goodreads.csv',
    'mapstr.csv',
    'mapstr.geojson',
    'saved-places.json',
  ])('finds nothing to add in %s the second time', async (fileName) => {
    await importFile(account, readFixture(fileName));

    const plan = await previewFile(account, readFixture(fileName));

    expect(plan).toMatchObject({ newItems: [], collections: [] });
  });

  test('adds only the new entries of a split list that has grown at its start', async () => {
    await importFile(account, createPocketFile(600, { firstIndex: 10 }));

    await importFile(account, createPocketFile(610));

    expect(listCollectionSizes()).toEqual([
      ['reading', 500],
      ['reading (2)', 110],
    ]);
  });

  test('leaves the user’s own collection of the same name alone', async () => {
    const collection = await saveCollection(account, { title: 'reading' });

    await importFile(account, createPocketFile(2));

    expect(account.database.getTables().collections.get(collection.id).itemIds).toEqual([]);
  });

  test('does not extend an imported collection that the user has shared since', async () => {
    await importFile(account, createPocketFile(2));
    await updateCollection(account, listRows(account, 'collections')[0].id, {
      visibility: 'followers',
    });

    await importFile(account, createPocketFile(3));

    expect(listCollectionSizes()).toEqual([
      ['reading', 2],
      ['reading (2)', 1],
    ]);
  });

  test('stops after the current write when it is aborted', async () => {
    const controller = new AbortController();

    await importFile(account, createPocketFile(1200), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(listImports()).toMatchObject([{ isComplete: false, itemCount: 1000 }]);
  });
});

// The import of 1,200 rows takes 26 writes: its record, two batches of items, then collections.
describe.each([1, 2, 9, 19, 24, 25])('an import killed after %i writes', (writeCount) => {
  const file = createPocketFile(1200);

  beforeEach(() => killDuring(() => importFile(account, file), writeCount));

  test('is completed by importing the file again, with nothing doubled', async () => {
    await importFile(account, file);

    expect(listRows(account, 'items')).toHaveLength(1200);
    expect(listCollectionSizes()).toEqual([
      ['reading', 500],
      ['reading (2)', 500],
      ['reading (3)', 200],
    ]);
    expect(listImports()).toMatchObject([
      { isComplete: true, itemCount: 1200, collectionCount: 3 },
    ]);
  });

  test('can be undone', async () => {
    await undoImport(account, listImports()[0].id);

    expect([...listRows(account, 'items'), ...listRows(account, 'collections')]).toEqual([]);
  });
});

describe('undo', () => {
  test('removes the items, the collections and the record after a restart', async () => {
    const importId = await importFile(account, readFixture('pocket.csv'));
    await restartApp();

    await undoImport(account, importId);

    expect([
      ...listRows(account, 'items'),
      ...listRows(account, 'collections'),
      ...listImports(),
    ]).toEqual([]);
  });

  test('keeps an item that was saved before the import', async () => {
    await saveItems(account, [OWN_TIDES_FIELDS]);

    await undoImport(account, await importFile(account, readFixture('pocket.csv')));

    expect(listTitles(listRows(account, 'items'))).toEqual(['My tides']);
  });

  test('keeps an imported collection to which the user added a save', async () => {
    const importId = await importFile(account, createPocketFile(2));
    const [item] = await saveItems(account, [OWN_TIDES_FIELDS]);
    await addToCollection(account, listRows(account, 'collections')[0].id, [item.id]);

    await undoImport(account, importId);

    expect(getCollectionContents(account)).toEqual({ reading: ['My tides'] });
  });

  test('keeps what an earlier import added', async () => {
    await importFile(account, createPocketFile(1));

    await undoImport(account, await importFile(account, createPocketFile(3)));

    expect(getCollectionContents(account)).toEqual({ reading: ['Article 0'] });
  });

  test('can be run again after it is killed', async () => {
    const importId = await importFile(account, createPocketFile(200));
    await killDuring(() => undoImport(account, importId), 2);

    await undoImport(account, listImports()[0].id);

    expect(listRows(account, 'items')).toEqual([]);
  });

  test('lets the file be imported again', async () => {
    await undoImport(account, await importFile(account, createPocketFile(2)));

    await importFile(account, createPocketFile(2));

    expect(getCollectionContents(account)).toEqual({ reading: ['Article 0', 'Article 1'] });
  });
});
