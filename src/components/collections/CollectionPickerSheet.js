import { CollectionChecklistSheet } from './CollectionChecklistSheet';
import { assertCapacity } from '../../domain/collections';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { saveCollection } from '../../store/collections';

/**
 * Selects the collections for `itemCount` items that are not saved yet. It writes no entry, and
 * leaves useConfirmSharing to its owner. A collection created here is saved at once, and selected.
 */
export function CollectionPickerSheet({ isOpen, selectedIds, itemCount = 1, onChange, onClose }) {
  const account = useAccount();

  const [toggleCollection] = useAction((collection) => {
    if (selectedIds.includes(collection.id)) {
      return onChange(selectedIds.filter((id) => id !== collection.id));
    }
    assertCapacity(collection, itemCount);
    return onChange([...selectedIds, collection.id]);
  });

  async function createCollection(fields) {
    const collection = await saveCollection(account, fields);
    await onChange([...selectedIds, collection.id]);
  }

  function getRowProps(collection) {
    return {
      isSelected: selectedIds.includes(collection.id),
      onPress: () => toggleCollection(collection),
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
