import { View } from 'react-native';

import { useStyles } from '../../theme/useStyles';
import { Icon } from '../graphics/Icon';
import { Thumbnail } from '../graphics/Thumbnail';
import { AppText } from '../text/AppText';

export const COVER_CELL_COUNT = 5;

/** A mosaic of one large and up to four small `items`. The last cell counts those that do not fit. */
export function CollectionCover({ items, totalCount = items.length, height = 164 }) {
  const styles = useStyles(createStyles);

  if (items.length === 0) {
    return (
      <View style={[styles.placeholder, { height }]}>
        <Icon name="albums-outline" size={36} tone="muted" />
      </View>
    );
  }

  const hasOverflow = totalCount > COVER_CELL_COUNT;
  const visibleItems = items.slice(0, hasOverflow ? COVER_CELL_COUNT - 1 : COVER_CELL_COUNT);
  const [largeCell, ...smallCells] = visibleItems.map(({ id, kind, imageUri }, index) => (
    <Thumbnail
      key={id}
      id={id}
      kind={kind}
      imageUri={imageUri}
      size={null}
      radius={0}
      iconSize={index === 0 || totalCount === 2 ? 36 : 20}
      style={styles.cell}
    />
  ));
  if (hasOverflow) {
    smallCells.push(
      <View key="overflow" style={[styles.cell, styles.placeholder]}>
        <AppText
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
        >{`+${totalCount - visibleItems.length}`}</AppText>
      </View>,
    );
  }
  const topCellCount = Math.floor(smallCells.length / 2);

  return (
    <View style={[styles.cover, { height }]}>
      {largeCell}
      {smallCells.length > 0 && (
        <View style={styles.column}>
          {topCellCount > 0 && <View style={styles.row}>{smallCells.slice(0, topCellCount)}</View>}
          <View style={styles.row}>{smallCells.slice(topCellCount)}</View>
        </View>
      )}
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return {
    cover: { flexDirection: 'row', gap: spacing.xxs },
    column: { flex: 1, gap: spacing.xxs },
    row: { flex: 1, flexDirection: 'row', gap: spacing.xxs },
    cell: { flex: 1 },
    placeholder: {
      alignItems: 'center',
      backgroundColor: colors.backgroundInset,
      justifyContent: 'center',
    },
  };
}
