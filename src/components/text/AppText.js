import { StyleSheet, Text } from 'react-native';

import { useMaxFontScale } from './FontScaleLimit';
import { TONE_TOKENS } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

/** All text in the app. `variant` is a key of TYPOGRAPHY and `tone` a key of TONE_TOKENS. */
export function AppText({
  variant = 'body',
  tone = variant === 'label' ? 'muted' : 'primary',
  weight,
  isCentered = false,
  style,
  ...textProps
}) {
  const { colors, fonts, typography } = useTheme();
  const maxFontScale = useMaxFontScale(variant);

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: colors[TONE_TOKENS[tone]] },
        weight && { fontFamily: fonts[weight] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
