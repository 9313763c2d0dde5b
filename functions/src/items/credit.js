import { FieldValue } from 'firebase-admin/firestore';

import { canReadItem, hasProfile } from '../access.js';
import { createDocumentReader, processInBatches } from '../documents.js';
import { queryResaves } from '../queries.js';

function hasSameCredit(item, otherItem) {
  return (
    item.originUserId === otherItem.originUserId &&
    item.originCreatedAt === otherItem.originCreatedAt
  );
}

// A source that the re-saver cannot read is treated as missing. A shared collection lists the ids
// of its private entries, and copying from one would reveal who found it and when.
async function readCredit(readDocument, resave) {
  const source = await readDocument(`items/${resave.originItemId}`);
  if (source && (await canReadItem(readDocument, { userId: resave.ownerId, item: source }))) {
    const isFirstSave = source.originItemId === null;
    const originCreatedAt = isFirstSave ? source.createdAt : source.originCreatedAt;
    return { originUserId: source.originUserId, originCreatedAt };
  }
  return { originUserId: resave.originUserId, originCreatedAt: resave.originCreatedAt };
}

function verifyCredit(firestore, resaveId) {
  const resavePath = `items/${resaveId}`;
  return firestore.runTransaction(async (transaction) => {
    const readDocument = createDocumentReader(firestore, transaction);
    const resave = await readDocument(resavePath);
    if (!resave) return;

    const credit = await readCredit(readDocument, resave);
    if (credit.originUserId && !(await hasProfile(readDocument, credit.originUserId))) {
      credit.originUserId = null;
    }
    if (hasSameCredit(resave, credit)) return;
    transaction.update(firestore.doc(resavePath), {
      ...credit,
      serverUpdatedAt: FieldValue.serverTimestamp(),
    });
  });
}

/** Replaces the credit that a new re-save claims with the credit of its source. */
export async function updateCredit(firestore, { id, before, after }) {
  if (!after?.originItemId) return;

  if (!before) {
    await verifyCredit(firestore, id);
  } else if (!hasSameCredit(before, after)) {
    // Re-saves of this item may have copied its claim before the correction.
    await processInBatches(queryResaves(firestore, { itemId: id }), async (resaves) => {
      for (const resave of resaves) await verifyCredit(firestore, resave.id);
    });
  }
}
