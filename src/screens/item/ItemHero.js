import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { ImageFade } from '../../components/ImageFade';
import { ImageWithFallback } from '../../components/ImageWithFallback';
import { getImageUri, useThumbnail } from '../../components/items/useThumbnail';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../hooks/useRuntime';
import { DARK_COLORS } from '../../theme/colors';

const STATUS_BAR_SCRIM_COLORS = [DARK_COLORS.imageOverlay, DARK_COLORS.backgroundTransparent];

/** The item's image, which opens the viewer, or its kind's gradient. */
export function ItemHero({ item, height }) {
  const navigation = useNavigation();
  const thumbnail = useThumbnail(item);
  const imageUri = getImageUri(useDevice(), item);

  // The list has already cached the thumbnail, which shows until the full image loads, and offline.
  const image = (
    <Thumbnail {...thumbnail} size={null} radius={0} iconSize={64} style={{ height }}>
      {imageUri !== thumbnail.imageUri && <ImageWithFallback uri={imageUri} />}
      {imageUri && <LinearGradient colors={STATUS_BAR_SCRIM_COLORS} style={styles.scrim} />}
      <ImageFade />
    </Thumbnail>
  );

  if (!imageUri) return image;
  return (
    <Touchable
      label="View photo"
      onPress={() => navigation.navigate('PhotoViewer', { itemId: item.id })}
    >
      {image}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scrim: { height: 110, left: 0, position: 'absolute', right: 0, top: 0 },
});
