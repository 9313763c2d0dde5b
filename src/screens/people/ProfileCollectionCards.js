import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSharedCollection } from './useSharedCollection';
import { CollectionCard } from '../../components/CollectionCard';
import { COVER_CELL_COUNT } from '../../components/CollectionCover';
import { getThumbnail } from '../../components/items/useThumbnail';
import { formatCount } from '../../domain/formatCount';
import { useTables } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useRuntime';
import { listCollectionItems } from '../../store/selectors';

// More than the cover shows, because some entries may be private.
const COVER_ENTRY_COUNT = 2 * COVER_CELL_COUNT;

function ProfileCollectionCard({ collection, items, entryCount, routeName }) {
  const device = useDevice();
  const navigation = useNavigation();

  return (
    <CollectionCard
      title={collection.title}
      meta={formatCount(entryCount, 'save')}
      items={items.slice(0, COVER_CELL_COUNT).map((item) => getThumbnail(device, item))}
      totalCount={entryCount}
      onPress={() => navigation.navigate(routeName, { collectionId: collection.id })}
    />
  );
}

export const SharedCollectionCard = memo(function SharedCollectionCard({ collection }) {
  const { items, entryCount } = useSharedCollection(collection, COVER_ENTRY_COUNT);
  return (
    <ProfileCollectionCard
      collection={collection}
      items={items}
      entryCount={entryCount}
      routeName="PersonCollection"
    />
  );
});

/** One of the user's collections as followers see it, without its private entries. */
export const OwnCollectionCard = memo(function OwnCollectionCard({ collection }) {
  const items = useTables(
    useShallow((tables) =>
      listCollectionItems(collection, tables.items).filter((item) => !item.isPrivate),
    ),
  );
  return (
    <ProfileCollectionCard
      collection={collection}
      items={items}
      entryCount={items.length}
      routeName="CollectionDetail"
    />
  );
});
