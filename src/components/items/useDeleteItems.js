import { formatCount } from '../../domain/formatCount';
import { useAccount } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';
import { deleteItems } from '../../store/items';

/** Returns an async function that deletes the items with `itemIds` and offers Undo in a toast. */
export function useDeleteItems() {
  const account = useAccount();
  const showToast = useToast();

  return async function deleteItemsWithUndo(itemIds) {
    const undoDeletion = await deleteItems(account, itemIds);
    showToast({
      message: `Deleted ${formatCount(itemIds.length, 'save')}`,
      action: { label: 'Undo', onPress: undoDeletion },
    });
  };
}
