import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSharedCollection } from './useSharedCollection';
import { CollectionCard } from '../../components/collections/CollectionCard';
import { COVER_CELL_COUNT } from '../../components/collections/CollectionCover';
import { useCoverThumbnails } from '../../components/collections/useCoverThumbnails';
import { formatCount } from '../../domain/formatCount';
import { useTables } from '../../hooks/useAccount';
import { listCollectionItems } from '../../store/selectors';

// More than the cover shows, because some entries may be private.
const COVER_ENTRY_COUNT = 2 * COVER_CELL_COUNT;

function ProfileCollectionCard({ collection, items, entryCount, routeName }) {
  const thumbnails = useCoverThumbnails(items);
  const navigation = useNavigation();

  return (
    <CollectionCard
      title={collection.title}
      meta={formatCount(entryCount, 'save')}
      items={thumbnails}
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
