import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useStyles } from '../theme/useStyles';

/** A 34 pt pill inside a 44 pt target. `role` is 'button', 'radio' or 'checkbox'. */
export function Chip({
  label,
  icon,
  role = 'button',
  isSelected = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const tone = isSelected ? 'onAccent' : 'secondary';
  const selectionProps =
    role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };

  return (
    <Touchable
      label={label}
      role={role}
      style={[styles.target, style]}
      {...selectionProps}
      {...touchableProps}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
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
      gap: 6,
      justifyContent: 'center',
      minHeight: 34,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
    },
    selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  };
}
