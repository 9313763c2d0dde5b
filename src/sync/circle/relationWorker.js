import { hasPulledRelations, RELATIONS_CURSOR_ID } from '../../store/relations';
import { createSyncTask } from '../syncTask';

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

/**
 * A user has no say in their number of followers, so the set is read only when it has changed: a new
 * follower is the latest one, and a lost one lowers the count.
 */
async function fetchFollowers({ reader, userId }, followerTable) {
  const [followerCount, latestRows] = await Promise.all([
    reader.countRows('followers', { userId }),
    reader.fetchRows('latestFollower', { userId }),
  ]);
  const isUnchanged =
    followerCount === followerTable.size &&
    latestRows.every((row) => row.serverCreatedAt === followerTable.get(row.id)?.serverCreatedAt);
  return isUnchanged ? [...followerTable.values()] : reader.fetchRows('followers', { userId });
}

/** Pulls follows, followers and blocks as whole sets, because their deletion leaves no tombstone. */
export function createRelationWorker(context) {
  const { database, reader, runExclusively, userId } = context;

  async function pullRelations() {
    const tables = database.getTables();
    const [blocks, follows, followers] = await Promise.all([
      reader.fetchRows('blocks', { userId }),
      reader.fetchRows('follows', { userId }),
      fetchFollowers(context, tables.followers),
    ]);
    await database.write((batch) => {
      for (const [tableName, remoteRows] of Object.entries({ blocks, follows, followers })) {
        replaceRelations(batch, tableName, { remoteRows, tableAtRequest: tables[tableName] });
      }
      if (!hasPulledRelations(batch.tables)) batch.putRow('cursors', { id: RELATIONS_CURSOR_ID });
    });
  }

  return { requestRun: createSyncTask(context, () => runExclusively(pullRelations)) };
}
