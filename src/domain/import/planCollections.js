import { getPartTitle } from './splitCollection';
import { COLLECTION_MAX_ENTRIES } from '../../../functions/shared/limits';

/** Joins the parts again, because a list that has grown since its last import splits differently. */
function joinParts(collections, libraryIdsByItemId) {
  const listsById = new Map();
  for (const collection of collections) {
    const list = listsById.get(collection.listId) ?? { ...collection, itemIds: new Set() };
    for (const itemId of collection.itemIds) list.itemIds.add(libraryIdsByItemId.get(itemId));
    listsById.set(collection.listId, list);
  }
  return [...listsById.values()];
}

function indexBy(collections, getKey) {
  return new Map(collections.map((collection) => [getKey(collection), collection]));
}

function getRestoredKey({ createdAt, title }) {
  return `${createdAt}|${title}`;
}

/** Returns a function that finds the collections which already stand for a list. */
function createPartFinder(savedCollections, isFindlingExport) {
  const importedCollections = savedCollections.filter((collection) => collection.isImported);
  const collectionsById = indexBy(savedCollections, (collection) => collection.id);
  const collectionsByKey = indexBy(importedCollections, getRestoredKey);
  const collectionsByTitle = indexBy(importedCollections, (collection) => collection.title);

  function findPart(list, partIndex) {
    const title = getPartTitle(list.title, partIndex);
    if (!isFindlingExport) return collectionsByTitle.get(title);
    if (partIndex === 0 && collectionsById.has(list.listId)) {
      return collectionsById.get(list.listId);
    }
    return collectionsByKey.get(getRestoredKey({ ...list, title }));
  }

  return function findSavedParts(list) {
    const parts = [];
    for (let part = findPart(list, 0); part; part = findPart(list, parts.length)) parts.push(part);
    return parts;
  };
}

/** A shared collection counts as full, because a change to it would appear in Circle. */
function countFreeEntries({ visibility, itemIds }) {
  return visibility === 'private' ? COLLECTION_MAX_ENTRIES - itemIds.length : 0;
}

function planList(list, savedParts, createId) {
  const presentIds = new Set(savedParts.flatMap((part) => part.itemIds));
  const missingIds = [...list.itemIds].filter((itemId) => !presentIds.has(itemId));

  const parts = savedParts.map((part) => ({
    id: part.id,
    title: part.title,
    isNew: false,
    itemIds: missingIds.splice(0, countFreeEntries(part)),
  }));
  while (missingIds.length > 0 || parts.length === 0) {
    parts.push({
      ...list,
      id: createId(),
      title: getPartTitle(list.title, parts.length),
      isNew: true,
      itemIds: missingIds.splice(0, COLLECTION_MAX_ENTRIES),
    });
  }
  return parts.filter(({ isNew, itemIds }) => isNew || itemIds.length > 0);
}

/** Returns each collection to create (`isNew`) or extend, with the `itemIds` to add to it. */
export function planCollections(parsedFile, { savedCollections, libraryIdsByItemId, createId }) {
  const findSavedParts = createPartFinder(savedCollections, parsedFile.isFindlingExport);
  return joinParts(parsedFile.collections, libraryIdsByItemId).flatMap((list) =>
    planList(list, findSavedParts(list), createId),
  );
}
