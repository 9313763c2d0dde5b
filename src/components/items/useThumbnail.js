import { getThumbnailUrl } from '../../../functions/shared/mediaUrls';
import { useDevice } from '../../hooks/useRuntime';

/** Returns the URI of the item's full-size image, or null. A copy on this phone is preferred. */
export function getImageUri(device, { localImagePath, imageUrl }) {
  return localImagePath ? device.photos.getUri(localImagePath) : imageUrl;
}

/** Returns the props of the item's Thumbnail. */
export function getThumbnail(device, item) {
  return { id: item.id, kind: item.kind, imageUri: getThumbnailUrl(getImageUri(device, item)) };
}

export function useThumbnail(item) {
  return getThumbnail(useDevice(), item);
}
