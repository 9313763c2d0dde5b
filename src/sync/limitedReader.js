import pLimit from 'p-limit';

import { BackendError, isRefusal } from '../domain/errors';

export const MAX_PARALLEL_READS = 16;

const COLLECTION_PATHS = {
  circleItems: 'items',
  circleCollections: 'collections',
  circleNotes: 'notes',
  people: 'users',
};

/** The backend's reads, with one limit on concurrency for the workers that share the reader. */
export function createLimitedReader({ backend, connection }) {
  const limitConcurrency = pLimit(MAX_PARALLEL_READS);

  function sendRead(methodName, ...args) {
    return limitConcurrency(() => {
      if (!connection.canSync()) throw new BackendError('unreachable');
      return connection.trackRequest(backend[methodName](...args));
    });
  }

  /** Rules also refuse a request whose session ended in flight, which says nothing about access. */
  async function resolveNullIfDenied(request) {
    try {
      return await request;
    } catch (error) {
      if (isRefusal(error) && connection.canSync()) return null;
      throw error;
    }
  }

  /**
   * Returns an `[id, row]` result for each id, with null for a missing or denied document.
   * Documents are read one by one, because one private id would deny a whole query.
   */
  function fetchEach(tableName, ids) {
    return Promise.all(
      [...new Set(ids)].map(async (id) => [
        id,
        await resolveNullIfDenied(sendRead('fetchRow', COLLECTION_PATHS[tableName], id)),
      ]),
    );
  }

  return {
    fetchEach,
    resolveNullIfDenied,
    fetchRow: (collectionPath, id) => sendRead('fetchRow', collectionPath, id),
    fetchRows: (queryName, parameters) => sendRead('fetchRows', queryName, parameters),
    countRows: (queryName, parameters) => sendRead('countRows', queryName, parameters),
  };
}
