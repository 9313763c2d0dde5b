import { deleteRowsWithUndo, restoreDeletedRows } from './undo';
import {
  addEntries,
  createCollection,
  editCollection,
  removeEntries,
  reorderEntries,
  restoreEntries,
} from '../domain/collections';

function changeCollection(account, collectionId, getNextCollection) {
  return account.database.write((batch) =>
    batch.updateRow('collections', collectionId, getNextCollection),
  );
}

/** Creates a collection, and returns it. */
export function saveCollection(account, { itemIds = [], ...fields }) {
  return account.database.write((batch) => {
    const id = account.device.createId();
    const collection = addEntries(
      createCollection({ ...fields, id, ownerId: account.userId }),
      itemIds,
    );
    batch.putRow('collections', collection);
    return collection;
  });
}

export function updateCollection(account, collectionId, changes) {
  return changeCollection(account, collectionId, (collection) =>
    editCollection(collection, changes),
  );
}

export function addToCollection(account, collectionId, itemIds) {
  return changeCollection(account, collectionId, (collection) => addEntries(collection, itemIds));
}

export function reorderCollection(account, collectionId, orderedItemIds) {
  return changeCollection(account, collectionId, (collection) =>
    reorderEntries(collection, orderedItemIds),
  );
}

/** Removes the entries. Resolves with a function that puts them back where they were. */
export async function removeFromCollection(account, collectionId, itemIds) {
  const removedIdSet = new Set(itemIds);
  const previousItemIds = account.database.getTables().collections.get(collectionId).itemIds;
  await changeCollection(account, collectionId, (collection) =>
    removeEntries(collection, removedIdSet),
  );

  return function undoRemoval() {
    return changeCollection(account, collectionId, (collection) =>
      restoreEntries(collection, { previousItemIds, restoredIdSet: removedIdSet }),
    );
  };
}

/** Deletes the collection and keeps its items. Resolves with a function that undoes it. */
export async function deleteCollection(account, collectionId) {
  const { database } = account;
  await database.write((batch) =>
    deleteRowsWithUndo(account, batch, 'collections', [collectionId]),
  );

  return function undoDeletion() {
    return database.write((batch) =>
      restoreDeletedRows(account, batch, 'collections', [collectionId]),
    );
  };
}
