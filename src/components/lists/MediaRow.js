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
 * A boolean `isSelected` makes the row a checkbox.
 */
export function MediaRow({
  thumbnail,
  thumbnailSize,
  leading,
  title,
  meta,
  shouldWrapMeta = false,
  comment,
  trailing,
  onPress,
  isSelected,
  hasDivider = true,
  label = title,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const lineCount = useIsLargeText() ? 3 : 1;
  const isSelectable = isSelected !== undefined;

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
    <View style={[styles.row, hasDivider && styles.divided, style]}>
      {onPress ? (
        <Touchable
          label={label}
          role={isSelectable ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          accessibilityHint={joinTextContent([meta, comment])}
          onPress={onPress}
          style={styles.content}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

function createStyles({ colors, sizes, spacing }) {
  return {
    row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
    divided: { borderBottomColor: colors.border, borderBottomWidth: sizes.hairline },
    content: {
      alignItems: 'center',
      flex: 1,
      flexDirection: 'row',
      gap: 14,
      paddingVertical: spacing.md,
    },
    texts: { flex: 1, gap: spacing.xs },
  };
}
