import { useState } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useStyles } from '../../theme/useStyles';
import { ActionMenu } from '../ActionMenu';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const AVATAR_SIZE = 84;

/** `onChange` receives the URI of the picked photo, or null when the photo is removed. */
export function AvatarPicker({ imageUri, name, onChange }) {
  const styles = useStyles(createStyles);
  const { device, userId } = useAccount();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = imageUri ? 'Change photo' : 'Add a photo';

  const [pickPhoto] = useAction(async () => {
    const [pickedUri] = await device.photos.pickFromLibrary({ maxCount: 1 });
    if (pickedUri) onChange(pickedUri);
  });

  return (
    <>
      <Touchable
        label={label}
        onPress={imageUri ? () => setIsMenuOpen(true) : pickPhoto}
        style={styles.row}
      >
        {imageUri ? (
          <Avatar id={userId} name={name} imageUri={imageUri} size={AVATAR_SIZE} />
        ) : (
          <View style={styles.placeholder}>
            <Icon name="camera-outline" size={24} tone="secondary" />
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="title">{label}</AppText>
          <AppText variant="caption" tone="secondary">
            Optional
          </AppText>
        </View>
      </Touchable>
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Your photo"
        actions={[
          { label: 'Choose another', icon: 'image-outline', onPress: pickPhoto },
          {
            label: 'Remove photo',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => onChange(null),
          },
        ]}
      />
    </>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    row: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
    placeholder: {
      alignItems: 'center',
      borderColor: colors.textMuted,
      borderRadius: radii.full,
      borderStyle: 'dashed',
      borderWidth: sizes.hairline,
      height: AVATAR_SIZE,
      justifyContent: 'center',
      width: AVATAR_SIZE,
    },
    texts: { flex: 1 },
  };
}
