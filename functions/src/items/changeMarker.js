import { FieldValue } from 'firebase-admin/firestore';

import { isSharedRow } from '../../shared/sharing.js';
import { createDocumentReader } from '../documents.js';

/**
 * Advances the owner's change marker after the server or the operator edited a shared item. Those
 * edits leave `updatedAt` as it is. A phone advances the marker in its own transaction.
 */
export async function advanceChangeMarker(firestore, { before, after }) {
  if (!isSharedRow(before) || before.updatedAt !== after?.updatedAt) return;

  await firestore.runTransaction(async (transaction) => {
    const readDocument = createDocumentReader(firestore, transaction);
    // A late event must not bring back the marker of a deleted account.
    if (!(await readDocument(`users/${before.ownerId}`))) return;
    transaction.set(firestore.doc(`changeMarkers/${before.ownerId}`), {
      serverUpdatedAt: FieldValue.serverTimestamp(),
    });
  });
}
