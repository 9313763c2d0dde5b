import { DARK_COLORS, KIND_GRADIENTS, LIGHT_COLORS } from '../../../src/theme/colors';

const WCAG_AA_RATIO = 4.5;

const TEXT_TOKENS = [
  'text',
  'textSecondary',
  'textMuted',
  'textAccent',
  'success',
  'warning',
  'danger',
];
const BACKGROUND_TOKENS = ['background', 'backgroundInset', 'surface'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => BACKGROUND_TOKENS.map((background) => [text, background])),
  ['textOnAccent', 'accent'],
  ['textInverse', 'backgroundInverse'],
  ['textInverse', 'danger'],
  ['textAccentInverse', 'backgroundInverse'],
];

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('both themes define the same tokens', () => {
  expect(Object.keys(LIGHT_COLORS)).toEqual(Object.keys(DARK_COLORS));
});

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('the %s theme', (_name, colors) => {
  test.each(TOKEN_PAIRS)('%s on %s meets WCAG AA', (textToken, backgroundToken) => {
    const ratio = getContrastRatio(colors[textToken], colors[backgroundToken]);

    expect(ratio).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});

test.each(Object.entries(KIND_GRADIENTS))(
  'textOnImage meets WCAG AA at the middle of the %s gradient',
  (_kind, [, middleColor]) => {
    const ratio = getContrastRatio(DARK_COLORS.textOnImage, middleColor);

    expect(ratio).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  },
);
