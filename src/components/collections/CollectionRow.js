import { useShallow } from 'zustand/react/shallow';

import { formatCollectionSummary } from '../../domain/collectionText';
import { useTables } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useRuntime';
import { listCollectionItems } from '../../store/selectors';
import { IconThumbnail } from '../graphics/IconThumbnail';
import { getThumbnail } from '../items/useThumbnail';
import { MediaRow } from '../lists/MediaRow';

/** One of the user's collections as a MediaRow, with the thumbnail of its first item. */
export function CollectionRow({ collection, ...mediaRowProps }) {
  const device = useDevice();
  const items = useTables(useShallow((tables) => listCollectionItems(collection, tables.items)));
  const [firstItem] = items;

  return (
    <MediaRow
      thumbnail={firstItem && getThumbnail(device, firstItem)}
      leading={!firstItem && <IconThumbnail name="albums-outline" tone="muted" />}
      title={collection.title}
      meta={formatCollectionSummary(collection, items.length)}
      {...mediaRowProps}
    />
  );
}

export function NewCollectionRow(mediaRowProps) {
  return (
    <MediaRow
      leading={<IconThumbnail name="add" tone="accent" />}
      title="New collection"
      {...mediaRowProps}
    />
  );
}
