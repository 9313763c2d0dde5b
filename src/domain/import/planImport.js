import { planCollections } from './planCollections';
import { getDuplicateKey } from '../duplicates';
import { forEachInSteps, scaleProgress } from '../steps';

/**
 * A Findling export can hold two saves of one link, and photos, which have no duplicate key. So its
 * items are matched first with themselves and with their earlier imports.
 */
const RESTORED_ITEM_KEY_GETTERS = [
  (item) => item.id,
  (item) => `${item.createdAt}|${item.url ?? item.title}`,
  getDuplicateKey,
];

/** Pairs each item not yet in `savedIdsByItemId` with an unpaired saved item of the same key. */
function* pairItemsByKey(getKey, { items, savedItems, savedIdsByItemId }) {
  const pairedSavedIds = new Set(savedIdsByItemId.values());
  const savedIdsByKey = new Map();

  function indexSavedItem(savedItem) {
    const key = pairedSavedIds.has(savedItem.id) ? null : getKey(savedItem);
    if (key === null) return;
    if (!savedIdsByKey.has(key)) savedIdsByKey.set(key, []);
    savedIdsByKey.get(key).push(savedItem.id);
  }
  function pairItem(item) {
    const savedId = !savedIdsByItemId.has(item.id) && savedIdsByKey.get(getKey(item))?.pop();
    if (savedId) savedIdsByItemId.set(item.id, savedId);
  }

  yield* scaleProgress(forEachInSteps(savedItems, indexSavedItem), 0, 0.5);
  if (savedIdsByKey.size > 0) yield* scaleProgress(forEachInSteps(items, pairItem), 0.5, 1);
}

/**
 * Compares the result of `parseImportFile` with the library. The plan holds only what is missing,
 * so importing a file again completes an interrupted import and otherwise adds nothing.
 */
export function* planImport(parsedFile, { savedItems, savedCollections, createId }) {
  const { items, skippedRows, notices, sourceNames, isFindlingExport } = parsedFile;
  const keyGetters = isFindlingExport ? RESTORED_ITEM_KEY_GETTERS : [getDuplicateKey];
  const savedIdsByItemId = new Map();
  for (const [index, getKey] of keyGetters.entries()) {
    const steps = pairItemsByKey(getKey, { items, savedItems, savedIdsByItemId });
    yield* scaleProgress(steps, index / keyGetters.length, (index + 1) / keyGetters.length);
  }

  const libraryIdsByItemId = new Map(savedIdsByItemId);
  const newItems = [];
  function planItem(item) {
    if (libraryIdsByItemId.has(item.id)) return;
    const id = createId();
    libraryIdsByItemId.set(item.id, id);
    newItems.push({ ...item, id });
  }
  yield* scaleProgress(forEachInSteps(items, planItem), 1, 1);

  return {
    newItems,
    alreadySavedCount: savedIdsByItemId.size,
    collections: planCollections(parsedFile, { savedCollections, libraryIdsByItemId, createId }),
    skippedRows,
    notices,
    sourceNames,
  };
}
