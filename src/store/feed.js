import { selectFolloweeIds } from './relations';
import { memoizeByIdentity } from './selectors';
import { compareFeedRows, getFeedStartTime, getLatestEntryId } from '../domain/feed';

/** The cursor holds `lastRow`, the oldest row that was pulled, and `hasOlderRows`. */
export const FEED_CURSOR_ID = 'feed';

/** For each type of feed row, the table of the document that its `refId` names. */
export const FEED_SOURCE_TABLES = {
  save: 'circleItems',
  collection: 'circleCollections',
  note: 'circleNotes',
};

export function selectFeedSource(tables, feedRow) {
  return tables[FEED_SOURCE_TABLES[feedRow.type]].get(feedRow.refId);
}

/** Returns the id of the item that a row offers for saving, or null. */
export function getFeedItemId({ type }, source) {
  if (!source) return null;
  if (type === 'collection') return getLatestEntryId(source);
  return type === 'note' ? source.itemId : source.id;
}

const sortFeedRows = memoizeByIdentity((table) => [...table.values()].sort(compareFeedRows));

/** Returns the feed rows that Circle shows, newest first. */
export const selectFeedRows = memoizeByIdentity((tables) => {
  const followeeIds = selectFolloweeIds(tables);
  const startTime = getFeedStartTime();
  return sortFeedRows(tables.feedRows).filter(
    (row) =>
      row.serverCreatedAt > startTime &&
      followeeIds.has(row.actorId) &&
      tables.people.has(row.actorId) &&
      selectFeedSource(tables, row),
  );
});
