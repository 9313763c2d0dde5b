import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { CollectionHeader } from './CollectionHeader';
import { CollectionTopBar } from './CollectionTopBar';
import { EntryList } from './EntryList';
import { useOrderedItems } from './useOrderedItems';
import { useAddEntries } from '../../components/collections/useAddEntries';
import { ItemPickerSheet } from '../../components/items/ItemPickerSheet';
import { Screen } from '../../components/layout/Screen';
import { UnavailableScreen } from '../../components/status/UnavailableScreen';
import { assertCapacity } from '../../domain/collections';
import { formatCount } from '../../domain/formatCount';
import { isLiveRow } from '../../domain/rows';
import { useRow } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';

export function CollectionDetailScreen({ route }) {
  const collection = useRow('collections', route.params.collectionId);
  return isLiveRow(collection) ? (
    <CollectionDetail collection={collection} />
  ) : (
    <DeletedCollection />
  );
}

function CollectionDetail({ collection }) {
  const showToast = useToast();
  const addItems = useAddEntries();
  const scrollOffset = useSharedValue(0);
  const { items, moveItem } = useOrderedItems(collection);
  const [isEditing, setIsEditing] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const [openPicker] = useAction(() => {
    assertCapacity(collection, 1);
    setIsEditing(false);
    setIsPickerOpen(true);
  });

  async function addPickedItems(itemIds) {
    const isAdded = await addItems(collection, itemIds);
    if (isAdded) {
      showToast({ message: `Added ${formatCount(itemIds.length, 'save')}`, variant: 'success' });
    }
    return isAdded;
  }

  return (
    <Screen edges={[]}>
      <CollectionTopBar collection={collection} items={items} scrollOffset={scrollOffset} />
      <EntryList
        collection={collection}
        items={items}
        header={
          <CollectionHeader
            collection={collection}
            items={items}
            isEditing={isEditing}
            onEditingChange={setIsEditing}
            onAdd={openPicker}
          />
        }
        isEditing={isEditing}
        scrollOffset={scrollOffset}
        onMove={moveItem}
      />
      <ItemPickerSheet
        isOpen={isPickerOpen}
        isMultiple
        title="Add saves"
        excludedIds={collection.itemIds}
        onPick={addPickedItems}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}

function DeletedCollection() {
  return (
    <UnavailableScreen
      icon="albums-outline"
      stampText="No longer here"
      title="This collection is gone."
      accent="gone."
      message="It was deleted. Its saves are still in your library."
    />
  );
}
