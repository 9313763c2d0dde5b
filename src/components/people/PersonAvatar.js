import { getThumbnailUrl } from '../../../functions/shared/mediaUrls';
import { useDevice } from '../../hooks/useRuntime';
import { Avatar } from '../graphics/Avatar';
import { getImageUri } from '../items/useThumbnail';

/** Returns the URI of the profile's full-size avatar, or null. A copy on this phone is preferred. */
export function getAvatarUri(device, { localImagePath, avatarUrl }) {
  return getImageUri(device, { localImagePath, imageUrl: avatarUrl });
}

/** The avatar of a profile. `person` is undefined for a former member, or until it is pulled. */
export function PersonAvatar({ person, ...avatarProps }) {
  const device = useDevice();
  const imageUri = person && getThumbnailUrl(getAvatarUri(device, person));

  return <Avatar id={person?.id} name={person?.displayName} imageUri={imageUri} {...avatarProps} />;
}
