import { COVER_CELL_COUNT } from './CollectionCover';
import { useDevice } from '../../hooks/useRuntime';
import { getThumbnail } from '../items/useThumbnail';

/** Returns the `items` prop of a CollectionCover. */
export function useCoverThumbnails(items) {
  const device = useDevice();
  return items.slice(0, COVER_CELL_COUNT).map((item) => getThumbnail(device, item));
}
