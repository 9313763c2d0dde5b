import { View } from 'react-native';

import { useStyles } from '../../theme/useStyles';

/** A determinate bar. `progress` is between 0 and 1; `label` is its accessibility label. */
export function ProgressBar({ progress, label, style }) {
  const styles = useStyles(createStyles);
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

function createStyles({ colors, radii }) {
  return {
    track: {
      backgroundColor: colors.borderStrong,
      borderRadius: radii.full,
      height: 4,
      overflow: 'hidden',
    },
    fill: { backgroundColor: colors.accent, borderRadius: radii.full, height: '100%' },
  };
}
