/** The most documents that one page of a query returns, and so that one commit writes. */
export const BATCH_SIZE = 200;

/**
 * Returns `readDocument(path)`, which resolves to the document's fields, or to undefined when it
 * does not exist. With a `transaction`, the reads are part of it.
 */
export function createDocumentReader(firestore, transaction) {
  return async function readDocument(path) {
    const reference = firestore.doc(path);
    const snapshot = await (transaction ? transaction.get(reference) : reference.get());
    return snapshot.data();
  };
}

/** Pages through `query`, and awaits `processBatch(snapshots)` for each page that is not empty. */
export async function processInBatches(query, processBatch) {
  let page = await query.limit(BATCH_SIZE).get();
  while (!page.empty) {
    await processBatch(page.docs);
    if (page.size < BATCH_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).limit(BATCH_SIZE).get();
  }
}

/** Calls `addWrite(batch, reference)` for each result of `query`, and commits once per page. */
export function writeInBatches(query, addWrite) {
  return processInBatches(query, (snapshots) => {
    const batch = query.firestore.batch();
    for (const snapshot of snapshots) addWrite(batch, snapshot.ref);
    return batch.commit();
  });
}

export function deleteInBatches(query) {
  return writeInBatches(query, (batch, reference) => batch.delete(reference));
}
