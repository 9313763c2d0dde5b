import { View } from 'react-native';

import { useStyles } from '../../theme/useStyles';

export const SHEET_GRABBER_HEIGHT = 25;

/** The `handleComponent` of a bottom sheet. */
export function SheetGrabber() {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.container}>
      <View style={styles.indicator} />
    </View>
  );
}

function createStyles({ colors, radii }) {
  return {
    container: { alignItems: 'center', height: SHEET_GRABBER_HEIGHT, paddingTop: 9 },
    indicator: {
      backgroundColor: colors.borderStrong,
      borderRadius: radii.full,
      height: 4,
      width: 40,
    },
  };
}
