const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;
const SURROGATE_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** Lowercase letters that Unicode decomposition does not reduce to their base form. */
const BASE_LETTERS = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const SPECIAL_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Returns `text` in lowercase without accents, for comparing and searching. */
export function foldText(text) {
  const lowercaseText = text.toLowerCase();
  // normalize() is slow on Hermes.
  if (!NON_ASCII_PATTERN.test(lowercaseText)) return lowercaseText;
  return lowercaseText
    .normalize('NFD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(SPECIAL_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]);
}

/** Returns the first `maxLength` UTF-16 code units of `text`, without half a surrogate pair. */
export function truncateText(text, maxLength) {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
}

/** Returns `text` within `maxLength` UTF-16 code units, ending in an ellipsis if it was cut. */
export function shortenText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return `${truncateText(text, maxLength - 1).trimEnd()}…`;
}

/** Text that another app cut inside an emoji has no UTF-8 encoding, so Firestore cannot store it. */
export function removeLoneSurrogates(text) {
  return text.replace(SURROGATE_PATTERN, '$1');
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}
