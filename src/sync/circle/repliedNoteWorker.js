import { putFetchResults, selectRepliedNoteIds } from '../../store/circleRows';
import { selectFolloweeIds } from '../../store/relations';
import { createSyncTask } from '../syncTask';
import { subscribeToTables } from '../tableChanges';

/** Keeps the notes that the user replied to, which conversations quote after they leave the feed. */
export function createRepliedNoteWorker(context) {
  const { database, reader, runExclusively, userId } = context;

  async function pullRepliedNotes() {
    const tables = database.getTables();
    const feedSourceIds = new Set([...tables.feedRows.values()].map((row) => row.refId));
    const noteIds = selectRepliedNoteIds(tables, userId).filter((id) => !feedSourceIds.has(id));

    const noteResults = await reader.fetchEach('circleNotes', noteIds);
    const linkedItemIds = noteResults
      .filter(([, note]) => note && selectFolloweeIds(tables).has(note.authorId))
      .map(([, note]) => note.itemId)
      .filter((itemId) => itemId && !tables.circleItems.has(itemId));
    const itemResults = await reader.fetchEach('circleItems', linkedItemIds);
    await database.write((batch) => {
      putFetchResults(batch, 'circleItems', itemResults);
      putFetchResults(batch, 'circleNotes', noteResults);
    });
  }

  function isNewReply({ previousRow, nextRow }) {
    return !previousRow && nextRow.replierId === userId;
  }

  function isRepliedNoteRemoval({ previousRow, nextRow }) {
    if (nextRow || previousRow.type !== 'note') return false;
    return selectRepliedNoteIds(database.getTables(), userId).includes(previousRow.refId);
  }

  const requestRun = createSyncTask(context, () => runExclusively(pullRepliedNotes));
  subscribeToTables(database, ['conversations', 'feedRows'], (changes) => {
    if (changes.some((change) => isNewReply(change) || isRepliedNoteRemoval(change))) requestRun();
  });

  return { requestRun };
}
