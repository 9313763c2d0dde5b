import isEqual from 'fast-deep-equal';
import * as v from 'valibot';

import { quoteTitle } from './collectionText';
import { UserFacingError } from './errors';
import { formatCount } from './formatCount';
import { createRow, editRow, markPending } from './rows';
import { parseFields } from './validation';
import { COLLECTION_MAX_ENTRIES } from '../../functions/shared/limits';
import { descriptionSchema, titleSchema } from '../../functions/shared/schemas';

export const visibilitySchema = v.picklist(['private', 'followers']);

const COLLECTION_SCHEMAS = {
  title: titleSchema,
  description: v.nullable(descriptionSchema),
  visibility: visibilitySchema,
};

const LIMIT_TEXT = `A collection holds up to ${COLLECTION_MAX_ENTRIES} saves.`;

export const collectionFormSchema = v.object(COLLECTION_SCHEMAS);

export function isVisibleToFollowers(collection) {
  return collection.visibility === 'followers';
}

/** True when followers can see the collection, but not its entry `item`. */
export function isHiddenEntry(collection, item) {
  return isVisibleToFollowers(collection) && item.isPrivate;
}

/** Returns a new, empty collection. `fields` needs `id`, `ownerId` and `title`. */
export function createCollection(fields) {
  return createRow({
    description: null,
    visibility: 'private',
    isImported: false,
    ...parseFields(COLLECTION_SCHEMAS, fields),
    itemIds: [],
    lastAddedItemId: null,
  });
}

export function editCollection(collection, changes) {
  return editRow(collection, parseFields(COLLECTION_SCHEMAS, changes));
}

/**
 * Replaces the entries, and records in `editedItemIds` which were added or removed, for merging.
 * Only `isOrderEdit` sets `editedAt.itemIds`, which selects the order that a merge keeps. Otherwise
 * an addition or a removal on a stale phone would revert another phone's reorder.
 */
function replaceEntries(collection, itemIds, { isOrderEdit }) {
  if (isEqual(itemIds, collection.itemIds)) return collection;

  const editedCollection = isOrderEdit
    ? editRow(collection, { itemIds })
    : markPending(collection, { itemIds });
  const previousIds = new Set(collection.itemIds);
  const nextIds = new Set(itemIds);
  const editedItemIds = new Set([
    ...(collection.editedItemIds ?? []),
    ...itemIds.filter((itemId) => !previousIds.has(itemId)),
    ...collection.itemIds.filter((itemId) => !nextIds.has(itemId)),
  ]);
  return { ...editedCollection, editedItemIds: [...editedItemIds] };
}

/** Throws a UserFacingError if `addedCount` more entries would exceed COLLECTION_MAX_ENTRIES. */
export function assertCapacity({ title, itemIds }, addedCount) {
  const freeCount = Math.max(COLLECTION_MAX_ENTRIES - itemIds.length, 0);
  if (addedCount <= freeCount) return;

  const capacityText = freeCount > 0 ? `has room for ${freeCount} more` : 'is full';
  throw new UserFacingError(`${quoteTitle(title)} ${capacityText}. ${LIMIT_TEXT}`);
}

/**
 * Returns the instruction for a collection above COLLECTION_MAX_ENTRIES, or null. A merge keeps the
 * additions of both phones, and the server refuses the result until the user removes the excess.
 */
export function describeExcessEntries({ itemIds }) {
  const excessCount = itemIds.length - COLLECTION_MAX_ENTRIES;
  if (excessCount <= 0) return null;
  return `${LIMIT_TEXT} Remove ${formatCount(excessCount, 'save')} and it will sync again.`;
}

/** Returns the distinct `itemIds` that are not entries of the collection. */
export function listNewEntryIds(collection, itemIds) {
  const memberIds = new Set(collection.itemIds);
  return [...new Set(itemIds)].filter((itemId) => !memberIds.has(itemId));
}

/** Appends the items that are not yet in the collection. Adds none if they exceed the limit. */
export function addEntries(collection, itemIds) {
  const addedIds = listNewEntryIds(collection, itemIds);
  if (addedIds.length === 0) return collection;

  assertCapacity(collection, addedIds.length);
  // While its removal is unsynced, adding an entry again only moves it to the end.
  const editedIds = new Set(collection.editedItemIds);
  const editedCollection = replaceEntries(collection, [...collection.itemIds, ...addedIds], {
    isOrderEdit: addedIds.some((itemId) => editedIds.has(itemId)),
  });
  return editRow(editedCollection, { lastAddedItemId: addedIds.at(-1) });
}

/** Also clears `lastAddedItemId`, so that Circle does not show this change as an addition. */
export function removeEntries(collection, removedIdSet) {
  const itemIds = collection.itemIds.filter((itemId) => !removedIdSet.has(itemId));
  if (itemIds.length === collection.itemIds.length) return collection;

  const editedCollection = replaceEntries(collection, itemIds, { isOrderEdit: false });
  return editRow(editedCollection, { lastAddedItemId: null });
}

/** Reinserts each of `restoredIdSet` at its index in `previousItemIds`, up to the capacity. */
export function restoreEntries(collection, { previousItemIds, restoredIdSet }) {
  // A collection that a merge left above the limit may return to that length.
  const capacity = Math.max(COLLECTION_MAX_ENTRIES, previousItemIds.length);
  const itemIds = [...collection.itemIds];
  previousItemIds.forEach((itemId, index) => {
    const isMissing = restoredIdSet.has(itemId) && !itemIds.includes(itemId);
    if (isMissing && itemIds.length < capacity) itemIds.splice(index, 0, itemId);
  });
  return replaceEntries(collection, itemIds, { isOrderEdit: true });
}

/** Sorts the entries as `orderedItemIds`. Entries that it omits follow in their present order. */
export function reorderEntries(collection, orderedItemIds) {
  const memberIds = new Set(collection.itemIds);
  const orderedMemberIds = orderedItemIds.filter((itemId) => memberIds.has(itemId));
  const itemIds = [...new Set([...orderedMemberIds, ...memberIds])];
  return replaceEntries(collection, itemIds, { isOrderEdit: true });
}
