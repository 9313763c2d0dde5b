import { useConfirmSharing } from './useConfirmSharing';
import { assertCapacity, listNewEntryIds } from '../../domain/collections';
import { useAccount } from '../../hooks/useAccount';
import { addToCollection } from '../../store/collections';
import { listCollectionItems } from '../../store/selectors';

/** Returns `addItems(collection, itemIds)`, which resolves to false if the user cancels. */
export function useAddEntries() {
  const account = useAccount();
  const confirmSharing = useConfirmSharing();

  return async function addItems(collection, itemIds) {
    const addedIds = listNewEntryIds(collection, itemIds);
    // The write checks this too, but only after the user has answered the question.
    assertCapacity(collection, addedIds.length);

    const items = listCollectionItems({ itemIds: addedIds }, account.database.getTables().items);
    const sharedItems = await confirmSharing(items, [collection]);
    if (!sharedItems) return false;

    const liveIds = items.map((item) => item.id);
    await addToCollection(account, collection.id, liveIds, { sharedItems });
    return true;
  };
}
