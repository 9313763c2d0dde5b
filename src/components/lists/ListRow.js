import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowPaddingContext } from './ListGroup';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACING } from '../../theme/metrics';
import { SelectionMark } from '../controls/SelectionMark';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../graphics/Icon';
import { AppText } from '../text/AppText';
import { joinTextContent } from '../text/joinTextContent';

/** A settings or menu row. A boolean `isSelected` makes it a radio button. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconTone = 'secondary',
  leading,
  value,
  trailing,
  onPress,
  isSelected,
  isDestructive = false,
  hasChevron = Boolean(onPress) && isSelected === undefined,
  label = title,
  style,
  ...touchableProps
}) {
  const paddingHorizontal = useContext(RowPaddingContext);
  const rowStyle = [styles.row, { paddingHorizontal }, style];
  const isSelectable = isSelected !== undefined;
  const isLargeText = useIsLargeText();

  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} tone={isDestructive ? 'danger' : iconTone} />}
      <View style={styles.texts}>
        <AppText weight="medium" tone={isDestructive ? 'danger' : 'primary'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
        {value != null && isLargeText && (
          <AppText variant="caption" tone="secondary">
            {value}
          </AppText>
        )}
      </View>
      {value != null && !isLargeText && (
        <AppText variant="caption" tone="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {isSelectable && <SelectionMark isSelected={isSelected} />}
      {hasChevron && <Icon name="chevron-forward" size={16} tone="muted" />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      label={label}
      role={isSelectable ? 'radio' : 'button'}
      aria-checked={isSelected}
      accessibilityHint={joinTextContent([value, subtitle])}
      onPress={onPress}
      style={rowStyle}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 14,
    minHeight: 48,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  value: { maxWidth: '36%' },
});
