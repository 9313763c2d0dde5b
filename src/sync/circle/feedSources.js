import { FEED_SOURCE_TABLES, getFeedItemId, selectFeedSource } from '../../store/feed';

/** A collection's row carries the time of its latest change. */
function hasCurrentSource(tables, feedRow) {
  return selectFeedSource(tables, feedRow)?.serverUpdatedAt >= feedRow.serverCreatedAt;
}

/** Returns `[tableName, ids]` pairs for the sources and actors that the phone lacks. */
function listMissingIds(tables, feedRows) {
  const unresolvedRows = feedRows.filter((row) => !hasCurrentSource(tables, row));
  const sourceIdsByTable = Object.entries(FEED_SOURCE_TABLES).map(([type, tableName]) => [
    tableName,
    unresolvedRows.filter((row) => row.type === type).map((row) => row.refId),
  ]);
  const actorIds = feedRows.map((row) => row.actorId).filter((id) => !tables.people.has(id));
  return [...sourceIdsByTable, ['people', actorIds]];
}

/**
 * Reads the documents that `feedRows` reference and the phone lacks, then the items that those
 * link to. Returns `[tableName, results]` pairs.
 */
export async function fetchFeedSources(reader, tables, feedRows) {
  const resultsByTable = await Promise.all(
    listMissingIds(tables, feedRows).map(async ([tableName, ids]) => [
      tableName,
      await reader.fetchEach(tableName, ids),
    ]),
  );

  const fetchedTables = Object.fromEntries(
    resultsByTable.map(([tableName, results]) => [tableName, new Map(results)]),
  );
  const linkedItemIds = feedRows
    .map((row) =>
      getFeedItemId(row, selectFeedSource(fetchedTables, row) ?? selectFeedSource(tables, row)),
    )
    .filter((id) => id && !tables.circleItems.has(id) && !fetchedTables.circleItems.has(id));
  return [['circleItems', await reader.fetchEach('circleItems', linkedItemIds)], ...resultsByTable];
}
