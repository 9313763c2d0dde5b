import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { ImageWithFallback } from './ImageWithFallback';
import { getKindGradient } from '../../theme/gradients';
import { KIND_ICONS } from '../../theme/kinds';
import { RADII, SIZES } from '../../theme/metrics';

/** An item's image over its kind's gradient and icon. With `size={null}`, `style` sets the size. */
export function Thumbnail({
  id,
  kind,
  imageUri,
  size = SIZES.thumbnail,
  radius = RADII.thumbnail,
  iconSize = 22,
  style,
  children,
}) {
  return (
    <LinearGradient
      {...getKindGradient(kind, id ?? kind)}
      style={[
        styles.thumbnail,
        { borderRadius: radius },
        size !== null && { height: size, width: size },
        style,
      ]}
    >
      <ImageWithFallback
        uri={imageUri}
        fallback={iconSize > 0 && <Icon name={KIND_ICONS[kind]} size={iconSize} tone="onImage" />}
      />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
