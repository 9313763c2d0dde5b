import { View } from 'react-native';

import { useAccount } from '../../hooks/useAccount';
import { usePickPhoto } from '../../hooks/usePickPhoto';
import { useStyles } from '../../theme/useStyles';
import { PHOTO_PREVIEW_SIZE, PhotoField } from '../forms/PhotoField';
import { Avatar } from '../graphics/Avatar';
import { Icon } from '../graphics/Icon';

/** `onChange` receives the URI of the picked photo, or null when the photo is removed. */
export function AvatarPicker({ imageUri, name, onChange }) {
  const styles = useStyles(createStyles);
  const { userId } = useAccount();
  const pickPhoto = usePickPhoto();

  return (
    <PhotoField
      imageUri={imageUri}
      hint="Optional"
      menuTitle="Your photo"
      sources={[{ label: 'Choose another', icon: 'image-outline', requestUri: pickPhoto }]}
      onChange={onChange}
    >
      {imageUri ? (
        <Avatar id={userId} name={name} imageUri={imageUri} size={PHOTO_PREVIEW_SIZE} />
      ) : (
        <View style={styles.placeholder}>
          <Icon name="camera-outline" size={24} tone="secondary" />
        </View>
      )}
    </PhotoField>
  );
}

function createStyles({ colors, radii, sizes }) {
  return {
    placeholder: {
      alignItems: 'center',
      borderColor: colors.textMuted,
      borderRadius: radii.full,
      borderStyle: 'dashed',
      borderWidth: sizes.hairline,
      height: PHOTO_PREVIEW_SIZE,
      justifyContent: 'center',
      width: PHOTO_PREVIEW_SIZE,
    },
  };
}
