import { StyleSheet } from 'react-native';
// React Native's own ScrollView loses the gesture to a surrounding sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '../../theme/metrics';

/** Chips that scroll sideways to both screen edges. Its parent has the screen padding. */
export function ChipRow({ label, style, ...scrollViewProps }) {
  return (
    <ScrollView
      horizontal
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});
