import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { RADII, SIZES, SPACING } from './metrics';
import { FONT_FAMILIES, TYPOGRAPHY } from './typography';

const COMMON_TOKENS = {
  fonts: FONT_FAMILIES,
  radii: RADII,
  sizes: SIZES,
  spacing: SPACING,
  typography: TYPOGRAPHY,
};

export const DARK_THEME = { ...COMMON_TOKENS, name: 'dark', isDark: true, colors: DARK_COLORS };
export const LIGHT_THEME = { ...COMMON_TOKENS, name: 'light', isDark: false, colors: LIGHT_COLORS };
