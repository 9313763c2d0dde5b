import { COLLECTION_MAX_ENTRIES, TITLE_MAX_LENGTH } from '../../../functions/shared/limits';
import { shortenText } from '../../../functions/shared/text';
import { splitIntoChunks } from '../steps';

/** Returns "Title" for the first part of a list, "Title (2)" for the second, and so on. */
export function getPartTitle(listTitle, partIndex) {
  const suffix = partIndex === 0 ? '' : ` (${partIndex + 1})`;
  return shortenText(listTitle, TITLE_MAX_LENGTH - suffix.length) + suffix;
}

/** Returns `collection` in parts within the entry limit. The parts share its `listId`. */
export function splitCollection(collection) {
  if (collection.itemIds.length === 0) return [collection];
  return splitIntoChunks(collection.itemIds, COLLECTION_MAX_ENTRIES).map((itemIds, partIndex) => ({
    ...collection,
    title: getPartTitle(collection.title, partIndex),
    itemIds,
  }));
}
