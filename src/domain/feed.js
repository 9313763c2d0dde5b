import { subDays } from 'date-fns/subDays';

import { compareIds } from './compareIds';
import { CIRCLE_WINDOW_DAYS } from '../../functions/shared/limits';

export function getFeedStartTime(nowMs = Date.now()) {
  return subDays(nowMs, CIRCLE_WINDOW_DAYS).getTime();
}

/** The server's order: newest first, and by descending id among the saves of one transaction. */
export function compareFeedRows(first, second) {
  return second.serverCreatedAt - first.serverCreatedAt || compareIds(second, first);
}

export function isOlderFeedRow(row, otherRow) {
  return compareFeedRows(row, otherRow) > 0;
}

/** Returns the id of the entry that was added last, or null once it has been removed. */
export function getLatestEntryId({ itemIds, lastAddedItemId }) {
  return itemIds.includes(lastAddedItemId) ? lastAddedItemId : null;
}

/** False when the latest change was a rename, a reordering, a removal or sharing the collection. */
export function isLatestChangeAnAddition({ editedAt }) {
  return Object.values(editedAt).every((editTime) => editTime <= editedAt.lastAddedItemId);
}

/**
 * Keeps the order of `pinnedRows`, the list as it was when the user started scrolling. Older pages
 * are appended and removed rows leave, but a new or moved row waits, and sets `hasNewRows`.
 */
export function applyPinnedOrder(rows, pinnedRows) {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const keptRows = pinnedRows.filter((row) => rowsById.has(row.id));
  if (keptRows.length === 0) return { displayedRows: rows, hasNewRows: false };

  const timesById = new Map(keptRows.map((row) => [row.id, row.serverCreatedAt]));
  const changedRows = rows.filter((row) => timesById.get(row.id) !== row.serverCreatedAt);
  const olderRows = changedRows.filter((row) => isOlderFeedRow(row, pinnedRows.at(-1)));
  return {
    displayedRows: [...keptRows, ...olderRows],
    hasNewRows: changedRows.length > olderRows.length,
  };
}
