import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import { SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/useStyles';

/** The bar at the bottom of a screen. It clears the home indicator and moves up with the keyboard. */
export function ScreenFooter({ hasFade = false, ...viewProps }) {
  const styles = useStyles(createStyles);
  const paddingBottom = useBottomPadding();

  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - SPACING.md }}
      style={[styles.footer, hasFade && styles.fade, { paddingBottom }]}
      {...viewProps}
    />
  );
}

function createStyles({ colors, spacing }) {
  return {
    footer: {
      backgroundColor: colors.background,
      gap: spacing.sm,
      paddingHorizontal: spacing.screen,
      paddingTop: spacing.md,
    },
    fade: { boxShadow: `0 -7px 8px ${colors.background}` },
  };
}
