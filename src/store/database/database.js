import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { createBatch } from './batch';
import { applyChanges, createShardedTable, parseShard } from './shardedTable';
import { updateSortedLists } from './sortedLists';
import { StorageError } from '../../domain/errors';

const SCHEMA_VERSION = 1;

function getKeyPrefix(scope) {
  return `findling/v${SCHEMA_VERSION}/${scope}/`;
}

async function listKeys(storage, scope) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(getKeyPrefix(scope)));
}

function createNextTable(previousTable, changes) {
  const nextTable = new Map(previousTable);
  applyChanges(nextTable, changes);
  updateSortedLists({ previousTable, nextTable, changes });
  return nextTable;
}

export async function eraseDatabase({ storage, scope }) {
  await storage.multiRemove(await listKeys(storage, scope));
}

/**
 * The phone's database for one `scope`: a user id, or 'device'. `store` holds each table as an
 * immutable `Map<id, row>` and never shows a row that is not on disk.
 */
export function createDatabase({ storage, scope, shardCapacities }) {
  const keyPrefix = getKeyPrefix(scope);
  const store = createStore(createEmptyTables);
  const shardedTables = new Map(
    Object.entries(shardCapacities).map(([tableName, shardCapacity]) => [
      tableName,
      createShardedTable({ storage, keyPrefix: `${keyPrefix}${tableName}/`, shardCapacity }),
    ]),
  );
  const changeListeners = new Set();
  const enqueueOperation = pLimit(1);
  let isOpen = false;

  function createEmptyTables() {
    return Object.fromEntries(Object.keys(shardCapacities).map((name) => [name, new Map()]));
  }

  /** Reads every table, and returns the `{ key, text }` of each shard that is corrupt. */
  async function loadTables() {
    const tables = createEmptyTables();
    const corruptShards = [];
    for (const [key, text] of await storage.multiGet(await listKeys(storage, scope))) {
      const [tableName, shardIndex] = key.slice(keyPrefix.length).split('/');
      if (!shardedTables.has(tableName)) continue;

      const rows = parseShard(text);
      if (!rows) {
        corruptShards.push({ key, text });
        continue;
      }
      shardedTables.get(tableName).registerShard(Number(shardIndex), rows);
      const rowsById = tables[tableName];
      for (const row of rows) rowsById.set(row.id, row);
    }
    store.setState(tables);
    isOpen = true;
    return corruptShards;
  }

  /** Moves a corrupt shard to a key that is never loaded, so its text is not overwritten. */
  async function quarantineShard({ key, text }) {
    await storage.setItem(key.replace(keyPrefix, `${keyPrefix}corrupt/`), text ?? '');
    await storage.removeItem(key);
  }

  function publishChanges(changes) {
    if (changes.length === 0) return;
    const changedTables = {};
    for (const tableName of new Set(changes.map((change) => change.tableName))) {
      changedTables[tableName] = createNextTable(
        store.getState()[tableName],
        changes.filter((change) => change.tableName === tableName),
      );
    }
    store.setState(changedTables);
    for (const listener of changeListeners) listener(changes);
  }

  // Shards are written one by one, because a multi-key write is not atomic on iOS. After a failure
  // or a crash, the shards on disk are then always the first ones of the batch.
  async function storeBatch(batch) {
    const storedChanges = [];
    try {
      for (const [tableName, changes] of batch.listChangesByTable()) {
        const shardedTable = shardedTables.get(tableName);
        for (const [shardIndex, shardChanges] of shardedTable.groupByShard(changes)) {
          await shardedTable.writeShard(shardIndex, shardChanges);
          storedChanges.push(...shardChanges);
        }
      }
    } catch (error) {
      throw new StorageError(`Cannot write to database ${scope}: ${error.message}`, {
        cause: error,
      });
    } finally {
      publishChanges(storedChanges);
    }
  }

  async function writeBatch(fillBatch) {
    if (!isOpen) throw new StorageError(`Database ${scope} is not open.`);
    const batch = createBatch(store.getState());
    const result = fillBatch(batch);
    await storeBatch(batch);
    return result;
  }

  return {
    store,
    getTables: store.getState,
    load: () => enqueueOperation(loadTables),
    quarantineShard,

    /**
     * Calls the synchronous `fillBatch(batch)` once earlier writes have finished, and resolves with
     * its result when the changes are on disk. If `fillBatch` throws, nothing is written.
     */
    write: (fillBatch) => enqueueOperation(writeBatch, fillBatch),

    /** Calls `listener` with the `{ tableName, id, previousRow, nextRow }` list of each write. */
    subscribeToChanges(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },

    /** Waits for queued writes and refuses later ones. */
    close: () =>
      enqueueOperation(() => {
        isOpen = false;
      }),
  };
}
