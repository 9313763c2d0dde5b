import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { TILE_COLORS } from './tileColors';

function createMapColors(colors, tileColors) {
  return {
    background: colors.background,
    sea: tileColors.sea,
    label: colors.text,
    restaurant: colors.accent,
    // The dark theme's green is the one that contrasts with the pin's icon.
    place: DARK_COLORS.success,
    pinIcon: colors.textOnAccent,
    cluster: colors.backgroundInverse,
    clusterText: colors.textInverse,
    ring: colors.textMuted,
    ringLabel: colors.textSecondary,
    ringFill: 'rgba(76, 141, 246, 0.06)',
    position: '#4C8DF6',
    positionHalo: 'rgba(76, 141, 246, 0.22)',
    positionOutline: '#FFFFFF',
  };
}

/** The colours of everything drawn over the tiles, by theme name. */
export const MAP_COLORS = {
  dark: createMapColors(DARK_COLORS, TILE_COLORS.dark),
  light: createMapColors(LIGHT_COLORS, TILE_COLORS.light),
};
