import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { AppText } from '../text/AppText';

/** The monospace label above a list, with an optional `trailing` control. */
export function SectionHeader({ title, trailing, style }) {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="label" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1, paddingVertical: SPACING.sm },
});
