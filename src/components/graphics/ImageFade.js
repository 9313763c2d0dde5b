import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';

/** Fades the bottom of its parent, a hero image, into the screen background. */
export function ImageFade({ height = 130 }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[colors.backgroundTransparent, colors.background]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { bottom: 0, left: 0, pointerEvents: 'none', position: 'absolute', right: 0 },
});
