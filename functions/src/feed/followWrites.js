import { Timestamp } from 'firebase-admin/firestore';

import { CIRCLE_WINDOW_MS, reconcileFeedRows } from './feedRows.js';
import { readActiveFollow } from '../access.js';
import { createDocumentReader, processInBatches } from '../documents.js';
import { queryFeedRowsByActor, queryRecentCollections, queryRecentSaves } from '../queries.js';

/** Removes the rows that a follow no longer yields, and backfills saves and collection changes. */
export async function handleFollowWrite(firestore, { before, after }) {
  const { followerId, followeeId } = after ?? before;

  function reconcileResults(query, getRowKey) {
    return processInBatches(query, (snapshots) =>
      reconcileFeedRows(firestore, {
        actorId: followeeId,
        followerIds: [followerId],
        rowKeys: snapshots.map(getRowKey),
      }),
    );
  }

  const rowsQuery = queryFeedRowsByActor(firestore, { userId: followerId, actorId: followeeId });
  await reconcileResults(rowsQuery, (row) => row.data());

  const readDocument = createDocumentReader(firestore);
  if (!(await readActiveFollow(readDocument, { followerId, followeeId }))) return;

  const startTime = Timestamp.fromMillis(Date.now() - CIRCLE_WINDOW_MS);
  const savesQuery = queryRecentSaves(firestore, { userId: followeeId, startTime });
  const collectionsQuery = queryRecentCollections(firestore, { userId: followeeId, startTime });
  await reconcileResults(savesQuery, ({ id }) => ({ type: 'save', refId: id }));
  await reconcileResults(collectionsQuery, ({ id }) => ({ type: 'collection', refId: id }));
}
