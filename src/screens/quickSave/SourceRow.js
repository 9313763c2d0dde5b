import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceField } from './SourceField';
import { IconButton } from '../../components/controls/IconButton';
import { ActionMenu } from '../../components/overlays/ActionMenu';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useRuntime';
import { useTakePhoto } from '../../hooks/useTakePhoto';
import { SPACING } from '../../theme/metrics';

const MAX_PICKED_PHOTO_COUNT = 10;

/** Where a save comes from: a link or text, photos, or the current location. */
export function SourceRow({ text, onChangeText, onAddPhotos, location, hasPosition }) {
  const { photos } = useDevice();
  const takePhoto = useTakePhoto();
  const [isPhotoMenuOpen, setIsPhotoMenuOpen] = useState(false);

  const [addPickedPhotos, isPicking] = useAction(async () =>
    onAddPhotos(await photos.pickFromLibrary({ maxCount: MAX_PICKED_PHOTO_COUNT })),
  );
  const [addTakenPhoto, isTaking] = useAction(async () => {
    const photoUri = await takePhoto();
    if (photoUri) await onAddPhotos([photoUri]);
  });

  return (
    <View style={styles.row}>
      <SourceField text={text} onChangeText={onChangeText} />
      <IconButton
        icon="image-outline"
        label="Add photos"
        onPress={() => setIsPhotoMenuOpen(true)}
        isLoading={isPicking || isTaking}
      />
      <IconButton
        icon="locate-outline"
        label="Use current location"
        variant={hasPosition ? 'accent' : 'outline'}
        onPress={location.addLocation}
        isLoading={location.isLocating}
      />
      <ActionMenu
        isOpen={isPhotoMenuOpen}
        onClose={() => setIsPhotoMenuOpen(false)}
        title="Add photos"
        actions={[
          { label: 'Choose photos', icon: 'images-outline', onPress: addPickedPhotos },
          { label: 'Take a photo', icon: 'camera-outline', onPress: addTakenPhoto },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
