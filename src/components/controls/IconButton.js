import { ActivityIndicator } from 'react-native';

import { Touchable } from './Touchable';
import { TONE_TOKENS } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { useStyles } from '../../theme/useStyles';
import { Icon } from '../graphics/Icon';
import { UnreadDot } from '../status/UnreadDot';

const VARIANT_TONES = {
  outline: 'primary',
  surface: 'primary',
  accent: 'onAccent',
  overImage: 'onImage',
  plain: 'muted',
};

/** A round 44 pt button. `variant` is a key of VARIANT_TONES. */
export function IconButton({
  icon,
  label,
  variant = 'outline',
  tone = VARIANT_TONES[variant],
  iconSize = 20,
  hasUnread = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <Touchable
      label={hasUnread ? `${label}, unread` : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDisabled={isDisabled}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[TONE_TOKENS[tone]]} />
      ) : (
        <Icon name={icon} size={iconSize} tone={tone} />
      )}
      {hasUnread && <UnreadDot style={styles.unreadDot} />}
    </Touchable>
  );
}

function createStyles({ colors, radii, sizes }) {
  const outline = { borderColor: colors.borderStrong, borderWidth: sizes.hairline };

  return {
    button: {
      alignItems: 'center',
      borderRadius: radii.full,
      height: sizes.touchTarget,
      justifyContent: 'center',
      width: sizes.touchTarget,
    },
    outline,
    surface: { ...outline, backgroundColor: colors.surface },
    accent: { backgroundColor: colors.accent },
    overImage: {
      ...outline,
      backgroundColor: colors.surfaceOnImage,
      borderColor: colors.borderOnImage,
    },
    unreadDot: { position: 'absolute', right: -1, top: -1 },
  };
}
