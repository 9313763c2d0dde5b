import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useStyles } from '../../theme/useStyles';

const PULSE_DURATION_MS = 800;
const TITLE_WIDTHS = ['68%', '48%', '80%', '56%'];

/** Pulsing placeholders in the shape of MediaRow, for data that is not on the phone yet. */
export function SkeletonRows({ rowCount = 5 }) {
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" aria-busy style={pulseStyle}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.thumbnail} />
          <View style={styles.lines}>
            <View style={[styles.title, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]} />
            <View style={styles.meta} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  const placeholder = { backgroundColor: colors.border, borderRadius: radii.thumbnail };

  return {
    row: { alignItems: 'center', flexDirection: 'row', gap: 14, paddingVertical: spacing.md },
    thumbnail: { ...placeholder, height: sizes.thumbnail, width: sizes.thumbnail },
    lines: { flex: 1, gap: 10 },
    title: { ...placeholder, height: 14 },
    meta: { ...placeholder, height: 9, width: '34%' },
  };
}
