import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { CreditHandle } from '../../components/items/CreditHandle';
import { ItemStatus } from '../../components/items/ItemStatus';
import { useLinkInspection } from '../../components/items/useLinkInspection';
import { useThumbnail } from '../../components/items/useThumbnail';
import { SelectionMark } from '../../components/SelectionMark';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { isFoundByOther } from '../../domain/items';
import { formatRelativeDay } from '../../domain/timeLabels';
import { DARK_COLORS } from '../../theme/colors';
import { KIND_ICONS, KIND_LABELS } from '../../theme/kinds';
import { RADII } from '../../theme/metrics';
import { useStyles } from '../../theme/useStyles';

const SCRIM_COLORS = [
  DARK_COLORS.backgroundTransparent,
  DARK_COLORS.backdrop,
  DARK_COLORS.backdrop,
];

/** An item in the grid. A boolean `isSelected` makes it a checkbox. */
export function ItemTile({ item, isSelected, ...touchableProps }) {
  const styles = useStyles(createStyles);
  const thumbnail = useThumbnail(item);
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
        <Thumbnail {...thumbnail} size={null} radius={RADII.card} iconSize={0} style={styles.cover}>
          {thumbnail.imageUri ? <ImageCaption item={item} /> : <TextCover item={item} />}
          {isSelected && <View style={styles.selectedBorder} />}
          {isSelectable && (
            <SelectionMark
              isSelected={isSelected}
              style={[styles.mark, !isSelected && styles.unselectedMark]}
            />
          )}
        </Thumbnail>
      </Touchable>
      <View style={styles.metaRow}>
        <AppText variant="label" numberOfLines={1} style={styles.meta}>
          {KIND_LABELS[item.kind]} ·{' '}
          {isFoundByOther(item) ? <CreditHandle item={item} /> : formatRelativeDay(item.createdAt)}
        </AppText>
        <ItemStatus item={item} iconSize={14} />
      </View>
    </View>
  );
}

function ImageCaption({ item }) {
  const styles = useStyles(createStyles);

  return (
    <LinearGradient colors={SCRIM_COLORS} style={styles.caption}>
      <AppText variant="button" weight="bold" tone="onImage" numberOfLines={2}>
        {item.title}
      </AppText>
    </LinearGradient>
  );
}

function TextCover({ item }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.textCover}>
      <AppText
        variant="section"
        tone="onImage"
        numberOfLines={4}
        maxFontSizeMultiplier={1}
        style={styles.coverTitle}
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
    caption: {
      bottom: 0,
      left: 0,
      padding: spacing.md,
      paddingRight: 36,
      paddingTop: spacing.xxl,
      position: 'absolute',
      right: 0,
    },
    textCover: { ...fill, justifyContent: 'space-between', padding: 14 },
    coverTitle: { lineHeight: 25 },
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
    meta: { flex: 1 },
  };
}
