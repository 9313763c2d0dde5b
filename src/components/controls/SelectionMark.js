import { View } from 'react-native';

import { useStyles } from '../../theme/useStyles';
import { Icon } from '../graphics/Icon';

/** The circle at the end of a selectable row. The row carries the role and the state. */
export function SelectionMark({ isSelected, style }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.mark, isSelected && styles.selected, style]}>
      {isSelected && <Icon name="checkmark-sharp" size={16} tone="onAccent" />}
    </View>
  );
}

function createStyles({ colors, radii }) {
  return {
    mark: {
      alignItems: 'center',
      borderColor: colors.textMuted,
      borderRadius: radii.full,
      borderWidth: 1.5,
      height: 24,
      justifyContent: 'center',
      width: 24,
    },
    selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  };
}
