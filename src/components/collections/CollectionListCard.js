import { CollectionCard } from './CollectionCard';
import { useCoverThumbnails } from './useCoverThumbnails';
import { formatCollectionSummary } from '../../domain/collectionText';
import { listCollectionItems } from '../../store/selectors';

/** The card of `collection`, whose entries are rows of `itemTable`. `meta` overrides its summary. */
export function CollectionListCard({ collection, itemTable, ...cardProps }) {
  const items = listCollectionItems(collection, itemTable);
  const thumbnails = useCoverThumbnails(items);
  const summary = formatCollectionSummary(collection, items.length);

  return (
    <CollectionCard
      title={collection.title}
      meta={collection.syncState === 'failed' ? `${summary} · Didn’t sync` : summary}
      items={thumbnails}
      totalCount={items.length}
      {...cardProps}
    />
  );
}
