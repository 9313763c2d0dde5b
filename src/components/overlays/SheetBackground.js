import { View } from 'react-native';

import { useStyles } from '../../theme/useStyles';

/** The `backgroundComponent` of a bottom sheet. */
export function SheetBackground({ style }) {
  const styles = useStyles(createStyles);

  return <View style={[style, styles.background]} />;
}

function createStyles({ colors, radii, sizes }) {
  return {
    background: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      boxShadow: `inset 0 ${sizes.hairline}px 0 ${colors.borderStrong}`,
      pointerEvents: 'none',
    },
  };
}
