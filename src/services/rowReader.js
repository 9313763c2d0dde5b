import {
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
} from 'firebase/firestore';

import { throwBackendError, convertToBackendError } from './backendErrors';
import { convertToRow } from './documents';
import { buildQuery } from './queries';

function watchServerSnapshots(source, onServerSnapshot, onError) {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onServerSnapshot(snapshot);
    },
    (error) => onError(convertToBackendError(error)),
  );
}

/** Reads from the server only: offline, Firestore's cache would answer "no documents". */
export function createRowReader(firestore) {
  return {
    /** Resolves with null when the document does not exist. */
    async fetchRow(collectionPath, id) {
      const reference = doc(firestore, collectionPath, id);
      return convertToRow(await getDocFromServer(reference).catch(throwBackendError));
    },

    async fetchRows(queryName, parameters) {
      const rowQuery = buildQuery(firestore, queryName, parameters);
      const snapshot = await getDocsFromServer(rowQuery).catch(throwBackendError);
      return snapshot.docs.map(convertToRow);
    },

    async countRows(queryName, parameters) {
      const rowQuery = buildQuery(firestore, queryName, parameters);
      const snapshot = await getCountFromServer(rowQuery).catch(throwBackendError);
      return snapshot.data().count;
    },

    watchRow(collectionPath, id, onRow, onError) {
      const reference = doc(firestore, collectionPath, id);
      return watchServerSnapshots(reference, (snapshot) => onRow(convertToRow(snapshot)), onError);
    },

    watchRows(queryName, parameters, onRows, onError) {
      const rowQuery = buildQuery(firestore, queryName, parameters);
      return watchServerSnapshots(
        rowQuery,
        (snapshot) => onRows(snapshot.docs.map(convertToRow)),
        onError,
      );
    },
  };
}
