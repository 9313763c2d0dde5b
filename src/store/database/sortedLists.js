// Filtered, sorted lists of a table's rows. A write updates them instead of discarding them, because
// a sort per write would make an import, a restore or a long push take quadratic time.

/** A larger write discards the lists, which bounds the number of arguments to `concat`. */
export const MAX_UPDATE_CHANGE_COUNT = 2000;

/** For each table, a Map from a list's definition to its rows. */
const listsByTable = new WeakMap();

/**
 * Returns a memoized `listRows(table)` for the rows that satisfy `isIncluded`, in the order of
 * `compareRows`. Rows that compare equal keep the table's order.
 */
export function defineSortedList(isIncluded, compareRows) {
  const definition = { isIncluded, compareRows };
  return function listRows(table) {
    if (!listsByTable.has(table)) listsByTable.set(table, new Map());
    const lists = listsByTable.get(table);
    if (!lists.has(definition)) {
      lists.set(definition, [...table.values()].filter(isIncluded).sort(compareRows));
    }
    return lists.get(definition);
  };
}

/** Derives the lists of `nextTable` from those of `previousTable`, which differs by `changes`. */
export function updateSortedLists({ previousTable, nextTable, changes }) {
  if (changes.length > MAX_UPDATE_CHANGE_COUNT) return;
  const nextLists = new Map();
  for (const [definition, rows] of listsByTable.get(previousTable) ?? []) {
    const nextRows = updateRows(rows, changes, definition);
    if (nextRows) nextLists.set(definition, nextRows);
  }
  listsByTable.set(nextTable, nextLists);
}

/** Returns null if an existing row enters the list or moves: only the table orders it among ties. */
function updateRows(rows, changes, { isIncluded, compareRows }) {
  const edits = [];
  const newRows = [];
  for (const { previousRow, nextRow } of changes) {
    const wasListed = previousRow && isIncluded(previousRow);
    const isListed = nextRow && isIncluded(nextRow);
    if (wasListed && (!isListed || compareRows(previousRow, nextRow) === 0)) {
      const firstTieIndex = findPartitionIndex(rows, (row) => compareRows(row, previousRow) < 0);
      const index = rows.indexOf(previousRow, firstTieIndex);
      edits.push({ index, deleteCount: 1, insertedRows: isListed ? [nextRow] : [] });
    } else if (isListed) {
      if (previousRow) return null;
      newRows.push(nextRow);
    }
  }

  const insertions = newRows.sort(compareRows).map((newRow) => ({
    index: findPartitionIndex(rows, (row) => compareRows(row, newRow) <= 0),
    deleteCount: 0,
    insertedRows: [newRow],
  }));
  return applyEdits(rows, [...insertions, ...edits]);
}

/** Returns the index of the first row that fails `isBefore`, by binary search. */
function findPartitionIndex(rows, isBefore) {
  let lowIndex = 0;
  let highIndex = rows.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (isBefore(rows[middleIndex])) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns `rows` with `edits` applied. A `splice` per edit would move every later row each time. */
function applyEdits(rows, edits) {
  if (edits.length === 0) return rows;
  edits.sort((first, second) => first.index - second.index);

  const segments = [];
  let startIndex = 0;
  for (const { index, deleteCount, insertedRows } of edits) {
    segments.push(rows.slice(startIndex, index), insertedRows);
    startIndex = index + deleteCount;
  }
  return [].concat(...segments, rows.slice(startIndex));
}
