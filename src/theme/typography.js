// Each weight is its own family, because Android ignores fontWeight on a font loaded at run time.
export const FONT_FAMILIES = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  bold: 'Geist_700Bold',
  extrabold: 'Geist_800ExtraBold',
  mono: 'GeistMono_500Medium',
};

const { regular, semibold, bold, extrabold, mono } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: extrabold, fontSize: 38, lineHeight: 43, letterSpacing: -0.8 },
  headline: { fontFamily: extrabold, fontSize: 32, lineHeight: 38, letterSpacing: -0.7 },
  subheadline: { fontFamily: extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  section: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  input: { fontFamily: regular, fontSize: 18, lineHeight: 24 },
  bodyLarge: { fontFamily: regular, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 19 },
  label: {
    fontFamily: mono,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  code: { fontFamily: mono, fontSize: 26, lineHeight: 32 },
};

/** The largest text size of iOS below its accessibility sizes. */
export const FIXED_AREA_MAX_FONT_SCALE = 1.35;

/** Text that is already large scales less, as it does in the system's own text styles. */
export function getMaxFontScale(variant) {
  const { fontSize } = TYPOGRAPHY[variant];
  if (fontSize >= TYPOGRAPHY.subheadline.fontSize) return 1.3;
  return fontSize >= TYPOGRAPHY.section.fontSize ? 1.5 : 2;
}
