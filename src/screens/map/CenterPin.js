import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/graphics/Icon';
import { MARKER_LAYOUT, PIN_ICONS } from '../../domain/map/markerLayout';
import { MAP_COLORS } from '../../theme/mapColors';
import { useStyles } from '../../theme/useStyles';

const STEM_HEIGHT = 20;

export const CENTER_PIN_SIZE = {
  width: MARKER_LAYOUT.selectedPinSize,
  height: MARKER_LAYOUT.selectedPinSize + STEM_HEIGHT,
};

/** A pin whose foot is the exact centre of its parent. Touches pass through it. */
export function CenterPin({ kind }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.overlay}>
      <View style={styles.foot} />
      <View style={styles.pin}>
        <View style={[styles.head, styles[kind]]}>
          <Icon name={PIN_ICONS[kind]} size={18} tone="onAccent" />
        </View>
        <View style={styles.stem} />
      </View>
    </View>
  );
}

function createStyles({ name, radii }) {
  const colors = MAP_COLORS[name];
  return {
    overlay: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    pin: { alignItems: 'center', bottom: '50%', position: 'absolute' },
    head: {
      alignItems: 'center',
      borderColor: colors.label,
      borderRadius: radii.full,
      borderWidth: MARKER_LAYOUT.outlineWidth,
      height: MARKER_LAYOUT.selectedPinSize,
      justifyContent: 'center',
      width: MARKER_LAYOUT.selectedPinSize,
    },
    place: { backgroundColor: colors.place },
    restaurant: { backgroundColor: colors.restaurant },
    stem: { backgroundColor: colors.label, height: STEM_HEIGHT, width: MARKER_LAYOUT.outlineWidth },
    foot: { backgroundColor: colors.label, borderRadius: radii.full, height: 6, width: 6 },
  };
}
