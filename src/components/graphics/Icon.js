import Ionicons from '@expo/vector-icons/Ionicons';

import { TONE_TOKENS } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

/** A decorative Ionicon. The control around it carries the accessibility label. */
export function Icon({ name, size = 20, tone = 'primary', style }) {
  const { colors } = useTheme();

  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[TONE_TOKENS[tone]]} style={style} />
  );
}
