import { getThumbnailUrl } from '../../../functions/shared/mediaUrls';
import { useDevice } from '../../hooks/useRuntime';
import { Avatar } from '../Avatar';

/** The avatar of a profile. `person` is undefined for a former member, or until it is pulled. */
export function PersonAvatar({ person, ...avatarProps }) {
  const { photos } = useDevice();
  const imageUri = person?.localImagePath
    ? photos.getUri(person.localImagePath)
    : getThumbnailUrl(person?.avatarUrl);

  return <Avatar id={person?.id} name={person?.displayName} imageUri={imageUri} {...avatarProps} />;
}
