// `imports` has a row for each import made on this phone. `importChanges` has what it wrote: the
// `itemIds` that it created, or, with a `collectionId`, those that it added to that collection.
import memoizeOne from 'memoize-one';

import { deleteItems } from './items';
import { listLiveRows } from './selectors';
import { removeEntries } from '../domain/collections';
import { markDeleted } from '../domain/rows';
import { splitIntoChunks, yieldToEventLoop } from '../domain/steps';

const ITEMS_PER_DELETION = 1000;

function listChanges(changeTable, importId) {
  return [...changeTable.values()].filter((change) => change.importId === importId);
}

function listCreatedItemIds(changes) {
  return changes.filter((change) => !change.collectionId).flatMap((change) => change.itemIds);
}

const listImports = memoizeOne((importTable, changeTable) =>
  listLiveRows(importTable).map((record) => {
    const changes = listChanges(changeTable, record.id);
    return {
      ...record,
      itemCount: listCreatedItemIds(changes).length,
      collectionCount: changes.filter((change) => change.isNewCollection).length,
    };
  }),
);

/** Returns the imports that can be undone, newest first, with `itemCount` and `collectionCount`. */
export function selectImports(tables) {
  return listImports(tables.imports, tables.importChanges);
}

/** Drops from an interrupted import's changes the rows that never reached the disk. */
export function pruneUnwrittenChanges(batch, importId) {
  const { importChanges, items, collections } = batch.tables;
  for (const change of listChanges(importChanges, importId)) {
    if (change.collectionId && !collections.has(change.collectionId)) {
      batch.deleteRow('importChanges', change.id);
    } else {
      const itemIds = change.itemIds.filter((itemId) => items.has(itemId));
      batch.putRow('importChanges', { ...change, itemIds });
    }
  }
}

/** A collection that the import created stays if something else has been added to it since. */
function revertCollections(batch, changes) {
  const collectionChanges = changes.filter((change) => change.collectionId);
  for (const { collectionId, itemIds } of collectionChanges) {
    batch.updateRow('collections', collectionId, (collection) =>
      removeEntries(collection, new Set(itemIds)),
    );
  }
  for (const { collectionId, isNewCollection } of collectionChanges) {
    batch.updateRow('collections', collectionId, (collection) =>
      isNewCollection && collection.itemIds.length === 0 ? markDeleted(collection) : collection,
    );
  }
}

/** Removes what an import added. Its record goes last, so an interrupted undo can be run again. */
export async function undoImport(account, importId, { onProgress } = {}) {
  const { database } = account;
  const changes = listChanges(database.getTables().importChanges, importId);

  const chunks = splitIntoChunks(listCreatedItemIds(changes), ITEMS_PER_DELETION);
  for (const [chunkIndex, itemIds] of chunks.entries()) {
    await yieldToEventLoop();
    await deleteItems(account, itemIds);
    onProgress?.((chunkIndex + 1) / chunks.length);
  }
  await database.write((batch) => {
    revertCollections(batch, changes);
    for (const change of changes) batch.deleteRow('importChanges', change.id);
    batch.deleteRow('imports', importId);
  });
}
