// Pulls of what one followed person shares. A follower's query cannot see a row being deleted or
// made private, so each pull also counts. Each returns `{ results, cursor }`, as `fetchEach` does.
import { CURSOR_OVERLAP_MS, PULL_PAGE_SIZE } from '../pullWorker';

async function fetchAllPages(reader, queryName, parameters) {
  const rows = [];
  let page;
  do {
    const pageParameters = { ...parameters, afterRow: rows.at(-1), maxCount: PULL_PAGE_SIZE };
    page = await reader.fetchRows(queryName, pageParameters);
    rows.push(...page);
  } while (page.length === PULL_PAGE_SIZE);
  return rows;
}

/** The overlap is read again until a pull starts a whole window after the newest row was seen. */
function advanceCursor(cursor, { rows, startedAt }) {
  const latestTime = rows.at(-1)?.serverUpdatedAt ?? 0;
  if (latestTime > cursor.latestTime) {
    return { since: Math.max(latestTime - CURSOR_OVERLAP_MS, 0), latestTime, seenAt: Date.now() };
  }
  const isSettled = startedAt - cursor.seenAt >= CURSOR_OVERLAP_MS;
  return isSettled ? { ...cursor, since: cursor.latestTime } : cursor;
}

/** Pulls the changes to a person's places or collections, and all of them if the counts differ. */
export async function pullSharedRows(
  reader,
  { queryName, ownerId, storedRows, cursor = { since: 0, latestTime: 0, seenAt: 0 } },
) {
  const startedAt = Date.now();
  const storedIds = storedRows.map((row) => row.id);
  const since = storedIds.length > 0 ? cursor.since : 0;

  function buildResult(rows, recheckedResults = []) {
    return {
      results: [...rows.map((row) => [row.id, row]), ...recheckedResults],
      cursor: advanceCursor(cursor, { rows, startedAt }),
    };
  }

  if (since > 0) {
    const changedRows = await fetchAllPages(reader, queryName, { ownerId, since });
    const expectedCount = new Set([...storedIds, ...changedRows.map((row) => row.id)]).size;
    const remoteCount = await reader.countRows(queryName, { ownerId });
    if (remoteCount === expectedCount) return buildResult(changedRows);
  }

  const rows = await fetchAllPages(reader, queryName, { ownerId });
  const remoteIds = new Set(rows.map((row) => row.id));
  const absentIds = storedIds.filter((id) => !remoteIds.has(id));
  // A place that is absent may have become another kind of item, and still be in a collection.
  const absentResults =
    queryName === 'personPlaces'
      ? await reader.fetchEach('circleItems', absentIds)
      : absentIds.map((id) => [id, null]);
  return buildResult(rows, absentResults);
}

/**
 * Refreshes the stored items that are not places. The phone holds only a few of a person's, so it
 * counts all that were last written up to `until`. A new save leaves that count as it is, while
 * editing, deleting or hiding one of them lowers it.
 */
export async function revalidateLibraryItems(
  reader,
  { ownerId, storedRows, cursor = { until: 0, count: 0 } },
) {
  if (storedRows.length === 0) return { results: [], cursor };

  function countItems(until) {
    return until > 0 ? reader.countRows('personLibraryItems', { ownerId, until }) : 0;
  }

  // The new count is taken first, so that a change during the checks below is found next time.
  const until = storedRows.reduce((time, row) => Math.max(time, row.serverUpdatedAt), cursor.until);
  const count = await countItems(until);
  const previousRangeCount = until === cursor.until ? count : await countItems(cursor.until);
  const verifiedUntil = previousRangeCount === cursor.count ? cursor.until : 0;

  const staleIds = storedRows
    .filter((row) => row.serverUpdatedAt > verifiedUntil)
    .map((row) => row.id);
  return { results: await reader.fetchEach('circleItems', staleIds), cursor: { until, count } };
}
