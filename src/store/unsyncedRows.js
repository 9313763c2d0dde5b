import { defineSortedList } from './database/sortedLists';
import { listUnsyncedRows, memoizeByIdentity } from './selectors';
import { comparePushOrder, markPending, SYNCED_TABLE_NAMES } from '../domain/rows';

const listFailedRows = defineSortedList((row) => row.syncState === 'failed', comparePushOrder);

function countRows(tables, listRows) {
  return SYNCED_TABLE_NAMES.reduce((count, name) => count + listRows(tables[name]).length, 0);
}

export function selectFailedCount(tables) {
  return countRows(tables, listFailedRows);
}

export function selectPendingCount(tables) {
  return countRows(tables, listUnsyncedRows) - selectFailedCount(tables);
}

/** Returns `{ pendingEntries, failedEntries }`, where an entry is `{ tableName, row }`. */
export const selectUnsyncedEntries = memoizeByIdentity((tables) => {
  const entries = SYNCED_TABLE_NAMES.flatMap((tableName) =>
    listUnsyncedRows(tables[tableName]).map((row) => ({ tableName, row })),
  );
  return {
    pendingEntries: entries.filter(({ row }) => row.syncState === 'pending'),
    failedEntries: entries.filter(({ row }) => row.syncState === 'failed'),
  };
});

export function retryFailedRow(account, tableName, rowId) {
  return account.database.write((batch) => {
    const row = batch.getRow(tableName, rowId);
    if (row?.syncState === 'failed') batch.putRow(tableName, markPending(row));
  });
}

/** Returns a failed row to its last synced copy, or deletes it if it never reached the server. */
export function discardFailedRow(account, tableName, rowId) {
  return account.database.write((batch) => {
    const row = batch.getRow(tableName, rowId);
    if (row?.syncState !== 'failed') return;
    if (row.baseRow) batch.putRow(tableName, { ...row.baseRow, syncState: 'synced' });
    else batch.deleteRow(tableName, rowId);
  });
}

export function retryAllFailedRows(account) {
  return account.database.write((batch) => {
    const { failedEntries } = selectUnsyncedEntries(batch.tables);
    for (const { tableName, row } of failedEntries) batch.putRow(tableName, markPending(row));
  });
}
