import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { DARK_COLORS } from '../../theme/colors';

const SCRIM_COLORS = [DARK_COLORS.imageOverlay, DARK_COLORS.backgroundTransparent];

/** Darkens the top of its parent, a hero image, so that a light status bar stays legible. */
export function StatusBarScrim() {
  return <LinearGradient colors={SCRIM_COLORS} style={styles.scrim} />;
}

const styles = StyleSheet.create({
  scrim: { height: 110, left: 0, pointerEvents: 'none', position: 'absolute', right: 0, top: 0 },
});
