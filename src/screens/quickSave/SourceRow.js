import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { PillField } from '../../components/PillField';
import { UserFacingError } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useRuntime';
import { useTakePhoto } from '../../hooks/useTakePhoto';
import { SPACING } from '../../theme/metrics';

const MAX_PICKED_PHOTO_COUNT = 10;

/** Where a save comes from: a link or text, photos, or the current location. */
export function SourceRow({ text, onChangeText, onAddPhotos, location, hasPosition }) {
  const { clipboard, photos } = useDevice();
  const takePhoto = useTakePhoto();
  const [isPhotoMenuOpen, setIsPhotoMenuOpen] = useState(false);

  const [pasteText] = useAction(async () => {
    const pastedText = await clipboard.readText();
    if (!pastedText) throw new UserFacingError('There’s nothing to paste. Copy a link first.');
    onChangeText(pastedText);
  });
  const [addPickedPhotos, isPicking] = useAction(async () =>
    onAddPhotos(await photos.pickFromLibrary({ maxCount: MAX_PICKED_PHOTO_COUNT })),
  );
  const [addTakenPhoto, isTaking] = useAction(async () => {
    const photoUri = await takePhoto();
    if (photoUri) await onAddPhotos([photoUri]);
  });

  return (
    <View style={styles.row}>
      <PillField
        isInset
        label="Link or text"
        placeholder="Link or text"
        icon={text ? 'link-outline' : undefined}
        value={text}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="done"
        trailing={
          !text && (
            <Button
              label="Paste"
              variant="label"
              size="small"
              onPress={pasteText}
              style={styles.pasteButton}
            />
          )
        }
        style={styles.field}
      />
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
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
  pasteButton: { marginRight: SPACING.md },
});
