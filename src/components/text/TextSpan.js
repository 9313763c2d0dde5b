import { Text } from 'react-native';

import { TONE_TOKENS } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

/** A run nested in AppText. It inherits everything except the given `tone` and `weight`. */
export function TextSpan({ tone, weight, style, ...textProps }) {
  const { colors, fonts } = useTheme();

  return (
    <Text
      style={[
        tone && { color: colors[TONE_TOKENS[tone]] },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
