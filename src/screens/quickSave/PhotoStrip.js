import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/graphics/Icon';
import { Thumbnail } from '../../components/graphics/Thumbnail';
import { useDevice } from '../../hooks/useRuntime';
import { useStyles } from '../../theme/useStyles';

export function RemovablePhoto({ photo, label, onRemove, style }) {
  const styles = useStyles(createStyles);
  const device = useDevice();

  return (
    <Touchable label={label} onPress={() => onRemove(photo)}>
      <Thumbnail
        id={photo.id}
        kind="photo"
        imageUri={device.photos.getUri(photo.path)}
        size={null}
        style={style}
      />
      <View style={styles.badge}>
        <Icon name="close" size={14} tone="onImage" />
      </View>
    </Touchable>
  );
}

/** The photos after the first, each of which becomes a save of its own. */
export function PhotoStrip({ photos, onRemove }) {
  const styles = useStyles(createStyles);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    >
      {photos.map((photo, index) => (
        <RemovablePhoto
          key={photo.id}
          photo={photo}
          label={`Remove photo ${index + 2}`}
          onRemove={onRemove}
          style={styles.photo}
        />
      ))}
    </ScrollView>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    strip: { gap: spacing.sm },
    photo: { height: 72, width: 72 },
    badge: {
      backgroundColor: colors.surfaceOnImage,
      borderRadius: radii.full,
      padding: spacing.xs,
      position: 'absolute',
      right: spacing.xs,
      top: spacing.xs,
    },
  };
}
