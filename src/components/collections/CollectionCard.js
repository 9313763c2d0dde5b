import { StyleSheet, View } from 'react-native';

import { CollectionCover } from './CollectionCover';
import { SPACING } from '../../theme/metrics';
import { Icon } from '../graphics/Icon';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';

/** A collection in a list: its cover, `title` and the label line `meta`. */
export function CollectionCard({ title, meta, items, totalCount, ...cardProps }) {
  return (
    <Card label={title} accessibilityHint={meta} isPadded={false} {...cardProps}>
      <CollectionCover items={items} totalCount={totalCount} />
      <View style={styles.caption}>
        <View style={styles.texts}>
          <AppText variant="title" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="label">{meta}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: 18,
    paddingVertical: 13,
  },
  texts: { flex: 1, gap: SPACING.xs },
  title: { fontSize: 19, lineHeight: 24 },
});
