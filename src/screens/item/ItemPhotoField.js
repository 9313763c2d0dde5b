import { PHOTO_PREVIEW_SIZE, PhotoField } from '../../components/forms/PhotoField';
import { Thumbnail } from '../../components/graphics/Thumbnail';
import { usePickPhoto } from '../../hooks/usePickPhoto';
import { useTakePhoto } from '../../hooks/useTakePhoto';
import { RADII } from '../../theme/metrics';

/** `onChange` receives the URI of a picked or taken photo, or null when the image is removed. */
export function ItemPhotoField({ itemId, kind, imageUri, onChange }) {
  const pickPhoto = usePickPhoto();
  const takePhoto = useTakePhoto();

  return (
    <PhotoField
      imageUri={imageUri}
      hint="From your photos or the camera"
      sources={[
        { label: 'Choose a photo', icon: 'image-outline', requestUri: pickPhoto },
        { label: 'Take a photo', icon: 'camera-outline', requestUri: takePhoto },
      ]}
      onChange={onChange}
    >
      <Thumbnail
        id={itemId}
        kind={kind}
        imageUri={imageUri}
        size={PHOTO_PREVIEW_SIZE}
        radius={RADII.card}
        iconSize={28}
      />
    </PhotoField>
  );
}
