import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu } from '../../components/ActionMenu';
import { AppText } from '../../components/AppText';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useRuntime';
import { useTakePhoto } from '../../hooks/useTakePhoto';
import { RADII, SPACING } from '../../theme/metrics';

/** `onChange` receives the URI of a picked or taken photo, or null when the image is removed. */
export function ItemPhotoField({ itemId, kind, imageUri, onChange }) {
  const { photos } = useDevice();
  const takePhoto = useTakePhoto();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = imageUri ? 'Change photo' : 'Add a photo';

  async function pickPhoto() {
    const [pickedUri] = await photos.pickFromLibrary({ maxCount: 1 });
    return pickedUri;
  }

  const [replacePhoto] = useAction(async (requestPhotoUri) => {
    const photoUri = await requestPhotoUri();
    if (photoUri) onChange(photoUri);
  });

  return (
    <>
      <Touchable label={label} onPress={() => setIsMenuOpen(true)} style={styles.row}>
        <Thumbnail
          id={itemId}
          kind={kind}
          imageUri={imageUri}
          size={84}
          radius={RADII.card}
          iconSize={28}
        />
        <View style={styles.texts}>
          <AppText variant="title">{label}</AppText>
          <AppText variant="caption" tone="secondary">
            From your photos or the camera
          </AppText>
        </View>
      </Touchable>
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={label}
        actions={[
          {
            label: 'Choose a photo',
            icon: 'image-outline',
            onPress: () => replacePhoto(pickPhoto),
          },
          { label: 'Take a photo', icon: 'camera-outline', onPress: () => replacePhoto(takePhoto) },
          imageUri && {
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

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg },
  texts: { flex: 1 },
});
