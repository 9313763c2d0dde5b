import { defineSortedList } from './database/sortedLists';
import { compareNewestFirst, comparePushOrder, isLiveRow } from '../domain/rows';

/** Caches `computeValue(object)` for as long as that immutable table or row exists. */
export function memoizeByIdentity(computeValue) {
  const valuesByObject = new WeakMap();
  return function getValue(object) {
    if (!valuesByObject.has(object)) valuesByObject.set(object, computeValue(object));
    return valuesByObject.get(object);
  };
}

/** Returns the rows of a table that are not deleted, newest first. */
export const listLiveRows = defineSortedList(isLiveRow, compareNewestFirst);

/** Returns the pending and failed rows of a table. The push queue is derived from these. */
export const listUnsyncedRows = defineSortedList(
  (row) => row.syncState !== 'synced',
  comparePushOrder,
);

/** Returns a collection's items in order, without those that are deleted or not in `itemTable`. */
export function listCollectionItems(collection, itemTable) {
  return collection.itemIds.map((itemId) => itemTable.get(itemId)).filter(isLiveRow);
}

/** Returns the profile of the signed-in user or of a person stored on this phone, or undefined. */
export function selectPerson(tables, userId) {
  return tables.profile.get(userId) ?? tables.people.get(userId);
}

/** Returns the user's row or another person's, or undefined when it is deleted or not stored. */
export function findLiveRow(id, ownTable, circleTable) {
  const row = ownTable.get(id) ?? circleTable.get(id);
  return isLiveRow(row) ? row : undefined;
}

export function selectItem(tables, itemId) {
  return findLiveRow(itemId, tables.items, tables.circleItems);
}

/** Whether this phone has finished its first pull of the user's items, collections or notes. */
export function hasPulledOwnRows(tables, tableName) {
  return Boolean(tables.cursors.get(tableName)?.isComplete);
}
