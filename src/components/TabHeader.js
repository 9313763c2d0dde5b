import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Headline } from './Headline';
import { SPACING } from '../theme/metrics';

/** The top of a tab: `label` above the headline. `trailing` wraps below when it does not fit. */
export function TabHeader({ label, title, accent, trailing, style }) {
  return (
    <View style={[styles.header, style]}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.titleRow}>
        <Headline accent={accent} style={styles.title}>
          {title}
        </Headline>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 3, paddingBottom: 13, paddingHorizontal: SPACING.screen, paddingTop: 17 },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1, paddingVertical: 3 },
  trailing: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
});
