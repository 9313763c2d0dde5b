import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from './ListRow';
import { DURATIONS_MS } from '../../theme/metrics';
import { useStyles } from '../../theme/useStyles';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 24;
const THUMB_MAX_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** A ListRow that is one switch as a whole, so the entire row is its target. */
export function SwitchRow({ value, onValueChange, ...rowProps }) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_MAX_OFFSET : 0, { duration: DURATIONS_MS.fast }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      hasChevron={false}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

function createStyles({ colors, radii }) {
  return {
    track: {
      backgroundColor: colors.borderStrong,
      borderRadius: radii.full,
      padding: TRACK_PADDING,
      width: TRACK_WIDTH,
    },
    checkedTrack: { backgroundColor: colors.accent },
    thumb: {
      backgroundColor: colors.switchThumb,
      borderRadius: radii.full,
      boxShadow: `0 1px 3px ${colors.shadow}`,
      height: THUMB_SIZE,
      width: THUMB_SIZE,
    },
  };
}
