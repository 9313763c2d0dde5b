import { quoteTitle } from '../../domain/collectionText';
import { useAccount } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';
import { removeFromCollection } from '../../store/collections';

/** Returns `removeItems(collection, itemIds)`, which offers Undo in a toast. */
export function useRemoveEntries() {
  const account = useAccount();
  const showToast = useToast();

  return async function removeItems(collection, itemIds) {
    const undoRemoval = await removeFromCollection(account, collection.id, itemIds);
    showToast({
      message: `Removed from ${quoteTitle(collection.title)}`,
      action: { label: 'Undo', onPress: undoRemoval },
    });
  };
}
