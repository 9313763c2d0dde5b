import { cleanTitleLine, isOwnSiteName, removeTitleNoise } from './titleNoise.js';

// Letters and digits of any script: everything but punctuation, symbols and emoji.
const WORD_CHARACTER_PATTERN = /[a-z\d\u00c0-\u1fff\u3040-\ud7ff]/i;
const OTHER_LINK_PATTERN = /\b(?:https?:\/\/|(?:Location: )?geo:|ge0:\/\/|om:\/\/)\S*/gi;
const LEADING_PUNCTUATION_PATTERN = /^[\s)\]>”»」】.,;:!?，。|–—-]+/;
const TRAILING_PUNCTUATION_PATTERN = /(?:[\s([<“«「【,;:：|–—-]|\s["']){1,8}$/;
const SENTENCE_LEAD_IN_PATTERN = /[:：?!(] ?$/;
const PHONE_OR_RATING_PATTERN = /^[+(]?[\d ().-]{7,}$|[★☆⭐]/;
const EMPTY_CAPTION = { title: null, address: null, category: null, isRemark: false };

/** Google Maps writes "Name · Address" in its share texts and page titles. */
export const NAME_ADDRESS_SEPARATOR = ' · ';

/** Returns the lines of `text` that have words, without other links. */
export function splitLines(text) {
  return text
    .replace(OTHER_LINK_PATTERN, '')
    .split(/[\r\n]+/)
    .map(cleanTitleLine)
    .filter((line) => WORD_CHARACTER_PATTERN.test(line));
}

/** Returns whether the link is part of a sentence, such as "You have to see this: <link>". */
export function isLinkInSentence({ textBefore, textAfter }) {
  const lineBefore = textBefore.slice(textBefore.lastIndexOf('\n') + 1);
  const lineAfter = textAfter.split('\n')[0].trim();
  return SENTENCE_LEAD_IN_PATTERN.test(lineBefore) || lineAfter !== '';
}

/**
 * Reads the text around a link into `{ title, address, category, isRemark }`. Map apps share a name,
 * an address and a category such as "Seafood restaurant" on separate lines. `isRemark` means that
 * the title is a person's words and not a name.
 */
export function parseCaption(link, { isPlace, ownNames }) {
  if (!link.textBefore && !link.textAfter) return EMPTY_CAPTION;
  const linesBefore = splitLines(link.textBefore.replace(TRAILING_PUNCTUATION_PATTERN, ''));
  const linesAfter = splitLines(link.textAfter.replace(LEADING_PUNCTUATION_PATTERN, ''));
  const [title = null, ...detailLines] = (linesBefore.length > 0 ? linesBefore : linesAfter)
    .map((line) => removeTitleNoise(line, ownNames))
    .flatMap((line) => (isPlace ? line.split(NAME_ADDRESS_SEPARATOR) : line))
    .filter((line) => line && !isOwnSiteName(line, ownNames));
  const addressLines = detailLines.filter(
    (line) => isPlace && /[\d,]/.test(line) && !PHONE_OR_RATING_PATTERN.test(line),
  );
  const ratingIndex = detailLines.findIndex((line) => line.includes('★'));
  const category = ratingIndex >= 0 ? (detailLines[ratingIndex + 1] ?? null) : null;
  return {
    title,
    address: addressLines.join(', ') || null,
    category,
    isRemark: isLinkInSentence(link),
  };
}
