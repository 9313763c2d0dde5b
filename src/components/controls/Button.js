import { ActivityIndicator } from 'react-native';

import { Touchable } from './Touchable';
import { TONE_TOKENS } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { useStyles } from '../../theme/useStyles';
import { Icon } from '../graphics/Icon';
import { AppText } from '../text/AppText';

const VARIANT_TONES = {
  primary: 'onAccent',
  secondary: 'primary',
  inverse: 'inverse',
  danger: 'inverse',
  text: 'accent',
  label: 'accent',
};

const ICON_SIZES = { large: 18, small: 16 };

/** A pill button. `variant` is a key of VARIANT_TONES; `size` is 'large' or 'small'. */
export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const tone = VARIANT_TONES[variant];
  const textVariant = variant === 'label' ? 'label' : 'button';

  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDisabled={isDisabled}
      style={[styles.button, styles[size], styles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[TONE_TOKENS[tone]]} />}
      {!isLoading && icon && <Icon name={icon} size={ICON_SIZES[size]} tone={tone} />}
      <AppText
        variant={textVariant}
        tone={tone}
        isCentered
        style={[styles.title, size === 'small' && textVariant === 'button' && styles.smallTitle]}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={ICON_SIZES[size]} tone={tone} />}
    </Touchable>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    button: {
      alignItems: 'center',
      borderRadius: radii.full,
      flexDirection: 'row',
      justifyContent: 'center',
      maxWidth: '100%',
      paddingVertical: spacing.sm,
    },
    large: { gap: spacing.sm, minHeight: sizes.button, paddingHorizontal: spacing.xl },
    small: { gap: 6, paddingHorizontal: spacing.lg },
    primary: { backgroundColor: colors.accent, paddingHorizontal: spacing.xl },
    secondary: { borderColor: colors.borderStrong, borderWidth: sizes.hairline },
    inverse: { backgroundColor: colors.backgroundInverse },
    danger: { backgroundColor: colors.danger },
    text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
    label: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
    title: { flexShrink: 1 },
    smallTitle: { fontSize: 14 },
  };
}
