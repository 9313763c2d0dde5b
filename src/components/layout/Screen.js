import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../theme/useStyles';

/** The root of a screen. `edges` lists the safe-area insets to apply: 'top', 'bottom' or neither. */
export function Screen({ edges = ['top'], style, ...viewProps }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingTop: edges.includes('top') ? insets.top : 0,
  };

  return <View style={[styles.screen, insetStyle, style]} {...viewProps} />;
}

function createStyles({ colors }) {
  return {
    screen: { backgroundColor: colors.background, flex: 1 },
  };
}
