import isEqual from 'fast-deep-equal';

import { fetchFeedSources } from './feedSources';
import { CIRCLE_PAGE_SIZE } from '../../../functions/shared/limits';
import { getFeedStartTime } from '../../domain/feed';
import { putFetchResults } from '../../store/circleRows';
import { FEED_CURSOR_ID } from '../../store/feed';
import { selectFolloweeIds } from '../../store/relations';

export function fetchFeedPage({ reader, userId }, afterRow) {
  const page = { since: getFeedStartTime(), afterRow, maxCount: CIRCLE_PAGE_SIZE };
  return reader.fetchRows('feedRows', { userId, ...page });
}

/** Returns the cursor for a feed whose oldest pulled page is `page`. */
export function createFeedCursor(page, previousCursor) {
  return {
    id: FEED_CURSOR_ID,
    lastRow: page.at(-1) ?? previousCursor?.lastRow ?? null,
    hasOlderRows: page.length === CIRCLE_PAGE_SIZE,
  };
}

/** Stores `rows` with their documents, removes `removedRows` and moves the cursor, in one write. */
export async function storeFeedRows({ database, reader }, { rows, removedRows = [], cursor }) {
  const tables = database.getTables();
  const followedRows = rows.filter((row) => selectFolloweeIds(tables).has(row.actorId));
  const resultsByTable = await fetchFeedSources(reader, tables, followedRows);

  await database.write((batch) => {
    function putIfChanged(tableName, row) {
      if (!isEqual(batch.getRow(tableName, row.id), row)) batch.putRow(tableName, row);
    }
    for (const [tableName, results] of resultsByTable) putFetchResults(batch, tableName, results);
    for (const row of removedRows) batch.deleteRow('feedRows', row.id);
    for (const row of followedRows) putIfChanged('feedRows', row);
    putIfChanged('cursors', cursor);
  });
}
