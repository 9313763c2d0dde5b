// Firestore in memory, for tests that need fake timers or thousands of runs. Its only rules hide
// private rows and limit a collection; the same fault sequences also run against the emulators.
import isEqual from 'fast-deep-equal';

import { createEmitter } from './emitter';
import { createMemoryQueries, isShared } from './memoryQueries';
import { COLLECTION_MAX_ENTRIES } from '../../functions/shared/limits';
import { isSharedRow } from '../../functions/shared/sharing';
import { BackendError } from '../../src/domain/errors';

function createMemoryAuth() {
  const emitter = createEmitter();
  let currentUserId = null;

  function setUserId(userId) {
    currentUserId = userId;
    return emitter.emit(userId);
  }

  return {
    authenticate: setUserId,
    signOut: () => setUserId(null),
    watchUserId(listener) {
      listener(currentUserId);
      return emitter.subscribe(listener);
    },
  };
}

export function createMemoryServer() {
  const tables = {
    users: new Map(),
    items: new Map(),
    collections: new Map(),
    notes: new Map(),
    follows: new Map(),
    changeMarkers: new Map(),
    deletionMarkers: new Map(),
  };
  const commitEmitter = createEmitter();
  const queries = createMemoryQueries(listRows);
  let serverTime = Date.now();

  function listRows(collectionPath) {
    return [...tables[collectionPath].values()];
  }

  /** Commits `rows` with one server timestamp, which `timestampOffsetMs` can move into the past. */
  function commitRows(collectionPath, rows, { timestampOffsetMs = 0 } = {}) {
    serverTime += 1000;
    const timestamp = serverTime + timestampOffsetMs;
    for (const row of rows) {
      if ([tables[collectionPath].get(row.id), row].some(isSharedRow)) {
        tables.changeMarkers.set(row.ownerId, { id: row.ownerId, serverUpdatedAt: timestamp });
      }
      tables[collectionPath].set(row.id, {
        serverCreatedAt: timestamp,
        ...row,
        serverUpdatedAt: timestamp,
      });
    }
    commitEmitter.emit();
  }

  function watchResult(readResult, onResult) {
    let lastResult;
    function emitIfChanged() {
      const result = readResult();
      if (isEqual(result, lastResult)) return;
      lastResult = result;
      onResult(result);
    }
    emitIfChanged();
    return commitEmitter.subscribe(emitIfChanged);
  }

  function createBackend(userId) {
    function readRow(collectionPath, id) {
      const row = tables[collectionPath].get(id) ?? null;
      if (row?.ownerId && row.ownerId !== userId && !isShared(row)) {
        throw new BackendError('refused');
      }
      return row;
    }

    return {
      ...createMemoryAuth(),
      fetchRow: async (collectionPath, id) => readRow(collectionPath, id),
      fetchRows: async (queryName, parameters) => queries[queryName](parameters),
      countRows: async (queryName, parameters) => queries[queryName](parameters).length,
      watchRow: (collectionPath, id, onRow) =>
        watchResult(() => readRow(collectionPath, id), onRow),
      watchRows: (queryName, parameters, onRows) =>
        watchResult(() => queries[queryName](parameters), onRows),
      async updateRows(collectionPath, ids, getNextRow) {
        const rows = ids.map((id) => getNextRow(id, readRow(collectionPath, id)));
        if (rows.some((row) => row.itemIds?.length > COLLECTION_MAX_ENTRIES)) {
          throw new BackendError('refused');
        }
        commitRows(
          collectionPath,
          rows.filter((row) => !isEqual(row, readRow(collectionPath, row.id))),
        );
        return rows;
      },
      setNetworkEnabled() {},
      close() {},
    };
  }

  return { commitRows, createBackend, listRows };
}
