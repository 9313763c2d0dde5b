import { isLiveRow } from '../../domain/rows';

/** Collects the changes of one write. `getRow` sees them; `tables` is the state before them. */
export function createBatch(tables) {
  const nextRowsByTable = new Map();

  function setRow(tableName, id, nextRow) {
    if (!nextRowsByTable.has(tableName)) nextRowsByTable.set(tableName, new Map());
    nextRowsByTable.get(tableName).set(id, nextRow);
  }

  function getRow(tableName, id) {
    const nextRows = nextRowsByTable.get(tableName);
    return nextRows?.has(id) ? nextRows.get(id) : tables[tableName].get(id);
  }

  /** Replaces the row by `getNextRow(row)`. A missing or deleted row is left as it is. */
  function updateRow(tableName, id, getNextRow) {
    const row = getRow(tableName, id);
    if (isLiveRow(row)) setRow(tableName, id, getNextRow(row));
  }

  /** Returns `[tableName, changes]` pairs, in the order in which the tables were first changed. */
  function listChangesByTable() {
    return [...nextRowsByTable].map(([tableName, nextRows]) => [
      tableName,
      [...nextRows]
        .map(([id, nextRow]) => ({
          tableName,
          id,
          previousRow: tables[tableName].get(id),
          nextRow,
        }))
        .filter(({ previousRow, nextRow }) => previousRow !== nextRow),
    ]);
  }

  return {
    tables,
    getRow,
    putRow: (tableName, row) => setRow(tableName, row.id, row),
    updateRow,
    deleteRow: (tableName, id) => setRow(tableName, id, undefined),
    listChangesByTable,
  };
}
