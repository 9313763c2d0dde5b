import { useState } from 'react';

import { CollectionPickerSheet } from '../../components/collections/CollectionPickerSheet';
import { ListRow } from '../../components/lists/ListRow';
import { formatCount } from '../../domain/formatCount';

function describeSelection(collections) {
  if (collections.length > 1) return formatCount(collections.length, 'collection');
  return collections[0]?.title ?? 'None';
}

export function CollectionField({ collections, itemCount, onChange }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="albums-outline"
        title="Add to collection"
        value={describeSelection(collections)}
        onPress={() => setIsPickerOpen(true)}
      />
      <CollectionPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedIds={collections.map((collection) => collection.id)}
        itemCount={itemCount}
        onChange={onChange}
      />
    </>
  );
}
