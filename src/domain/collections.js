import * as v from 'valibot';

import { UserFacingError } from './errors';
import { createRow, editRow } from './rows';
import { parseFields } from './validation';
import { COLLECTION_MAX_ENTRIES } from '../../functions/shared/limits';
import { descriptionSchema, titleSchema } from '../../functions/shared/schemas';

const COLLECTION_SCHEMAS = {
  title: titleSchema,
  description: v.nullable(descriptionSchema),
  visibility: v.picklist(['private', 'followers']),
};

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

/** Replaces the entries, and records in `editedItemIds` which were added or removed, for merging. */
function replaceEntries(collection, itemIds) {
  const editedCollection = editRow(collection, { itemIds });
  if (editedCollection === collection) return collection;

  const previousIds = new Set(collection.itemIds);
  const nextIds = new Set(itemIds);
  const editedItemIds = new Set([
    ...(collection.editedItemIds ?? []),
    ...itemIds.filter((itemId) => !previousIds.has(itemId)),
    ...collection.itemIds.filter((itemId) => !nextIds.has(itemId)),
  ]);
  return { ...editedCollection, editedItemIds: [...editedItemIds] };
}

function describeEntryLimit({ title, itemIds }) {
  const freeCount = COLLECTION_MAX_ENTRIES - itemIds.length;
  const capacityText = freeCount > 0 ? `has room for ${freeCount} more` : 'is full';
  return `“${title}” ${capacityText}. A collection holds up to ${COLLECTION_MAX_ENTRIES} saves.`;
}

/** Appends the items that are not yet in the collection. Adds none if they exceed the limit. */
export function addEntries(collection, addedItemIds) {
  const itemIds = [...new Set([...collection.itemIds, ...addedItemIds])];
  if (itemIds.length === collection.itemIds.length) return collection;
  if (itemIds.length > COLLECTION_MAX_ENTRIES) {
    throw new UserFacingError(describeEntryLimit(collection));
  }
  return editRow(replaceEntries(collection, itemIds), { lastAddedItemId: itemIds.at(-1) });
}

export function removeEntries(collection, removedIdSet) {
  return replaceEntries(
    collection,
    collection.itemIds.filter((itemId) => !removedIdSet.has(itemId)),
  );
}

/** Reinserts each of `restoredIdSet` at its index in `previousItemIds`, while there is room. */
export function restoreEntries(collection, { previousItemIds, restoredIdSet }) {
  const itemIds = [...collection.itemIds];
  previousItemIds.forEach((itemId, index) => {
    const isMissing = restoredIdSet.has(itemId) && !itemIds.includes(itemId);
    if (isMissing && itemIds.length < COLLECTION_MAX_ENTRIES) itemIds.splice(index, 0, itemId);
  });
  return replaceEntries(collection, itemIds);
}

/** Sorts the entries as `orderedItemIds`. Entries that it omits follow in their present order. */
export function reorderEntries(collection, orderedItemIds) {
  const memberIds = new Set(collection.itemIds);
  const orderedMemberIds = orderedItemIds.filter((itemId) => memberIds.has(itemId));
  return replaceEntries(collection, [...new Set([...orderedMemberIds, ...memberIds])]);
}
