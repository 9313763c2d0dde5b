import { deleteSingleRow } from './undo';
import {
  addEntries,
  assertCapacity,
  createCollection,
  editCollection,
  listNewEntryIds,
  removeEntries,
  reorderEntries,
  restoreEntries,
} from '../domain/collections';
import { UserFacingError } from '../domain/errors';
import { editItem } from '../domain/items';
import { isLiveRow } from '../domain/rows';

/** `sharedItems` are the private items that the user agreed to show to followers. */
function clearPrivateFlags(batch, sharedItems = []) {
  for (const { id } of sharedItems) {
    batch.updateRow('items', id, (item) => editItem(item, { isPrivate: false }));
  }
}

function getLiveCollection(batch, collectionId) {
  const collection = batch.getRow('collections', collectionId);
  if (!isLiveRow(collection)) throw new UserFacingError('That collection has been deleted.');
  return collection;
}

function changeCollection(account, { collectionId, sharedItems }, getNextCollection) {
  return account.database.write((batch) => {
    batch.putRow('collections', getNextCollection(getLiveCollection(batch, collectionId)));
    clearPrivateFlags(batch, sharedItems);
  });
}

/** Creates a collection, and returns it. */
export function saveCollection(account, { itemIds = [], ...fields }, { sharedItems } = {}) {
  return account.database.write((batch) => {
    const id = account.device.createId();
    const collection = addEntries(
      createCollection({ ...fields, id, ownerId: account.userId }),
      itemIds,
    );
    batch.putRow('collections', collection);
    clearPrivateFlags(batch, sharedItems);
    return collection;
  });
}

export function updateCollection(account, collectionId, changes, { sharedItems } = {}) {
  return changeCollection(account, { collectionId, sharedItems }, (collection) =>
    editCollection(collection, changes),
  );
}

export function addToCollection(account, collectionId, itemIds, { sharedItems } = {}) {
  return changeCollection(account, { collectionId, sharedItems }, (collection) =>
    addEntries(collection, itemIds),
  );
}

export function reorderCollection(account, collectionId, orderedItemIds) {
  return changeCollection(account, { collectionId }, (collection) =>
    reorderEntries(collection, orderedItemIds),
  );
}

/** Removes the entries. Resolves with a function that reinserts them at their previous indexes. */
export async function removeFromCollection(account, collectionId, itemIds) {
  const previousItemIds = await account.database.write((batch) => {
    const collection = getLiveCollection(batch, collectionId);
    // A merge can leave the id of a deleted item. It has no row on screen, but uses capacity.
    const danglingIds = collection.itemIds.filter((id) => batch.getRow('items', id)?.deletedAt);
    batch.putRow('collections', removeEntries(collection, new Set([...itemIds, ...danglingIds])));
    return collection.itemIds;
  });

  return function undoRemoval() {
    return changeCollection(account, { collectionId }, (collection) => {
      const restoredIdSet = new Set(itemIds);
      const restoredCollection = restoreEntries(collection, { previousItemIds, restoredIdSet });
      assertCapacity(restoredCollection, listNewEntryIds(restoredCollection, itemIds).length);
      return restoredCollection;
    });
  };
}

/** Deletes the collection and keeps its items. Resolves with a function that undoes it. */
export function deleteCollection(account, collectionId) {
  return deleteSingleRow(account, 'collections', collectionId);
}
