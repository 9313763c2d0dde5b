import { UserFacingError } from '../domain/errors';
import { markDeleted, markPending } from '../domain/rows';

/** How long a deletion stays on the phone before it is pushed. It outlasts the Undo toast. */
export const UNDO_PERIOD_MS = 8000;

/** Marks rows as deleted in `batch`, and defers their push until Undo is no longer offered. */
export function deleteRowsWithUndo(account, batch, tableName, rowIds) {
  account.sync.deferRows(rowIds, UNDO_PERIOD_MS);
  for (const rowId of rowIds) batch.updateRow(tableName, rowId, markDeleted);
}

/** Reverses `deleteRowsWithUndo`, unless the deletion may have reached the server. */
export function restoreDeletedRows(account, batch, tableName, rowIds) {
  for (const rowId of rowIds) {
    const row = batch.getRow(tableName, rowId);
    if (!account.sync.isRowDeferred(rowId) || row.syncState === 'synced') {
      throw new UserFacingError('It’s too late to undo that.');
    }
    batch.putRow(tableName, markPending(row, { deletedAt: null }));
  }
}

/** Deletes one row. Resolves with a function that undoes it. */
export async function deleteSingleRow(account, tableName, rowId) {
  const { database } = account;
  await database.write((batch) => deleteRowsWithUndo(account, batch, tableName, [rowId]));
  return function undoDeletion() {
    return database.write((batch) => restoreDeletedRows(account, batch, tableName, [rowId]));
  };
}
