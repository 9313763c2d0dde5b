import { collapseWhitespace } from '../text.js';
import { decodeFormText } from './urls.js';

const MINOR_WORDS = new Set(
  'a an and at by de del der des di du et for in la le of on or the to und van von y'.split(' '),
);
const LETTER_PATTERN = /[a-z\u00c0-\uffff]/i;
// A UUID, an undecodable escape, or one token that mixes letters and digits.
const IDENTIFIER_PATTERN = /^[\da-f]{8}-[\da-f]{4}-|%[\da-f]{2}|^(?=\D*\d)[a-z\d.]+$/i;
const FILE_EXTENSION_PATTERN = /\.(?:s?html?|php|aspx?|pdf|md)$/i;
const ADJACENT_ID_PATTERN = /^\d{5,}[-_]|[-_](?=[a-f]*\d)[\da-f]{6,}$/gi;
const LOCALE_OR_PARAMETER_PATTERN = /^(?:\w\w|intl)[-_]\w\w$|=/;
const WIKI_PATH_PATTERN = /^\/wiki\/(.+)/;
const PATH_TITLE_MIN_WORDS = 2;

function splitSlug(slug) {
  // A slug that has underscores or spaces keeps its hyphens, as in "Spider-Man_2".
  const separatorPattern = /[_ ]/.test(slug) ? /_/g : /-/g;
  return collapseWhitespace(slug.replace(separatorPattern, ' ')).split(' ');
}

function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Turns a decoded slug such as `the-way-of-kings` into a name. Returns null for an identifier. */
export function formatSlug(slug) {
  if (!LETTER_PATTERN.test(slug) || IDENTIFIER_PATTERN.test(slug)) return null;
  const words = splitSlug(slug);
  if (slug !== slug.toLowerCase()) return words.join(' ');
  return words
    .map((word, index) => (index > 0 && MINOR_WORDS.has(word) ? word : capitalizeText(word)))
    .join(' ');
}

function formatHeadlineSlug(segment) {
  const slug = decodeFormText(segment)
    .replace(FILE_EXTENSION_PATTERN, '')
    .replace(ADJACENT_ID_PATTERN, '');
  if (IDENTIFIER_PATTERN.test(slug) || LOCALE_OR_PARAMETER_PATTERN.test(slug)) return null;
  const words = splitSlug(slug);
  const plainWordCount = words.filter((word) => !/\d|.[A-Z]/.test(word)).length;
  return plainWordCount >= PATH_TITLE_MIN_WORDS ? capitalizeText(words.join(' ')) : null;
}

/** Returns a title from the `path` of a site without a rule, or null if no segment has words. */
export function findPathTitle(path) {
  const wikiMatch = WIKI_PATH_PATTERN.exec(path);
  if (wikiMatch) return decodeFormText(wikiMatch[1].replace(/\+/g, '%2B')).replace(/_/g, ' ');
  for (const segment of path.split('/').reverse()) {
    const title = /[-_+%]/.test(segment) && formatHeadlineSlug(segment);
    if (title) return title;
  }
  return null;
}
