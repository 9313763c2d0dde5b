// A batch records its changes before it makes them, and tables reach the disk in that order. So
// however early the app is killed, `undoImport` knows every row that was written.
import { pruneUnwrittenChanges } from './importHistory';
import { listLiveRows } from './selectors';
import { addEntries, createCollection } from '../domain/collections';
import { extractArchiveEntries, groupEntriesBySize } from '../domain/import/archive';
import { assertSizeWithinLimit } from '../domain/import/errors';
import { getMaxFileBytes, MEGABYTE } from '../domain/import/limits';
import { parseImportFileInSteps } from '../domain/import/parseImportFile';
import { planImport } from '../domain/import/planImport';
import { createItem } from '../domain/items';
import {
  mapInSteps,
  runStepsAsync,
  scaleProgress,
  splitIntoChunks,
  yieldToEventLoop,
} from '../domain/steps';

/** Every write copies the table, so writes are large. */
const ITEMS_PER_WRITE = 1000;
const COLLECTIONS_PER_WRITE = 40;
const PHOTO_BYTES_PER_WRITE = 8 * MEGABYTE;
const PARSING_END_PROGRESS = 0.8;

function* parseAndPlan({ database, device }, file) {
  const parsedFile = yield* scaleProgress(parseImportFileInSteps(file), 0, PARSING_END_PROGRESS);
  const planSteps = planImport(parsedFile, {
    savedItems: listLiveRows(database.getTables().items),
    savedCollections: listLiveRows(database.getTables().collections),
    createId: device.createId,
  });
  return { ...(yield* scaleProgress(planSteps, PARSING_END_PROGRESS, 1)), file };
}

/**
 * Reads the result of `device.files.pickFile` and changes nothing. Resolves with the plan for
 * `runImport`, or with null once `signal` is aborted.
 */
export async function previewImport(account, pickedFile, { dateOrder, onProgress, signal } = {}) {
  const { fileName, sizeBytes } = pickedFile;
  assertSizeWithinLimit(fileName, sizeBytes, getMaxFileBytes(fileName));
  const file = { fileName, bytes: await pickedFile.readBytes(), dateOrder };
  return runStepsAsync(parseAndPlan(account, file), { onProgress, signal });
}

/** An unfinished import of the same file is continued, so that one undo removes both runs. */
function startImport({ database, device }, { file: { fileName }, sourceNames }) {
  return database.write((batch) => {
    const unfinishedRecord = [...batch.tables.imports.values()].find(
      (row) => !row.isComplete && row.fileName === fileName,
    );
    const record = unfinishedRecord ?? {
      id: device.createId(),
      fileName,
      sourceNames,
      createdAt: Date.now(),
      isComplete: false,
    };
    batch.putRow('imports', record);
    pruneUnwrittenChanges(batch, record.id);
    return record;
  });
}

function recordChange({ account, record }, batch, change) {
  batch.putRow('importChanges', { id: account.device.createId(), importId: record.id, ...change });
}

function createImportedItem({ account, record, shouldRestoreVisibility }, plannedItem) {
  const { isDone, wasVisible, photo, ...fields } = plannedItem;
  const createdAt = fields.createdAt ?? record.createdAt;
  return createItem({
    ...fields,
    ownerId: account.userId,
    createdAt,
    doneAt: isDone ? (fields.doneAt ?? createdAt) : null,
    isPrivate: !(shouldRestoreVisibility && wasVisible),
    isImported: true,
  });
}

async function writeItems(context, plannedItems) {
  const items = await runStepsAsync(
    mapInSteps(plannedItems, (plannedItem) => createImportedItem(context, plannedItem)),
  );
  await context.account.database.write((batch) => {
    recordChange(context, batch, { collectionId: null, itemIds: items.map((item) => item.id) });
    for (const item of items) batch.putRow('items', item);
  });
}

async function writePhotoItems(context, photoEntries) {
  const { database, device } = context.account;
  const bytesByPath = extractArchiveEntries(context.file, photoEntries);
  const plannedItems = [];
  try {
    for (const { path, item } of photoEntries) {
      plannedItems.push({
        ...item,
        localImagePath: await device.photos.storeBytes(bytesByPath[path]),
      });
    }
    await writeItems(context, plannedItems);
  } catch (error) {
    const unsavedItems = plannedItems.filter(({ id }) => !database.getTables().items.has(id));
    await Promise.all(unsavedItems.map((item) => device.photos.deletePhoto(item.localImagePath)));
    throw error;
  }
}

function createImportedCollection({ account, record, shouldRestoreVisibility }, planned) {
  return createCollection({
    id: planned.id,
    ownerId: account.userId,
    title: planned.title,
    description: planned.description,
    visibility: shouldRestoreVisibility && planned.wasVisible ? 'followers' : 'private',
    createdAt: planned.createdAt ?? record.createdAt,
    isImported: true,
  });
}

function writeCollections(context, plannedCollections) {
  return context.account.database.write((batch) => {
    for (const planned of plannedCollections) {
      const { id, isNew, itemIds } = planned;
      recordChange(context, batch, { collectionId: id, isNewCollection: isNew, itemIds });
      if (isNew) batch.putRow('collections', createImportedCollection(context, planned));
      batch.updateRow('collections', id, (collection) => addEntries(collection, itemIds));
    }
  });
}

/** Collections go last, so that they never refer to an item that is not saved yet. */
function listWrites({ newItems, collections }) {
  // In the order of their push, so that acknowledging a batch rewrites two shards, not one per item.
  const plainItems = newItems
    .filter((item) => !item.photo)
    .sort((first, second) => (first.createdAt ?? 0) - (second.createdAt ?? 0));
  const photoEntries = newItems
    .filter((item) => item.photo)
    .map((item) => ({ ...item.photo, item }));
  const itemChunks = splitIntoChunks(plainItems, ITEMS_PER_WRITE);
  const photoChunks = groupEntriesBySize(photoEntries, PHOTO_BYTES_PER_WRITE);
  const collectionChunks = splitIntoChunks(collections, COLLECTIONS_PER_WRITE);
  return [
    ...itemChunks.map((chunk) => ({ chunk, writeChunk: writeItems })),
    ...photoChunks.map((chunk) => ({ chunk, writeChunk: writePhotoItems })),
    ...collectionChunks.map((chunk) => ({ chunk, writeChunk: writeCollections })),
  ];
}

/**
 * Writes a plan from `previewImport`, and resolves with the import's id. It stops between two
 * writes once `signal` is aborted. With `shouldRestoreVisibility`, the rows of a Findling export
 * that followers could see are visible again.
 */
export async function runImport(
  account,
  plan,
  { shouldRestoreVisibility, onProgress, signal } = {},
) {
  const record = await startImport(account, plan);
  const context = { account, record, file: plan.file, shouldRestoreVisibility };
  const totalCount = plan.newItems.length + plan.collections.length;

  let writtenCount = 0;
  for (const { writeChunk, chunk } of listWrites(plan)) {
    await yieldToEventLoop();
    if (signal?.aborted) return record.id;
    await writeChunk(context, chunk);
    writtenCount += chunk.length;
    onProgress?.(writtenCount / totalCount);
  }
  await account.database.write((batch) => batch.putRow('imports', { ...record, isComplete: true }));
  return record.id;
}
