import {
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
} from 'firebase/firestore';

import { throwBackendError, toBackendError } from './backendErrors';
import { toRow } from './documents';
import { buildQuery } from './queries';

function watchServerSnapshots(source, onServerSnapshot, onError) {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onServerSnapshot(snapshot);
    },
    (error) => onError(toBackendError(error)),
  );
}

/** Reads from the server only: offline, Firestore's cache would answer "no documents". */
export function createRowReader(firestore) {
  return {
    /** Resolves with null when the document does not exist. */
    async fetchRow(collectionPath, id) {
      const reference = doc(firestore, collectionPath, id);
      return toRow(await getDocFromServer(reference).catch(throwBackendError));
    },

    async fetchRows(queryName, parameters) {
      const rowQuery = buildQuery(firestore, queryName, parameters);
      const snapshot = await getDocsFromServer(rowQuery).catch(throwBackendError);
      return snapshot.docs.map(toRow);
    },

    async countRows(queryName, parameters) {
      const rowQuery = buildQuery(firestore, queryName, parameters);
      const snapshot = await getCountFromServer(rowQuery).catch(throwBackendError);
      return snapshot.data().count;
    },

    watchRow(collectionPath, id, onRow, onError) {
      const reference = doc(firestore, collectionPath, id);
      return watchServerSnapshots(reference, (snapshot) => onRow(toRow(snapshot)), onError);
    },

    watchRows(queryName, parameters, onRows, onError) {
      const rowQuery = buildQuery(firestore, queryName, parameters);
      return watchServerSnapshots(
        rowQuery,
        (snapshot) => onRows(snapshot.docs.map(toRow)),
        onError,
      );
    },
  };
}
