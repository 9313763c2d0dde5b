/**
 * Stores one table as JSON arrays of at most `shardCapacity` rows, one array per storage key.
 * A new row joins the last shard, so a write costs the same however large the table grows.
 */
export function createShardedTable({ storage, keyPrefix, shardCapacity }) {
  const rowsByShardIndex = new Map();
  // Built at the first change to an existing row, because opening the library does not need it.
  let shardIndexByRowId = null;
  let lastShardIndex = 0;

  function indexShard(shardIndex, rows) {
    for (const row of rows) shardIndexByRowId.set(row.id, shardIndex);
  }

  /** The index also keeps the ids of removed rows, so `rowId` must be that of a stored row. */
  function getShardIndex(rowId) {
    if (!shardIndexByRowId) {
      shardIndexByRowId = new Map();
      for (const [shardIndex, rows] of rowsByShardIndex) indexShard(shardIndex, rows);
    }
    return shardIndexByRowId.get(rowId);
  }

  /** Records that the shard on disk holds `rows`. */
  function registerShard(shardIndex, rows) {
    if (shardIndexByRowId) indexShard(shardIndex, rows);
    rowsByShardIndex.set(shardIndex, rows);
    lastShardIndex = Math.max(lastShardIndex, shardIndex);
  }

  function groupByShard(changes) {
    const changesByShardIndex = new Map();
    let appendOffset = rowsByShardIndex.get(lastShardIndex)?.length ?? 0;
    for (const change of changes) {
      let shardIndex;
      if (change.previousRow) {
        shardIndex = getShardIndex(change.id);
      } else {
        shardIndex = lastShardIndex + Math.floor(appendOffset / shardCapacity);
        appendOffset += 1;
      }
      if (!changesByShardIndex.has(shardIndex)) changesByShardIndex.set(shardIndex, []);
      changesByShardIndex.get(shardIndex).push(change);
    }
    return changesByShardIndex;
  }

  async function writeShard(shardIndex, changes) {
    const rowsById = new Map(rowsByShardIndex.get(shardIndex)?.map((row) => [row.id, row]));
    applyChanges(rowsById, changes);
    const rows = [...rowsById.values()];

    const key = `${keyPrefix}${shardIndex}`;
    if (rows.length > 0) await storage.setItem(key, JSON.stringify(rows));
    else await storage.removeItem(key);
    registerShard(shardIndex, rows);
  }

  return { registerShard, groupByShard, writeShard };
}

export function applyChanges(rowsById, changes) {
  for (const { id, nextRow } of changes) {
    if (nextRow) rowsById.set(id, nextRow);
    else rowsById.delete(id);
  }
}

/** Returns the rows in a stored shard, or null when its text is corrupt. */
export function parseShard(text) {
  try {
    const rows = JSON.parse(text);
    return rows.every((row) => typeof row.id === 'string') ? rows : null;
  } catch {
    return null;
  }
}
