import { createStore } from 'zustand/vanilla';

import { memoizeByIdentity } from './selectors';
import { getDuplicateKey } from '../domain/duplicates';
import { createResavedItem } from '../domain/items';
import { isLiveRow } from '../domain/rows';
import { forEachInSteps, runStepsAsync } from '../domain/steps';

/** Two items match if they share a key: a re-save has the id of its source. */
function listMatchKeys(item) {
  return [item.id, item.originItemId, getDuplicateKey(item)].filter(Boolean);
}

function createSavedItemIndex(database) {
  // Ids are never removed. A lookup checks each candidate against its current row.
  const itemIdsByKey = new Map();
  const revisionStore = createStore(() => 0);

  function addItem(item) {
    for (const key of listMatchKeys(item)) {
      itemIdsByKey.set(key, (itemIdsByKey.get(key) ?? new Set()).add(item.id));
    }
  }

  // A large library is indexed in time slices. A few items are indexed synchronously.
  async function addItems(items) {
    await runStepsAsync(forEachInSteps(items.filter(isLiveRow), addItem));
    revisionStore.setState((revision) => revision + 1);
  }

  function findSavedItem(sourceItem) {
    for (const key of listMatchKeys(sourceItem)) {
      for (const itemId of itemIdsByKey.get(key) ?? []) {
        const item = database.getTables().items.get(itemId);
        if (isLiveRow(item) && listMatchKeys(item).includes(key)) return item;
      }
    }
    return null;
  }

  const initialBuild = addItems([...database.getTables().items.values()]);
  database.subscribeToChanges((changes) => {
    const itemChanges = changes.filter(({ tableName }) => tableName === 'items');
    if (itemChanges.length > 0) addItems(itemChanges.map(({ nextRow }) => nextRow));
  });

  return { findSavedItem, initialBuild, subscribe: revisionStore.subscribe };
}

/** `findSavedItem(sourceItem)` returns the user's own copy of an item, or null, in constant time. */
export const getSavedItemIndex = memoizeByIdentity(createSavedItemIndex);

/** Copies another person's item into the library, unless it is there. Returns `{ item, isNew }`. */
export async function resaveItem({ database, device, userId }, sourceItem) {
  const { findSavedItem, initialBuild } = getSavedItemIndex(database);
  await initialBuild;

  return database.write((batch) => {
    const savedItem = findSavedItem(sourceItem);
    if (savedItem) return { item: savedItem, isNew: false };

    const item = createResavedItem(sourceItem, { id: device.createId(), ownerId: userId });
    batch.putRow('items', item);
    return { item, isNew: true };
  });
}
