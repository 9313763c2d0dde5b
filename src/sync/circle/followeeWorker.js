import isEqual from 'fast-deep-equal';

import { pullSharedRows, revalidateLibraryItems } from './sharedRows';
import { joinIds } from '../../../functions/shared/documentIds';
import { isPlaceKind } from '../../../functions/shared/kinds';
import { groupByKey } from '../../domain/groupByKey';
import { getFolloweeCursorId, putFetchResults } from '../../store/circleRows';
import { selectFolloweeIds } from '../../store/relations';
import { memoizeByIdentity } from '../../store/selectors';
import { MAX_PARALLEL_READS } from '../limitedReader';
import { createSyncTask } from '../syncTask';
import { subscribeToNewFollows } from '../tableChanges';

/** Their change markers take one round trip. */
const PEOPLE_PER_WRITE = MAX_PARALLEL_READS;

const groupByOwner = memoizeByIdentity((table) => groupByKey(table.values(), (row) => row.ownerId));

async function fetchChanges(reader, tables, ownerId) {
  const cursorId = getFolloweeCursorId(ownerId);
  const cursor = tables.cursors.get(cursorId);
  // Read before the rows, so that a change during the pull is found by the next one.
  const marker = await reader.fetchRow('changeMarkers', ownerId);
  const markerTime = marker?.serverUpdatedAt ?? 0;
  if (markerTime === cursor?.markerTime) return { itemResults: [], collectionResults: [], cursor };

  const storedItems = groupByOwner(tables.circleItems).get(ownerId) ?? [];
  const [places, collections, libraryItems] = await Promise.all([
    pullSharedRows(reader, {
      queryName: 'personPlaces',
      ownerId,
      storedRows: storedItems.filter((item) => isPlaceKind(item.kind)),
      cursor: cursor?.places,
    }),
    pullSharedRows(reader, {
      queryName: 'personCollections',
      ownerId,
      storedRows: groupByOwner(tables.circleCollections).get(ownerId) ?? [],
      cursor: cursor?.collections,
    }),
    revalidateLibraryItems(reader, {
      ownerId,
      storedRows: storedItems.filter((item) => !isPlaceKind(item.kind)),
      cursor: cursor?.libraryItems,
    }),
  ]);
  return {
    itemResults: [...places.results, ...libraryItems.results],
    collectionResults: collections.results,
    cursor: {
      id: cursorId,
      followeeId: ownerId,
      markerTime,
      places: places.cursor,
      collections: collections.cursor,
      libraryItems: libraryItems.cursor,
    },
  };
}

/** Tables are written in the order of their first change, so all rows come before any cursor. */
function putChanges(batch, changesList) {
  for (const { itemResults, collectionResults } of changesList) {
    putFetchResults(batch, 'circleItems', itemResults);
    putFetchResults(batch, 'circleCollections', collectionResults);
  }
  for (const { cursor } of changesList) {
    if (!isEqual(batch.getRow('cursors', cursor.id), cursor)) batch.putRow('cursors', cursor);
  }
}

/** Keeps the places, collections and stored items of the people whom the user follows up to date. */
export function createFolloweeWorker(context) {
  const { database, reader, runExclusively, userId } = context;
  const queuedIds = new Set();

  async function pullFollowees(followeeIds) {
    const tables = database.getTables();
    const follows = followeeIds
      .map((followeeId) => tables.follows.get(joinIds(userId, followeeId)))
      .filter((follow) => follow?.syncState === 'synced');
    const changesList = await Promise.all(
      follows.map(({ followeeId }) =>
        reader.resolveNullIfDenied(fetchChanges(reader, tables, followeeId)),
      ),
    );

    await database.write((batch) => {
      putChanges(batch, changesList.filter(Boolean));
      // A denial means that the follow has ended. A block ends it before its document is deleted.
      follows.forEach((follow, index) => {
        const isEnded = !changesList[index] && batch.getRow('follows', follow.id) === follow;
        if (isEnded) batch.deleteRow('follows', follow.id);
      });
    });
  }

  async function pullNextFollowees() {
    const followeeIds = [...queuedIds].slice(0, PEOPLE_PER_WRITE);
    for (const followeeId of followeeIds) queuedIds.delete(followeeId);
    try {
      await pullFollowees(followeeIds);
    } catch (error) {
      for (const followeeId of followeeIds) queuedIds.add(followeeId);
      throw error;
    }
  }

  const drainQueue = createSyncTask(context, async () => {
    while (queuedIds.size > 0) await runExclusively(pullNextFollowees);
  });

  function requestPeople(followeeIds) {
    for (const followeeId of followeeIds) queuedIds.add(followeeId);
    return drainQueue();
  }
  subscribeToNewFollows(database, requestPeople);

  return {
    requestPeople,
    requestRun: () => requestPeople(selectFolloweeIds(database.getTables())),
  };
}
