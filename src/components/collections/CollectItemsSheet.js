import { CollectionChecklistSheet } from './CollectionChecklistSheet';
import { useAddEntries } from './useAddEntries';
import { useConfirmSharing } from './useConfirmSharing';
import { useRemoveEntries } from './useRemoveEntries';
import { listNewEntryIds } from '../../domain/collections';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { saveCollection } from '../../store/collections';
import { listCollectionItems } from '../../store/selectors';

/**
 * Adds the saved items with `itemIds` to collections, or removes them. Each press is written at
 * once. A collection is checked when it holds all of the items.
 */
export function CollectItemsSheet({ isOpen, itemIds, onClose }) {
  const account = useAccount();
  const addItems = useAddEntries();
  const removeItems = useRemoveEntries();
  const confirmSharing = useConfirmSharing();

  const [setMembership] = useAction((collection, isMember) =>
    isMember ? addItems(collection, itemIds) : removeItems(collection, itemIds),
  );

  async function createCollection(fields) {
    const items = listCollectionItems({ itemIds }, account.database.getTables().items);
    const sharedItems = await confirmSharing(items, [fields]);
    if (!sharedItems) return false;

    await saveCollection(account, { ...fields, itemIds }, { sharedItems });
    return true;
  }

  function getRowProps(collection) {
    const memberCount = itemIds.length - listNewEntryIds(collection, itemIds).length;
    const isSelected = memberCount === itemIds.length;
    return {
      isSelected,
      comment: memberCount > 0 && !isSelected && `Has ${memberCount} of these ${itemIds.length}`,
      onPress: () => setMembership(collection, !isSelected),
    };
  }

  if (!isOpen) return null;
  return (
    <CollectionChecklistSheet
      getRowProps={getRowProps}
      onCreate={createCollection}
      onClose={onClose}
    />
  );
}
