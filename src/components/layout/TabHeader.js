import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme/metrics';
import { AppText } from '../text/AppText';
import { FontScaleLimit } from '../text/FontScaleLimit';
import { Headline } from '../text/Headline';

/** The top of a tab: `label` above the headline. `trailing` wraps below when it does not fit. */
export function TabHeader({ label, labelTrailing, title, accent, trailing }) {
  return (
    <FontScaleLimit>
      <View style={styles.header}>
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {labelTrailing}
        </View>
        <View style={styles.titleRow}>
          <Headline accent={accent} style={styles.title}>
            {title}
          </Headline>
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 13, paddingHorizontal: SPACING.screen, paddingTop: 2 },
  // The row is as high as a touch target, and overlaps the padding above the headline.
  labelRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'space-between',
    marginBottom: -SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  label: { flexShrink: 0, maxWidth: '100%', paddingVertical: SPACING.md },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  title: { flexShrink: 1, paddingVertical: 3 },
  trailing: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
});
