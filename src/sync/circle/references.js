// Which of other people's rows are referenced on this phone.
import { isPlaceKind } from '../../../functions/shared/kinds';
import { selectRepliedNoteIds } from '../../store/circleRows';
import { selectFolloweeIds } from '../../store/relations';
import { memoizeByIdentity } from '../../store/selectors';

/** For each table, the fields that name a person whom screens show. */
const PERSON_FIELDS = {
  follows: ['followeeId'],
  followers: ['followerId'],
  blocks: ['blockedId'],
  items: ['originUserId'],
  circleItems: ['originUserId'],
  conversations: ['noteAuthorId', 'replierId'],
};

export const PERSON_TABLE_NAMES = Object.keys(PERSON_FIELDS);

export function listPersonIds(tableName, row) {
  return PERSON_FIELDS[tableName].map((field) => row?.[field]).filter(Boolean);
}

function createPersonIdCollector(tableName) {
  const collectIds = memoizeByIdentity((table) => {
    const personIds = new Set();
    for (const field of PERSON_FIELDS[tableName]) table.forEach((row) => personIds.add(row[field]));
    return [...personIds];
  });
  return (tables) => collectIds(tables[tableName]);
}

/** Memoized per table, so that a write scans only the table that it changed. */
const PERSON_ID_COLLECTORS = PERSON_TABLE_NAMES.map(createPersonIdCollector);

export function selectReferencedPersonIds(tables, userId) {
  const personIds = PERSON_ID_COLLECTORS.flatMap((collectIds) => collectIds(tables));
  return new Set(personIds.filter((personId) => personId && personId !== userId));
}

/**
 * Returns `[tableName, id]` for each row of a person who is no longer followed, and for each note
 * or item that nothing shows any more. Cursors come first, so that none outlives its rows.
 */
export function listUnreferencedRows(tables, userId) {
  const followeeIds = selectFolloweeIds(tables);
  const unreferencedRows = [];

  function keepRows(tableName, isReferenced) {
    const keptRows = [];
    for (const row of tables[tableName].values()) {
      if (isReferenced(row)) keptRows.push(row);
      else unreferencedRows.push([tableName, row.id]);
    }
    return keptRows;
  }

  keepRows('cursors', ({ followeeId }) => !followeeId || followeeIds.has(followeeId));
  const feedRows = keepRows('feedRows', ({ actorId }) => followeeIds.has(actorId));
  const feedSourceIds = feedRows.map((row) => row.refId);
  const collections = keepRows('circleCollections', ({ ownerId }) => followeeIds.has(ownerId));

  const noteIds = new Set([...feedSourceIds, ...selectRepliedNoteIds(tables, userId)]);
  const notes = keepRows('circleNotes', ({ id }) => noteIds.has(id));

  const itemIds = new Set([
    ...feedSourceIds,
    ...collections.flatMap((collection) => collection.itemIds),
    ...notes.map((note) => note.itemId),
  ]);
  keepRows(
    'circleItems',
    ({ id, kind, ownerId }) => followeeIds.has(ownerId) && (isPlaceKind(kind) || itemIds.has(id)),
  );
  return unreferencedRows;
}
