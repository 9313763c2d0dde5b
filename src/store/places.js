import memoizeOne from 'memoize-one';

import { defineSortedList } from './database/sortedLists';
import { hasPulledFollowees, selectFolloweeIds } from './relations';
import { findLiveRow, hasPulledOwnRows, listCollectionItems } from './selectors';
import { isPlaceKind } from '../../functions/shared/kinds';
import { compareNewestFirst, isLiveRow } from '../domain/rows';

function isPlace(item) {
  return isPlaceKind(item.kind);
}

/** Returns the live places of a table of items, newest first. */
export const listPlaces = defineSortedList(
  (item) => isPlace(item) && isLiveRow(item),
  compareNewestFirst,
);

const listCollectionPlaces = memoizeOne((collection, itemTable) =>
  listCollectionItems(collection, itemTable).filter(isPlace),
);

// An unfollow made offline hides that person's places before the next sync purges them.
const listFollowedPlaces = memoizeOne((circleItemTable, followeeIds) =>
  listPlaces(circleItemTable).filter((place) => followeeIds.has(place.ownerId)),
);

/** Returns the user's or a followed person's collection, or undefined once it is gone. */
export function selectMapCollection(tables, collectionId) {
  return findLiveRow(collectionId, tables.collections, tables.circleCollections);
}

/** Returns the places of `collectionId` if it exists, else those of `scope`: 'mine' or 'circle'. */
export function selectPlaces(tables, { scope = 'mine', collectionId } = {}) {
  const collection = selectMapCollection(tables, collectionId);
  if (collection) {
    const isOwn = tables.collections.has(collectionId);
    return listCollectionPlaces(collection, isOwn ? tables.items : tables.circleItems);
  }
  return scope === 'mine'
    ? listPlaces(tables.items)
    : listFollowedPlaces(tables.circleItems, selectFolloweeIds(tables));
}

/** Whether this phone has finished its first pull of the places of `scope`. */
export function hasPulledPlaces(tables, scope) {
  return scope === 'mine' ? hasPulledOwnRows(tables, 'items') : hasPulledFollowees(tables);
}
