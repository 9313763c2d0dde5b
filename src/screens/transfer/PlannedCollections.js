import { useState } from 'react';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetList } from '../../components/overlays/SheetList';
import { formatCount } from '../../domain/formatCount';

const VISIBLE_COLLECTION_COUNT = 4;

function PlannedCollectionRow({ collection: { title, itemIds, isNew } }) {
  const countText = formatCount(itemIds.length, 'save');
  return (
    <ListRow icon="albums-outline" title={title} value={isNew ? countText : `+ ${countText}`} />
  );
}

/** The collections that an import creates or extends, and a switch to leave them out. */
export function PlannedCollections({ collections, isIncluded, onIncludedChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListGroup title={formatCount(collections.length, 'collection')}>
        <SwitchRow
          title="Keep lists as collections"
          value={isIncluded}
          onValueChange={onIncludedChange}
        />
        {isIncluded &&
          collections
            .slice(0, VISIBLE_COLLECTION_COUNT)
            .map((collection) => (
              <PlannedCollectionRow key={collection.id} collection={collection} />
            ))}
        {isIncluded && collections.length > VISIBLE_COLLECTION_COUNT && (
          <ListRow title="See all collections" onPress={() => setIsSheetOpen(true)} />
        )}
      </ListGroup>
      <Sheet
        hasList
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="All collections."
        accent="collections."
      >
        <SheetList
          data={collections}
          keyExtractor={(collection) => collection.id}
          renderItem={({ item }) => <PlannedCollectionRow collection={item} />}
        />
      </Sheet>
    </>
  );
}
