import { useWindowDimensions, View } from 'react-native';

import { SelectionMark } from '../../components/controls/SelectionMark';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/graphics/Icon';
import { Thumbnail } from '../../components/graphics/Thumbnail';
import { CreditHandle } from '../../components/items/CreditHandle';
import { ItemStatus } from '../../components/items/ItemStatus';
import { useLinkInspection } from '../../components/items/useLinkInspection';
import { useThumbnail } from '../../components/items/useThumbnail';
import { AppText } from '../../components/text/AppText';
import { isFoundByOther } from '../../domain/items';
import { formatRelativeDay } from '../../domain/timeLabels';
import { KIND_ICONS, KIND_LABELS } from '../../theme/kinds';
import { RADII } from '../../theme/metrics';
import { useStyles } from '../../theme/useStyles';

const LARGE_TITLE_MAX_LENGTH = 36;
const LARGE_TITLE_MIN_WINDOW_WIDTH = 375;

/** An item in the grid. A boolean `isSelected` makes it a checkbox. */
export function ItemTile({ item, isSelected, ...touchableProps }) {
  const styles = useStyles(createStyles);
  const thumbnail = useThumbnail(item);
  const hasImage = Boolean(thumbnail.imageUri);
  const isSelectable = isSelected !== undefined;
  useLinkInspection(item);

  return (
    <View style={styles.tile}>
      <Touchable
        label={item.title}
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        accessibilityHint={KIND_LABELS[item.kind]}
        {...touchableProps}
      >
        <Thumbnail
          {...thumbnail}
          size={null}
          radius={RADII.card}
          iconSize={hasImage ? 32 : 0}
          style={styles.cover}
        >
          {!hasImage && <TextCover item={item} />}
          {isSelected && <View style={styles.selectedBorder} />}
          {isSelectable && (
            <SelectionMark
              isSelected={isSelected}
              style={[styles.mark, !isSelected && styles.unselectedMark]}
            />
          )}
        </Thumbnail>
        {hasImage && (
          <AppText variant="button" numberOfLines={2} style={styles.title}>
            {item.title}
          </AppText>
        )}
      </Touchable>
      <View style={styles.metaRow}>
        <AppText variant="label" style={styles.meta}>
          {KIND_LABELS[item.kind]} ·{' '}
          {isFoundByOther(item) ? <CreditHandle item={item} /> : formatRelativeDay(item.createdAt)}
        </AppText>
        <ItemStatus item={item} iconSize={14} />
      </View>
    </View>
  );
}

function TextCover({ item }) {
  const styles = useStyles(createStyles);
  const isLargeTitle =
    useWindowDimensions().width >= LARGE_TITLE_MIN_WINDOW_WIDTH &&
    item.title.length <= LARGE_TITLE_MAX_LENGTH;

  return (
    <View style={styles.textCover}>
      <AppText
        variant={isLargeTitle ? 'section' : 'title'}
        tone="onImage"
        numberOfLines={4}
        maxFontSizeMultiplier={1}
        style={isLargeTitle && styles.largeTitle}
      >
        {item.title}
      </AppText>
      <Icon name={KIND_ICONS[item.kind]} tone="onImage" />
    </View>
  );
}

function createStyles({ colors, radii, spacing }) {
  const fill = { inset: 0, position: 'absolute' };

  return {
    tile: { paddingVertical: spacing.sm },
    cover: { aspectRatio: 167 / 196 },
    title: { marginBottom: -spacing.xs, marginTop: spacing.sm },
    textCover: { ...fill, justifyContent: 'space-between', padding: 14 },
    largeTitle: { lineHeight: 25 },
    selectedBorder: {
      ...fill,
      borderColor: colors.accent,
      borderRadius: radii.card,
      borderWidth: 3,
    },
    mark: { bottom: 10, position: 'absolute', right: 10 },
    unselectedMark: { backgroundColor: colors.imageOverlay, borderColor: colors.textOnImage },
    metaRow: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.xs,
      marginTop: spacing.sm,
      minHeight: 17,
    },
    meta: { flex: 1, minWidth: 0 },
  };
}
