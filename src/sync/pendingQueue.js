import { getBackoffMs } from './scheduler';
import { recordPushFailure } from '../domain/rows';
import { selectUnsyncedEntries } from '../store/unsyncedRows';

function isNewImport(row) {
  return Boolean(row.isImported) && !row.baseRow;
}

/** Oldest first, with imported rows last so that they never delay today's save. */
function compareEntries({ row: first }, { row: second }) {
  return isNewImport(first) - isNewImport(second) || first.createdAt - second.createdAt;
}

/** The pending rows in push order, without those deferred for an Undo period or after a refusal. */
export function createPendingQueue({ database, scheduler }) {
  const deferralsByRowId = new Map();
  const listeners = new Set();

  function notifyListeners() {
    for (const listener of listeners) listener();
  }

  function isRowDeferred(rowId) {
    return deferralsByRowId.has(rowId);
  }

  /** Keeps the rows out of the queue for `delayMs`. Deferrals of one row may overlap. */
  function deferRows(rowIds, delayMs) {
    for (const rowId of rowIds) deferralsByRowId.set(rowId, (deferralsByRowId.get(rowId) ?? 0) + 1);
    scheduler.scheduleCall(() => {
      for (const rowId of rowIds) {
        const deferralCount = deferralsByRowId.get(rowId) - 1;
        if (deferralCount > 0) deferralsByRowId.set(rowId, deferralCount);
        else deferralsByRowId.delete(rowId);
      }
      notifyListeners();
    }, delayMs);
  }

  /** Returns `{ tableName, row }` entries. */
  function listEntries() {
    const { pendingEntries } = selectUnsyncedEntries(database.getTables());
    return pendingEntries.filter(({ row }) => !isRowDeferred(row.id)).sort(compareEntries);
  }

  function recordFailure({ tableName, row: { id } }) {
    return database.write((batch) => {
      const row = batch.getRow(tableName, id);
      if (row?.syncState !== 'pending') return;
      const nextRow = recordPushFailure(row);
      if (nextRow.syncState === 'pending') deferRows([id], getBackoffMs(nextRow.failureCount));
      batch.putRow(tableName, nextRow);
    });
  }

  database.subscribeToChanges((changes) => {
    if (changes.some(({ nextRow }) => nextRow?.syncState === 'pending')) notifyListeners();
  });

  return {
    deferRows,
    isRowDeferred,
    listEntries,
    recordFailure,
    /** Calls `listener` whenever the queue may have gained an entry. */
    addListener: (listener) => listeners.add(listener),
  };
}
