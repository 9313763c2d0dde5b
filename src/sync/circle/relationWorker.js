import { hasPulledRelations, RELATIONS_CURSOR_ID } from '../../store/relations';
import { createSyncTask } from '../syncTask';

/** Each is the name of both a table and a query. */
const RELATION_NAMES = ['blocks', 'follows', 'followers'];

/** Keeps every row that is unsynced, or that was changed or pushed while the request was in flight. */
function replaceRelations(batch, tableName, { remoteRows, tableAtRequest }) {
  const table = batch.tables[tableName];
  const remoteIds = new Set(remoteRows.map((row) => row.id));

  for (const row of remoteRows) {
    if (table.has(row.id) || tableAtRequest.has(row.id)) continue;
    batch.putRow(tableName, { ...row, syncState: 'synced' });
  }
  for (const [id, row] of table) {
    const isSettled = row.syncState === 'synced' && row === tableAtRequest.get(id);
    if (isSettled && !remoteIds.has(id)) batch.deleteRow(tableName, id);
  }
}

/** Pulls follows, followers and blocks as whole sets, because their deletion leaves no tombstone. */
export function createRelationWorker(context) {
  const { database, reader, runExclusively, userId } = context;

  async function pullRelations() {
    const tables = database.getTables();
    const rowSets = await Promise.all(
      RELATION_NAMES.map((queryName) => reader.fetchRows(queryName, { userId })),
    );
    await database.write((batch) => {
      RELATION_NAMES.forEach((tableName, index) =>
        replaceRelations(batch, tableName, {
          remoteRows: rowSets[index],
          tableAtRequest: tables[tableName],
        }),
      );
      if (!hasPulledRelations(batch.tables)) batch.putRow('cursors', { id: RELATIONS_CURSOR_ID });
    });
  }

  return { requestRun: createSyncTask(context, () => runExclusively(pullRelations)) };
}
