import { splitIntoChunks } from '../../domain/steps';
import { putFetchResults } from '../../store/circleRows';

const ENTRIES_PER_WRITE = 32;

/** `checkedItemIds` is a local field. It tells a hidden entry from one that was never requested. */
function markEntriesChecked(collection, itemIds) {
  const checkedIds = new Set(collection.checkedItemIds);
  if (itemIds.every((itemId) => checkedIds.has(itemId))) return collection;

  for (const itemId of itemIds) checkedIds.add(itemId);
  return { ...collection, checkedItemIds: collection.itemIds.filter((id) => checkedIds.has(id)) };
}

/**
 * Returns `loadEntries(collectionId, maxCount)`, which stores the visible items among the first
 * `maxCount` entries of a followed person's collection. It rejects when the server is unreachable.
 */
export function createEntryLoader({ database, reader, runExclusively }) {
  async function loadChunk(collectionId, itemIds) {
    const { circleItems } = database.getTables();
    const missingIds = itemIds.filter((itemId) => !circleItems.has(itemId));
    const results = await reader.fetchEach('circleItems', missingIds);
    await database.write((batch) => {
      putFetchResults(batch, 'circleItems', results);
      batch.updateRow('circleCollections', collectionId, (collection) =>
        markEntriesChecked(collection, itemIds),
      );
    });
  }

  return async function loadEntries(collectionId, maxCount = Infinity) {
    const itemIds = database.getTables().circleCollections.get(collectionId)?.itemIds ?? [];
    for (const chunk of splitIntoChunks(itemIds.slice(0, maxCount), ENTRIES_PER_WRITE)) {
      await runExclusively(() => loadChunk(collectionId, chunk));
    }
  };
}
