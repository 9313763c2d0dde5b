// The queries of src/services/queries.js, over rows in memory.
import { isPlaceKind } from '../../functions/shared/kinds';

export function isShared(row) {
  return !row.deletedAt && !row.isPrivate && row.visibility !== 'private';
}

function pageByTime(rows, field, direction, { since = 0, afterRow, maxCount }) {
  function compareRows(first, second) {
    const order = first[field] - second[field] || (first.id > second.id) - (first.id < second.id);
    return direction === 'asc' ? order : -order;
  }
  return rows
    .filter((row) => row[field] > since && (!afterRow || compareRows(row, afterRow) > 0))
    .sort(compareRows)
    .slice(0, maxCount);
}

export function createMemoryQueries(listRows) {
  function listSharedRows(collectionPath, ownerId) {
    return listRows(collectionPath).filter((row) => row.ownerId === ownerId && isShared(row));
  }

  function listFollows(field, userId) {
    return listRows('follows').filter((follow) => follow[field] === userId);
  }

  /** The feed that the triggers would have written. */
  function listFeedRows(userId) {
    return listFollows('followerId', userId).flatMap(({ followeeId: actorId }) => {
      function buildFeedRow(type, refId, serverCreatedAt) {
        return { id: `${type}_${refId}`, actorId, type, refId, serverCreatedAt };
      }
      return [
        ...listSharedRows('items', actorId).map((row) =>
          buildFeedRow('save', row.id, row.serverCreatedAt),
        ),
        ...listSharedRows('collections', actorId).map((row) =>
          buildFeedRow('collection', row.id, row.serverUpdatedAt),
        ),
      ];
    });
  }

  function listOwnRows({ tableName, userId }) {
    return listRows(tableName).filter((row) => (row.ownerId ?? row.authorId) === userId);
  }

  return {
    ownRows: (query) => pageByTime(listOwnRows(query), 'serverUpdatedAt', 'asc', query),
    latestOwnRow: (query) =>
      pageByTime(listOwnRows(query), 'serverUpdatedAt', 'desc', { maxCount: 1 }),
    follows: ({ userId }) => listFollows('followerId', userId),
    followers: ({ userId }) => listFollows('followeeId', userId),
    latestFollower: ({ userId }) =>
      pageByTime(listFollows('followeeId', userId), 'serverCreatedAt', 'desc', { maxCount: 1 }),
    blocks: () => [],
    conversations: () => [],
    usersByHandles: ({ handles, until }) =>
      listRows('users').filter(
        (user) => handles.includes(user.handle) && user.serverUpdatedAt <= until,
      ),
    feedRows: (query) => pageByTime(listFeedRows(query.userId), 'serverCreatedAt', 'desc', query),
    personPlaces(query) {
      const places = listSharedRows('items', query.ownerId).filter((item) =>
        isPlaceKind(item.kind),
      );
      return pageByTime(places, 'serverUpdatedAt', 'asc', query);
    },
    personLibraryItems: ({ ownerId, until }) =>
      listSharedRows('items', ownerId).filter(
        (item) => !isPlaceKind(item.kind) && item.serverUpdatedAt <= until,
      ),
    personCollections: (query) =>
      pageByTime(listSharedRows('collections', query.ownerId), 'serverUpdatedAt', 'asc', query),
  };
}
