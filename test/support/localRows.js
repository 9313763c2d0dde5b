import { listLiveRows, listUnsyncedRows } from '../../src/store/selectors';

export function listRows(account, tableName) {
  return listLiveRows(account.database.getTables()[tableName]);
}

/** Writes fields that only sync can produce, such as a failed state or excess entries. */
export function overwriteRow({ database }, tableName, rowId, fields) {
  return database.write((batch) =>
    batch.updateRow(tableName, rowId, (row) => ({ ...row, ...fields })),
  );
}

/** Marks every pending row of the table as the push does after its last attempt. */
export function failPendingRows({ database }, tableName) {
  return database.write((batch) => {
    for (const row of listUnsyncedRows(batch.tables[tableName])) {
      batch.putRow(tableName, { ...row, syncState: 'failed' });
    }
  });
}

export function listPrivateTitles(account) {
  const items = [...account.database.getTables().items.values()];
  return items.filter((item) => item.isPrivate).map((item) => item.title);
}
