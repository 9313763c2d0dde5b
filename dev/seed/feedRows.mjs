import { reconcileFeedRows } from '../../functions/src/feed/feedRows.js';

const ROW_TYPES_BY_COLLECTION = { items: 'save', collections: 'collection', notes: 'note' };

function listRowKeys(documents, actorId) {
  return documents
    .filter(({ data }) => (data.ownerId ?? data.authorId) === actorId)
    .map(({ path }) => path.split('/'))
    .map(([collectionId, refId]) => ({ type: ROW_TYPES_BY_COLLECTION[collectionId], refId }));
}

/**
 * Fills the feed of `person` with the triggers' own code, so that it is complete when seeding ends.
 * The emulator delivers the seed's events later, one at a time.
 */
export async function writeFeedRows(firestore, { people, documents, person }) {
  for (const followee of person.follows) {
    const actorId = people[followee].userId;
    const rowKeys = listRowKeys(documents, actorId);
    await reconcileFeedRows(firestore, { actorId, followerIds: [person.userId], rowKeys });
  }
}
