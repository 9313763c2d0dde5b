import Svg, { Path } from 'react-native-svg';

import { LOGO_PATH, LOGO_VIEW_BOX_SIZE } from '../../theme/logo';
import { useTheme } from '../../theme/ThemeProvider';

/** The Findling mark, in the accent colour. */
export function Logo({ size = LOGO_VIEW_BOX_SIZE }) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}>
      <Path d={LOGO_PATH} fill={colors.accent} />
    </Svg>
  );
}
