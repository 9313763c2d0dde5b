import { isLinkInSentence, splitLines } from './caption.js';
import { findLink, WEB_SCHEME_PATTERN } from './findLink.js';
import { removeTitleNoise } from './titleNoise.js';
import { isPlaceKind } from '../kinds.js';
import { SHARED_TEXT_MAX_LENGTH, TITLE_MAX_LENGTH } from '../limits.js';

/** A map app shares a name, a rating, a category, an address and a phone number. */
const PLACE_MAX_LINE_COUNT = 5;
/** Fewer words, as in "Mamma Mia! <link>", are more often a name. */
const SENTENCE_MIN_WORD_COUNT = 4;

function isOwnSentence(line) {
  const hasAppWording = line.startsWith('Check out') || removeTitleNoise(line, []) !== line;
  return !hasAppWording && line.split(' ').length >= SENTENCE_MIN_WORD_COUNT;
}

function hasRemark(link, kind) {
  const lines = splitLines(`${link.textBefore} ${link.textAfter}`);
  return (
    lines.length > (isPlaceKind(kind) ? PLACE_MAX_LINE_COUNT : 1) ||
    lines.some((line) => line.length > TITLE_MAX_LENGTH) ||
    (isLinkInSentence(link) && lines.some(isOwnSentence))
  );
}

/**
 * Returns what a shared `text` of `kind` says beyond the fields of `parseSharedText`, or '': a
 * person's sentence, further lines or links, or text that is too long for a title.
 */
export function findRemark(text, kind) {
  const link = text.length <= SHARED_TEXT_MAX_LENGTH && findLink(text);
  if (!link) return text.trim().length > TITLE_MAX_LENGTH ? text : '';
  if (WEB_SCHEME_PATTERN.test(link.textAfter)) return text;
  if (!hasRemark(link, kind)) return '';

  // A link inside the text stays, so that its sentence still reads.
  const isLinkLast = splitLines(link.textAfter).length === 0;
  return isLinkLast ? link.textBefore.trim().replace(/ ?[:(]$/, '') : text;
}
