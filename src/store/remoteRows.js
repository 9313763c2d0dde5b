import { reconcileRow } from '../domain/mergeRows';

/** Merges pulled copies of the user's own rows into `batch`, skipping versions already seen. */
export function putPulledRows(batch, tableName, remoteRows) {
  for (const remoteRow of remoteRows) {
    const localRow = batch.getRow(tableName, remoteRow.id);
    if (remoteRow.serverUpdatedAt > (localRow?.serverUpdatedAt ?? 0)) {
      batch.putRow(tableName, reconcileRow({ tableName, localRow, remoteRow }));
    }
  }
}

/**
 * Merges the result of a push into `batch`. A pushed row carries the `serverUpdatedAt` that its
 * transaction read, so a later one on the phone means that a pull already delivered this write.
 */
export function putPushedRows(batch, tableName, remoteRows) {
  for (const remoteRow of remoteRows) {
    const localRow = batch.getRow(tableName, remoteRow.id);
    if ((remoteRow.serverUpdatedAt ?? 0) >= (localRow?.serverUpdatedAt ?? 0)) {
      batch.putRow(tableName, reconcileRow({ tableName, localRow, remoteRow }));
    }
  }
}
