import { View } from 'react-native';

import { useStyles } from '../../theme/useStyles';

/** A horizontal hairline. */
export function Divider() {
  const styles = useStyles(createStyles);

  return <View style={styles.divider} />;
}

function createStyles({ colors, sizes }) {
  return { divider: { backgroundColor: colors.border, height: sizes.hairline } };
}
