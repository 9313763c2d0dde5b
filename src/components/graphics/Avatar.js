import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { ImageWithFallback } from './ImageWithFallback';
import { getAvatarGradient } from '../../theme/gradients';
import { RADII } from '../../theme/metrics';
import { AppText } from '../text/AppText';

/** A decorative round picture, or the initial of `name` on a gradient chosen by the user's `id`. */
export function Avatar({ id, name, imageUri, size = 40, style }) {
  // Destructuring reads a whole code point, so an emoji is not cut in half.
  const [initial = '?'] = name?.trim() ?? '';
  const initialStyle = { fontSize: size * 0.42, lineHeight: size * 0.56 };

  return (
    <View aria-hidden style={[styles.avatar, { height: size, width: size }, style]}>
      <LinearGradient {...getAvatarGradient(id ?? initial)} style={styles.gradient}>
        <ImageWithFallback
          uri={imageUri}
          fallback={
            <AppText tone="onImage" weight="bold" allowFontScaling={false} style={initialStyle}>
              {initial.toUpperCase()}
            </AppText>
          }
        />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADII.full, overflow: 'hidden' },
  gradient: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
