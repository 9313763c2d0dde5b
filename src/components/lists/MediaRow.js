import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../theme/useStyles';
import { SelectionMark } from '../controls/SelectionMark';
import { Touchable } from '../controls/Touchable';
import { Thumbnail } from '../graphics/Thumbnail';
import { AppText } from '../text/AppText';
import { joinTextContent } from '../text/joinTextContent';

/**
 * An item or a person in a list. `trailing` is outside the pressable area, so it may hold buttons.
 * With `isTrailingWide`, large text moves it below. A boolean `isSelected` makes the row a checkbox.
 */
export function MediaRow({
  thumbnail,
  thumbnailSize,
  leading,
  title,
  meta,
  shouldWrapMeta = false,
  comment,
  maxLineCount = 3,
  trailing,
  isTrailingWide = false,
  onPress,
  isSelected,
  hasDivider = true,
  label = title,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? maxLineCount : 1;
  const isStacked = isLargeText && isTrailingWide;
  const isSelectable = isSelected !== undefined;
  const contentStyle = [styles.content, isStacked ? styles.stackedContent : styles.inlineContent];

  const content = (
    <>
      {leading}
      {thumbnail && (
        <Thumbnail
          id={thumbnail.id}
          kind={thumbnail.kind}
          imageUri={thumbnail.imageUri}
          size={thumbnailSize}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="title" numberOfLines={lineCount}>
          {title}
        </AppText>
        {Boolean(meta) && (
          <AppText variant="label" numberOfLines={shouldWrapMeta ? undefined : lineCount}>
            {meta}
          </AppText>
        )}
        {Boolean(comment) && (
          <AppText variant="caption" tone="secondary" numberOfLines={lineCount}>
            {comment}
          </AppText>
        )}
      </View>
      {isSelectable && <SelectionMark isSelected={isSelected} />}
    </>
  );

  return (
    <View style={[isStacked ? styles.stackedRow : styles.row, hasDivider && styles.divided, style]}>
      {onPress ? (
        <Touchable
          label={label}
          role={isSelectable ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          accessibilityHint={joinTextContent([meta, comment])}
          onPress={onPress}
          style={contentStyle}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

function createStyles({ colors, sizes, spacing }) {
  return {
    row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
    stackedRow: { alignItems: 'flex-end', paddingBottom: spacing.md },
    divided: { borderBottomColor: colors.border, borderBottomWidth: sizes.hairline },
    content: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: 14,
      paddingVertical: spacing.md,
    },
    inlineContent: { flex: 1 },
    stackedContent: { alignSelf: 'stretch', paddingBottom: spacing.xs },
    texts: { flex: 1, gap: spacing.xs },
  };
}
