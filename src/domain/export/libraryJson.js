export const LIBRARY_FILE_NAME = 'findling-library.json';
export const LIBRARY_FORMAT = 'findling-library';
/** Raise it when an older app would misread the file. Adding a field does not need that. */
export const LIBRARY_VERSION = 1;

function formatTimestamp(timeMs) {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

/**
 * `photoPath` is where the archive holds the item's photo, or null. `firstFinderHandle` is for
 * whoever reads the file; an import restores credit from the ids.
 */
export function serializeItem(item, { photoPath, firstFinderHandle }) {
  return {
    id: item.id,
    kind: item.kind,
    title: item.title,
    url: item.url,
    comment: item.comment,
    imageUrl: photoPath ? null : item.imageUrl,
    photoPath,
    lat: item.lat,
    lng: item.lng,
    address: item.address,
    placeProviderId: item.placeProviderId,
    isPrivate: item.isPrivate,
    isTitleCustom: item.isTitleCustom,
    isKindCustom: item.isKindCustom,
    isInspected: item.isInspected,
    createdAt: formatTimestamp(item.createdAt),
    doneAt: formatTimestamp(item.doneAt),
    origin: item.originItemId && {
      itemId: item.originItemId,
      userId: item.originUserId,
      handle: firstFinderHandle,
      createdAt: formatTimestamp(item.originCreatedAt),
    },
  };
}

export function serializeCollection(collection, exportedItemIds) {
  return {
    id: collection.id,
    title: collection.title,
    description: collection.description,
    visibility: collection.visibility,
    itemIds: collection.itemIds.filter((itemId) => exportedItemIds.has(itemId)),
    createdAt: formatTimestamp(collection.createdAt),
  };
}

export function serializeNote({ id, body, itemId, createdAt }) {
  return { id, body, itemId, createdAt: formatTimestamp(createdAt) };
}

/** Yields the text of a JSON array in parts, one element a line. */
export function* generateJsonArray(values) {
  yield '[';
  for (const [index, value] of values.entries()) {
    yield `${index === 0 ? '' : ','}\n${JSON.stringify(value)}`;
  }
  yield '\n]';
}

/** Yields the text of the library file in parts. The rows are serialized already. */
export function* generateLibraryJson({ items, collections, notes }) {
  yield `{"format":"${LIBRARY_FORMAT}","version":${LIBRARY_VERSION}`;
  for (const [name, rows] of Object.entries({ items, collections, notes })) {
    yield `,\n"${name}":`;
    yield* generateJsonArray(rows);
  }
  yield '}\n';
}
