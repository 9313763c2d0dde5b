import { StorageError } from '../../../src/domain/errors';
import {
  addToCollection,
  deleteCollection,
  removeFromCollection,
  updateCollection,
} from '../../../src/store/collections';
import { deleteItems } from '../../../src/store/items';
import { listLiveRows } from '../../../src/store/selectors';
import {
  createItemIds,
  getCollection,
  listEntryTitles,
  saveFilmCollection,
  saveFilms,
} from '../../support/collectionData';
import { listPrivateTitles, overwriteRow } from '../../support/localRows';
import { openOfflineAccount } from '../../support/offlineAccount';

const entryTitles = ['Heat', 'Rififi', 'Thief'];

let account;

beforeEach(async () => {
  account = await openOfflineAccount();
});

describe('addToCollection', () => {
  test('clears isPrivate of sharedItems only', async () => {
    const { id } = await saveFilmCollection(account, { visibility: 'followers' });
    const itemIds = await saveFilms(account, entryTitles, { privateTitles: entryTitles });

    await addToCollection(account, id, itemIds, { sharedItems: [{ id: itemIds[1] }] });

    expect(listPrivateTitles(account)).toEqual(['Heat', 'Thief']);
  });

  test('keeps sharedItems private when the entries are refused', async () => {
    const { id } = await saveFilmCollection(account, { itemIds: createItemIds(500) });
    const [itemId] = await saveFilms(account, ['Heat'], { privateTitles: ['Heat'] });

    const addition = addToCollection(account, id, [itemId], { sharedItems: [{ id: itemId }] });

    await expect(addition).rejects.toThrow('is full');
    expect(listPrivateTitles(account)).toEqual(['Heat']);
  });

  test('keeps sharedItems private when the collection cannot be written', async () => {
    const { id } = await saveFilmCollection(account, { visibility: 'followers' });
    const [itemId] = await saveFilms(account, ['Heat'], { privateTitles: ['Heat'] });
    account.device.storage.beforeWrite = (key) => {
      if (key.includes('/collections/')) throw new Error('SQLITE_FULL');
    };

    const addition = addToCollection(account, id, [itemId], { sharedItems: [{ id: itemId }] });

    await expect(addition).rejects.toThrow(StorageError);
    expect(listPrivateTitles(account)).toEqual(['Heat']);
  });
});

describe('updateCollection', () => {
  test('refuses a deleted collection', async () => {
    const { id } = await saveFilmCollection(account, { entryTitles });
    await deleteCollection(account, id);

    await expect(updateCollection(account, id, { title: 'Capers' })).rejects.toThrow(
      'That collection has been deleted.',
    );
  });
});

describe('removeFromCollection', () => {
  test('undo uses the index that the entry had after a concurrent removal', async () => {
    const { id, itemIds } = await saveFilmCollection(account, { entryTitles });
    const [, undoSecondRemoval] = await Promise.all([
      removeFromCollection(account, id, [itemIds[0]]),
      removeFromCollection(account, id, [itemIds[1]]),
    ]);

    await undoSecondRemoval();

    expect(listEntryTitles(account, id)).toEqual(['Rififi', 'Thief']);
  });

  test('undo is refused once the collection is full again', async () => {
    const { id } = await saveFilmCollection(account, { itemIds: createItemIds(500) });
    const undoRemoval = await removeFromCollection(account, id, ['item-0']);
    await addToCollection(account, id, ['replacement']);

    await expect(undoRemoval()).rejects.toThrow('“Heists” is full.');
  });

  test('also removes the id of a deleted item', async () => {
    const { id, itemIds } = await saveFilmCollection(account, { entryTitles });
    await deleteItems(account, [itemIds[0]]);
    await overwriteRow(account, 'collections', id, { itemIds });

    await removeFromCollection(account, id, [itemIds[1]]);

    expect(listEntryTitles(account, id)).toEqual(['Thief']);
  });
});

describe('deleteCollection', () => {
  test('keeps the items', async () => {
    const { id } = await saveFilmCollection(account, { entryTitles });

    await deleteCollection(account, id);

    expect(listLiveRows(account.database.getTables().items)).toHaveLength(3);
  });

  test('undo restores the collection with its entries', async () => {
    const { id, itemIds } = await saveFilmCollection(account, { entryTitles });
    const undoDeletion = await deleteCollection(account, id);

    await undoDeletion();

    expect(getCollection(account, id)).toMatchObject({ deletedAt: null, itemIds });
  });
});
