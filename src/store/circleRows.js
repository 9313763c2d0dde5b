// The phone's copies of other people's items, collections, notes and profiles.

/** The cursor exists once that person's places and collections have been pulled. */
export function getFolloweeCursorId(followeeId) {
  return `followee_${followeeId}`;
}

/**
 * Applies `[id, row]` results to `batch`. A null row is missing or not visible, and is evicted.
 * An unchanged row is not written again, and local fields are kept.
 */
export function putFetchResults(batch, tableName, results) {
  for (const [id, row] of results) {
    const storedRow = batch.getRow(tableName, id);
    if (!row) batch.deleteRow(tableName, id);
    else if (!storedRow || row.serverUpdatedAt > storedRow.serverUpdatedAt) {
      batch.putRow(tableName, { ...storedRow, ...row });
    }
  }
}

/** Returns the ids of other people's notes to which the user has replied. */
export function selectRepliedNoteIds(tables, userId) {
  return [...tables.conversations.values()]
    .filter((conversation) => conversation.replierId === userId)
    .map((conversation) => conversation.noteId);
}

/** Returns the ids of the entries that the phone has neither stored nor been denied. */
export function listUncheckedEntryIds(collection, itemTable) {
  const checkedItemIds = new Set(collection.checkedItemIds);
  return collection.itemIds.filter((id) => !itemTable.has(id) && !checkedItemIds.has(id));
}
