import { StyleSheet, View } from 'react-native';

import { ITEM_KINDS } from '../../../functions/shared/kinds';
import { Thumbnail } from '../../components/graphics/Thumbnail';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { formatCount } from '../../domain/formatCount';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { memoizeByIdentity } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';

const countKinds = memoizeByIdentity((items) =>
  ITEM_KINDS.map((kind) => ({ kind, count: items.filter((item) => item.kind === kind).length }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count),
);

/** A tile for each kind among `items`, the most numerous first. */
export function KindCounts({ items }) {
  const tileStyle = [styles.tile, useIsLargeText() && styles.fullRow];

  return (
    <View style={styles.grid}>
      {countKinds(items).map(({ kind, count }) => {
        const label = formatCount(count, kind);
        const [number, noun] = label.split(' ');
        return (
          <Card key={kind} accessible label={label} isPadded={false} style={tileStyle}>
            <Thumbnail kind={kind} size={44} iconSize={20} />
            <View>
              <AppText variant="section">{number}</AppText>
              <AppText variant="label">{noun}</AppText>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    alignItems: 'center',
    flexBasis: 164,
    flexDirection: 'row',
    flexGrow: 1,
    flexWrap: 'wrap',
    gap: 10,
    padding: 10,
  },
  fullRow: { flexBasis: '100%' },
});
