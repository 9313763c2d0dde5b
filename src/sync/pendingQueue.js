import { getBackoffMs } from './scheduler';
import { comparePushOrder, recordPushFailure, SYNCED_TABLE_NAMES } from '../domain/rows';
import { listUnsyncedRows } from '../store/selectors';

/** The pending rows in push order, without those deferred for an Undo period or after a refusal. */
export function createPendingQueue({ database, scheduler }) {
  const deferralsByRowId = new Map();
  const cancelFunctions = new Set();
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
    const cancelCall = scheduler.scheduleCall(() => {
      cancelFunctions.delete(cancelCall);
      for (const rowId of rowIds) {
        const deferralCount = deferralsByRowId.get(rowId) - 1;
        if (deferralCount > 0) deferralsByRowId.set(rowId, deferralCount);
        else deferralsByRowId.delete(rowId);
      }
      notifyListeners();
    }, delayMs);
    cancelFunctions.add(cancelCall);
  }

  function endDeferrals() {
    for (const cancelCall of cancelFunctions) cancelCall();
    cancelFunctions.clear();
    deferralsByRowId.clear();
    notifyListeners();
  }

  function listTableEntries(tableName, { isEligible, maxCount }) {
    const entries = [];
    for (const row of listUnsyncedRows(database.getTables()[tableName])) {
      if (entries.length === maxCount) break;
      const isQueued = row.syncState === 'pending' && !isRowDeferred(row.id);
      if (isQueued && isEligible(row)) entries.push({ tableName, row });
    }
    return entries;
  }

  /** Returns `{ tableName, row }` for the first `maxCount` rows that satisfy `isEligible`. */
  function listEntries({ isEligible, maxCount }) {
    return SYNCED_TABLE_NAMES.flatMap((name) => listTableEntries(name, { isEligible, maxCount }))
      .sort((first, second) => comparePushOrder(first.row, second.row))
      .slice(0, maxCount);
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
    endDeferrals,
    isRowDeferred,
    listEntries,
    recordFailure,
    /** Calls `listener` whenever the queue may have gained an entry. */
    addListener: (listener) => listeners.add(listener),
  };
}
