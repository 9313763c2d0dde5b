import { defineSortedList } from './database/sortedLists';
import { listPlaces } from './places';
import { memoizeByIdentity } from './selectors';
import { isPlaceKind } from '../../functions/shared/kinds';
import { compareNewestFirst, isLiveRow } from '../domain/rows';

const listSaves = defineSortedList(
  (item) => !isPlaceKind(item.kind) && isLiveRow(item),
  compareNewestFirst,
);

const partitionItemTable = memoizeByIdentity((itemTable) => ({
  saves: listSaves(itemTable),
  places: listPlaces(itemTable),
}));

/** Returns the user's live items as `{ saves, places }`, each newest first. */
export function selectLibraryItems(tables) {
  return partitionItemTable(tables.items);
}
