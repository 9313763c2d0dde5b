import { View } from 'react-native';

import { useStyles } from '../theme/useStyles';

/** A horizontal hairline. */
export function Divider({ style }) {
  const styles = useStyles(createStyles);

  return <View style={[styles.divider, style]} />;
}

function createStyles({ colors, sizes }) {
  return { divider: { backgroundColor: colors.border, height: sizes.hairline } };
}
