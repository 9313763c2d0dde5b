import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { Icon } from './Icon';
import { DURATIONS_MS } from '../../theme/metrics';
import { useStyles } from '../../theme/useStyles';

const SPRING_CONFIG = { damping: 20, mass: 1, stiffness: 320 };

/** A check mark that scales down onto its surface like a rubber stamp. */
export function SuccessStamp() {
  const styles = useStyles(createStyles);
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [
      { scale: 2.6 - 1.6 * progress.get() },
      { rotate: `${32 * progress.get() - 40}deg` },
    ],
  }));

  useEffect(() => {
    progress.set(withDelay(DURATIONS_MS.fast, withSpring(1, SPRING_CONFIG)));
  }, [progress]);

  return (
    <Animated.View style={[styles.ring, animatedStyle]}>
      <View style={styles.disc}>
        <Icon name="checkmark-sharp" size={16} tone="onAccent" />
      </View>
    </Animated.View>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    ring: {
      borderColor: colors.accent,
      borderRadius: radii.full,
      borderWidth: sizes.hairline,
      padding: spacing.xxs,
    },
    disc: {
      alignItems: 'center',
      backgroundColor: colors.accent,
      borderRadius: radii.full,
      height: 24,
      justifyContent: 'center',
      width: 24,
    },
  };
}
