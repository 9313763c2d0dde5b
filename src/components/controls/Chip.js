import { View } from 'react-native';

import { Touchable } from './Touchable';
import { useStyles } from '../../theme/useStyles';
import { AppText } from '../text/AppText';

/** A 34 pt pill inside a 44 pt target. `role` is 'button', 'radio' or 'checkbox'. */
export function Chip({ label, role = 'button', isSelected = false, ...touchableProps }) {
  const styles = useStyles(createStyles);
  const tone = isSelected ? 'onAccent' : 'secondary';
  const selectionProps =
    role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };

  return (
    <Touchable
      label={label}
      role={role}
      style={styles.target}
      {...selectionProps}
      {...touchableProps}
    >
      <View
        style={[styles.pill, role === 'checkbox' && styles.checkbox, isSelected && styles.selected]}
      >
        <AppText variant="label" tone={tone} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    target: { justifyContent: 'center' },
    pill: {
      alignItems: 'center',
      borderColor: colors.borderStrong,
      borderRadius: radii.full,
      borderWidth: sizes.hairline,
      flexDirection: 'row',
      justifyContent: 'center',
      minHeight: 34,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
    },
    checkbox: { borderColor: colors.textMuted, borderStyle: 'dashed' },
    selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  };
}
