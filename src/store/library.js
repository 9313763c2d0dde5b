import { listLiveRows, memoizeByIdentity } from './selectors';
import { partitionItems } from '../domain/library';

const partitionItemTable = memoizeByIdentity((itemTable) =>
  partitionItems(listLiveRows(itemTable)),
);

/** Returns the user's live items as `{ saves, places }`, each newest first. */
export function selectLibraryItems(tables) {
  return partitionItemTable(tables.items);
}
