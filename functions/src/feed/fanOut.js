import { isDeepStrictEqual } from 'node:util';

import { buildFeedRow, reconcileFeedRows } from './feedRows.js';
import { processInBatches } from '../documents.js';
import { queryFollowers } from '../queries.js';

/** Updates every follower's feed after a write that changed the source's row; else reads nothing. */
export async function fanOutChange(firestore, type, { id, before, after }) {
  const rowKey = { type, refId: id };
  const previousRow = buildFeedRow(rowKey, before);
  const nextRow = buildFeedRow(rowKey, after);
  if (isDeepStrictEqual(previousRow, nextRow)) return;

  const { actorId } = nextRow ?? previousRow;
  await processInBatches(queryFollowers(firestore, { userId: actorId }), (follows) => {
    const followerIds = follows.map((follow) => follow.get('followerId'));
    return reconcileFeedRows(firestore, { actorId, followerIds, rowKeys: [rowKey] });
  });
}

export function handleCollectionWrite(firestore, change) {
  return fanOutChange(firestore, 'collection', change);
}

export function handleNoteWrite(firestore, change) {
  return fanOutChange(firestore, 'note', change);
}
