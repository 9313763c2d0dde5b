import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { DURATIONS_MS, SIZES, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/useStyles';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../graphics/Icon';
import { SuccessStamp } from '../graphics/SuccessStamp';
import { AppText } from '../text/AppText';
import { FontScaleLimit } from '../text/FontScaleLimit';

const SHORT_TIMEOUT_MS = 3500;
const LONG_TIMEOUT_MS = 6000;
const ENTERING = FadeInDown.duration(DURATIONS_MS.fast);
const EXITING = FadeOut.duration(DURATIONS_MS.fast);

/** The message behind useToast. It clears the tab bar, a footer button and the keyboard. */
export function Toast({ message, variant = 'info', action, onHide }) {
  const styles = useStyles(createStyles);
  const bottomPadding = useBottomPadding();
  const keyboardHeight = useKeyboardHeight();
  const bottom = Math.max(bottomPadding, keyboardHeight + SPACING.md) + SIZES.tabBar;
  const timeoutMs = action || variant === 'error' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
  const [runAction] = useAction(async () => {
    onHide();
    await action.onPress();
  });
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onHide, timeoutMs);
    return () => clearTimeout(timer);
  }, [onHide, timeoutMs]);

  return (
    <View style={[styles.container, { bottom }]}>
      <FontScaleLimit>
        <Animated.View role="status" entering={ENTERING} exiting={EXITING} style={styles.toast}>
          {variant === 'success' && <SuccessStamp />}
          {variant === 'error' && <Icon name="alert-circle" size={22} tone="accentInverse" />}
          <AppText tone="inverse" weight="medium" numberOfLines={5} style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Touchable label={action.label} onPress={runAction} style={styles.action}>
              <AppText tone="accentInverse" weight="bold" isCentered>
                {action.label}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
      </FontScaleLimit>
    </View>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    container: {
      alignItems: 'center',
      left: spacing.screen,
      pointerEvents: 'box-none',
      position: 'absolute',
      right: spacing.screen,
    },
    toast: {
      alignItems: 'center',
      backgroundColor: colors.backgroundInverse,
      borderRadius: radii.card,
      boxShadow: `0 8px 24px ${colors.shadow}`,
      flexDirection: 'row',
      gap: spacing.md,
      maxWidth: 480,
      minHeight: sizes.button,
      paddingHorizontal: spacing.lg,
      width: '100%',
    },
    message: { flex: 1, marginVertical: spacing.md },
    action: { justifyContent: 'center', maxWidth: '40%' },
  };
}
