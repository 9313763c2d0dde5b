import { useShallow } from 'zustand/react/shallow';

import { useAccount, useTables } from '../../hooks/useAccount';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { listUncheckedEntryIds } from '../../store/circleRows';
import { listCollectionItems } from '../../store/selectors';

/**
 * Loads the first `maxCount` entries of a followed person's collection, and returns the stored
 * `items`. `entryCount` leaves out the entries that are known to be hidden from the user.
 */
export function useSharedCollection(collection, maxCount) {
  const { followees } = useAccount().sync.workers;
  const items = useTables(
    useShallow((tables) => listCollectionItems(collection, tables.circleItems)),
  );
  const uncheckedCount = useTables(
    (tables) => listUncheckedEntryIds(collection, tables.circleItems).length,
  );
  const { error, reload } = useRemoteValue(
    ['collectionEntries', collection.id, collection.serverUpdatedAt, maxCount],
    () => followees.loadEntries(collection.id, maxCount),
  );

  return { items, entryCount: items.length + uncheckedCount, uncheckedCount, error, reload };
}
