function definePalette(colors) {
  const [paper, glow, accent, light, mid, deep, ink] = colors.split(' ');
  return { paper, glow, accent, light, mid, deep, ink };
}

/** `light`, `mid`, `deep` and `ink` are one ramp; `glow` and `accent` contrast with it. */
export const PALETTES = {
  cobalt: definePalette('#F7F1E3 #F7CE5B #E8683A #A9CBE3 #4B85BE #1F4C8F #12254D'),
  dusk: definePalette('#FBEBD9 #FBB878 #EE6C5D #C58AAE #7F5A9B #45357A #1E1A42'),
  ember: definePalette('#FBEFD9 #F8C978 #2F7370 #F0A35E #D96B35 #983A22 #421B14'),
  lagoon: definePalette('#F6F2E2 #F9DC9C #EF7B4D #A3D2C2 #4FA396 #1F6A6B #0F3239'),
  olive: definePalette('#F6F0DA #F2D272 #DF7038 #BFCB8E #7C9B5C #3F6442 #1B3025'),
  peach: definePalette('#FDF1E1 #FBCB8E #DD5438 #F6B199 #6FA3A8 #33667A #1B3247'),
  rose: definePalette('#FCEBE2 #F9C9A0 #F2A33C #F0A0A0 #D4566A #8F2445 #3D1128'),
};
