import { FEED_SOURCE_TABLES, getFeedItemId, selectFeedSource } from '../../store/feed';

/** A collection's row carries the time of its latest change. */
function hasCurrentSource(tables, feedRow) {
  return selectFeedSource(tables, feedRow)?.serverUpdatedAt >= feedRow.serverCreatedAt;
}

/**
 * Reads the documents that `feedRows` reference and the phone lacks, then the items that those
 * link to. Returns `[tableName, results]` pairs.
 */
export async function fetchFeedSources(reader, tables, feedRows) {
  const unresolvedRows = feedRows.filter((row) => !hasCurrentSource(tables, row));
  const sourceResults = await Promise.all(
    Object.entries(FEED_SOURCE_TABLES).map(async ([type, tableName]) => {
      const ids = unresolvedRows.filter((row) => row.type === type).map((row) => row.refId);
      return [tableName, await reader.fetchEach(tableName, ids)];
    }),
  );

  const fetchedRowsById = new Map(sourceResults.flatMap(([, results]) => results));
  const linkedItemIds = feedRows
    .map((row) =>
      getFeedItemId(row, fetchedRowsById.get(row.refId) ?? selectFeedSource(tables, row)),
    )
    .filter((id) => id && !tables.circleItems.has(id) && !fetchedRowsById.has(id));
  return [['circleItems', await reader.fetchEach('circleItems', linkedItemIds)], ...sourceResults];
}
