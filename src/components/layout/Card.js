import { View } from 'react-native';

import { useStyles } from '../../theme/useStyles';
import { Touchable } from '../controls/Touchable';

/** A rounded surface. With `onPress` it is a button and requires `label`. */
export function Card({ onPress, label, isPadded = true, style, ...viewProps }) {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, isPadded && styles.padded, style];

  if (!onPress) return <View aria-label={label} style={cardStyle} {...viewProps} />;
  return <Touchable label={label} onPress={onPress} style={cardStyle} {...viewProps} />;
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: sizes.hairline,
      overflow: 'hidden',
    },
    padded: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  };
}
