export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 22, xxl: 32, screen: 22 };

export const RADII = { thumbnail: 10, card: 16, sheet: 22, full: 999 };

export const SIZES = { hairline: 1, touchTarget: 44, button: 52, thumbnail: 56, tabBar: 62 };

export const DURATIONS_MS = { fast: 160, normal: 260, doubleTap: 350 };
