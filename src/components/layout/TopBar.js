import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '../../hooks/useGoBack';
import { SIZES, SPACING } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';
import { FontScaleLimit } from '../text/FontScaleLimit';
import { Headline } from '../text/Headline';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

/** The top of a stack screen. `leading` is 'back', 'close' or 'none'; `children` replace `title`. */
export function TopBar({
  leading = 'back',
  onLeadingPress,
  title,
  trailing,
  isOverImage = false,
  style,
  children,
}) {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();

  return (
    <FontScaleLimit>
      <View style={[styles.bar, isOverImage && [styles.floating, { top: insets.top }], style]}>
        <View style={styles.side}>
          {leading !== 'none' && (
            <IconButton
              {...LEADING_BUTTONS[leading]}
              variant={isOverImage ? 'overImage' : 'outline'}
              onPress={onLeadingPress ?? goBack}
            />
          )}
        </View>
        <View style={styles.center}>
          {children ??
            (Boolean(title) && (
              <Headline variant="title" numberOfLines={1} isCentered>
                {title}
              </Headline>
            ))}
        </View>
        <View style={styles.side}>{trailing}</View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 11,
    pointerEvents: 'box-none',
  },
  floating: { left: 0, position: 'absolute', right: 0, zIndex: 1 },
  side: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
  },
  center: { flex: 1, pointerEvents: 'box-none' },
});
