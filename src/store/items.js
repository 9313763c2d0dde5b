import { listLiveRows } from './selectors';
import { deleteRowsWithUndo, restoreDeletedRows, UNDO_PERIOD_MS } from './undo';
import { addEntries, removeEntries, restoreEntries } from '../domain/collections';
import { createItem, editItem } from '../domain/items';

/** Saves one item per entry of `fieldsList`, adds them to `collectionIds`, and returns them. */
export function saveItems(account, fieldsList, { collectionIds = [] } = {}) {
  return account.database.write((batch) => {
    const items = fieldsList.map((fields) =>
      createItem({ id: account.device.createId(), ...fields, ownerId: account.userId }),
    );
    for (const item of items) batch.putRow('items', item);

    const itemIds = items.map((item) => item.id);
    for (const collectionId of collectionIds) {
      batch.updateRow('collections', collectionId, (collection) => addEntries(collection, itemIds));
    }
    return items;
  });
}

export function updateItems(account, itemIds, changes) {
  return account.database.write((batch) => {
    for (const itemId of itemIds) {
      batch.updateRow('items', itemId, (item) => editItem(item, changes));
    }
  });
}

/** Edits the fields that are given. `photoUri` is a picked photo, or null to remove the image. */
export async function updateItemWithPhoto(account, itemId, { photoUri, ...changes }) {
  const { photos } = account.device;
  const localImagePath = photoUri && (await photos.storePhoto(photoUri));
  try {
    await updateItems(account, [itemId], { ...changes, localImagePath });
  } catch (error) {
    if (localImagePath) await photos.deletePhoto(localImagePath);
    throw error;
  }
}

/** Deletes the items and their collection entries. Resolves with a function that undoes both. */
export async function deleteItems(account, itemIds) {
  const deletedIdSet = new Set(itemIds);

  const previousCollections = await account.database.write((batch) => {
    deleteRowsWithUndo(account, batch, 'items', itemIds);
    const collections = listLiveRows(batch.tables.collections);
    for (const collection of collections) {
      batch.putRow('collections', removeEntries(collection, deletedIdSet));
    }
    return collections;
  });
  // Writing thousands of rows takes seconds, and Undo is offered only now.
  account.sync.deferRows(itemIds, UNDO_PERIOD_MS);

  return function undoDeletion() {
    return account.database.write((batch) => {
      restoreDeletedRows(account, batch, 'items', itemIds);
      for (const { id, itemIds: previousItemIds } of previousCollections) {
        batch.updateRow('collections', id, (collection) =>
          restoreEntries(collection, { previousItemIds, restoredIdSet: deletedIdSet }),
        );
      }
    });
  };
}
