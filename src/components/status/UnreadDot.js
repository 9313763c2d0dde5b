import { View } from 'react-native';

import { useStyles } from '../../theme/useStyles';

/** The only unread marker in the app. The label of the control around it says "unread". */
export function UnreadDot({ style }) {
  const styles = useStyles(createStyles);

  return <View style={[styles.dot, style]} />;
}

function createStyles({ colors, radii }) {
  return {
    dot: {
      backgroundColor: colors.accent,
      borderColor: colors.background,
      borderRadius: radii.full,
      borderWidth: 2,
      height: 13,
      width: 13,
    },
  };
}
