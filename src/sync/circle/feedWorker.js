import isEqual from 'fast-deep-equal';

import { createFeedCursor, fetchFeedPage, storeFeedRows } from './feedPages';
import { CIRCLE_PAGE_SIZE } from '../../../functions/shared/limits';
import { getFeedStartTime, isOlderFeedRow } from '../../domain/feed';
import { FEED_CURSOR_ID } from '../../store/feed';
import { selectFolloweeIds } from '../../store/relations';
import { listenToQuery } from '../listeners';
import { createSyncTask } from '../syncTask';
import { subscribeToNewFollows } from '../tableChanges';

/** A refresh that retains the loaded pages gives up after this many new rows. */
const MAX_NEW_ROW_COUNT = 5 * CIRCLE_PAGE_SIZE;

/** Keeps the newest feed rows on the phone, without gaps, together with their documents. */
export function createFeedWorker(context, { followees, relations }) {
  const { database, runExclusively, userId } = context;
  let livePage = null;
  let shouldRetainPages = false;

  function getCursor() {
    return database.getTables().cursors.get(FEED_CURSOR_ID);
  }

  /** Splits the stored rows that are not in `rows`: older than `lastRow`, or deleted on the server. */
  function partitionAbsentRows(rows, { hasOlderRows, lastRow }) {
    const rowIds = new Set(rows.map((row) => row.id));
    const olderRows = [];
    const withdrawnRows = [];
    for (const row of database.getTables().feedRows.values()) {
      if (rowIds.has(row.id)) continue;
      if (hasOlderRows && isOlderFeedRow(row, lastRow)) olderRows.push(row);
      else withdrawnRows.push(row);
    }
    return { olderRows, withdrawnRows };
  }

  /** A withdrawn row's item may also be stored as a place or a collection entry. */
  function recheckActors(withdrawnRows) {
    followees.requestPeople(withdrawnRows.map((row) => row.actorId));
  }

  async function refreshFeed() {
    livePage = null;
    const retainedRow = getCursor()?.lastRow;
    const maxRowCount = database.getTables().feedRows.size + MAX_NEW_ROW_COUNT;
    const rows = [];
    let cursor;

    function needsNextPage() {
      if (!shouldRetainPages || !retainedRow || !cursor.hasOlderRows) return false;
      return isOlderFeedRow(retainedRow, cursor.lastRow) && rows.length < maxRowCount;
    }
    do {
      const page = await fetchFeedPage(context, cursor?.lastRow);
      rows.push(...page);
      cursor = createFeedCursor(page, cursor);
    } while (needsNextPage());

    const { olderRows, withdrawnRows } = partitionAbsentRows(rows, cursor);
    await storeFeedRows(context, { rows, removedRows: [...olderRows, ...withdrawnRows], cursor });
    recheckActors(withdrawnRows);
  }

  /** Merges the listener's page into the stored rows, and reads documents for changed rows only. */
  async function applyLivePage() {
    if (!livePage) return;
    const tables = database.getTables();
    const page = livePage.filter((row) => row.serverCreatedAt > getFeedStartTime());
    const rows = page.filter((row) => !isEqual(row, tables.feedRows.get(row.id)));
    const pageCursor = createFeedCursor(page);
    const { olderRows, withdrawnRows } = partitionAbsentRows(page, pageCursor);

    // Unless the page ends on a stored row, unseen rows may lie between it and the older ones.
    const hasGap = olderRows.length > 0 && (rows.includes(page.at(-1)) || !getCursor());
    if (hasGap) {
      await refreshFeed();
    } else {
      const cursor = olderRows.length > 0 ? getCursor() : pageCursor;
      await storeFeedRows(context, { rows, removedRows: withdrawnRows, cursor });
      recheckActors(withdrawnRows);
    }
    // The user has followed someone on another phone.
    if (rows.some((row) => !selectFolloweeIds(tables).has(row.actorId))) relations.requestRun();
  }

  async function pullOlderPage() {
    const cursor = getCursor();
    if (!cursor?.hasOlderRows) return;
    const rows = await fetchFeedPage(context, cursor.lastRow);
    await storeFeedRows(context, { rows, cursor: createFeedCursor(rows, cursor) });
  }

  const requestRun = createSyncTask(context, () => runExclusively(refreshFeed));
  const requestLiveUpdate = createSyncTask(context, () => runExclusively(applyLivePage));
  subscribeToNewFollows(database, requestRun);

  function handleLivePage(page) {
    livePage = page;
    requestLiveUpdate();
  }

  return {
    requestRun,
    requestOlderPage: createSyncTask(context, () => runExclusively(pullOlderPage)),

    /** Until the returned function is called, a refresh reloads older pages instead of dropping them. */
    retainLoadedPages() {
      shouldRetainPages = true;
      return () => {
        shouldRetainPages = false;
      };
    },

    startListening: () =>
      listenToQuery(context, 'feedRows', { userId, maxCount: CIRCLE_PAGE_SIZE }, handleLivePage),
  };
}
