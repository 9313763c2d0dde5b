import { View } from 'react-native';

import { AppTextInput } from './AppTextInput';
import { useStyles } from '../../theme/useStyles';
import { Icon } from '../graphics/Icon';

/** A rounded input. `isInset` gives it the background colour, for use on a sheet or a card. */
export function PillField({ icon, trailing, isInset = false, style, ...inputProps }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.field, isInset && styles.inset, !trailing && styles.paddedEnd, style]}>
      {icon && <Icon name={icon} size={17} tone="secondary" style={styles.icon} />}
      <AppTextInput variant="body" style={styles.input} {...inputProps} />
      {trailing}
    </View>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    field: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderRadius: radii.sheet,
      // An inset shadow, unlike a border, leaves the input its full 44 pt.
      boxShadow: `inset 0 0 0 ${sizes.hairline}px ${colors.border}`,
      flexDirection: 'row',
      paddingLeft: spacing.lg,
    },
    inset: { backgroundColor: colors.background },
    paddedEnd: { paddingRight: spacing.lg },
    icon: { marginRight: 10 },
    input: {
      flex: 1,
      maxHeight: 132,
      minHeight: sizes.touchTarget,
      paddingBottom: 11,
      paddingTop: 11,
    },
  };
}
