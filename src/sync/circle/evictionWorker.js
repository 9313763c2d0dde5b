import { listUnreferencedRows, selectReferencedPersonIds } from './references';
import { createSyncTask } from '../syncTask';
import { subscribeToTables } from '../tableChanges';

const REFERENCING_TABLE_NAMES = [
  'blocks',
  'circleCollections',
  'circleItems',
  'circleNotes',
  'conversations',
  'feedRows',
  'followers',
  'follows',
];

/** Deletes the copies of other people's rows that nothing on the phone references any more. */
export function createEvictionWorker(context) {
  const { database, runExclusively, userId } = context;

  async function evictRows() {
    await database.write((batch) => {
      for (const [tableName, id] of listUnreferencedRows(batch.tables, userId)) {
        batch.deleteRow(tableName, id);
      }
    });
    await database.write((batch) => {
      const personIds = selectReferencedPersonIds(batch.tables, userId);
      for (const id of batch.tables.people.keys()) {
        if (!personIds.has(id)) batch.deleteRow('people', id);
      }
    });
  }

  const requestRun = createSyncTask(context, () => runExclusively(evictRows));
  subscribeToTables(database, REFERENCING_TABLE_NAMES, requestRun);

  return { requestRun };
}
