import { foldText } from '../../functions/shared/text';

// Quotes separate words, so that the curly apostrophe typed on iOS finds a straight one.
const WORD_SEPARATOR_PATTERN = /[\s,'‘’"“”]+/;
const TITLE_TERMINATOR = '\f';

// Rows are immutable, so an edit invalidates only the key of the edited row.
const searchKeysByRow = new WeakMap();
// A look-up per row takes longer than the search itself, so each list also keeps its keys.
const searchKeysByList = new WeakMap();

function createSearchKey({ title, comment, description, address, url }) {
  // The regular expressions of parseWebUrl are too slow to run on every row.
  const host = url ? url.split('/', 3)[2].replace('www.', '') : '';
  return foldText(
    `${title}${TITLE_TERMINATOR}${comment ?? description ?? ''} ${address ?? ''} ${host}`,
  );
}

function cacheSearchKey(row) {
  const searchKey = createSearchKey(row);
  searchKeysByRow.set(row, searchKey);
  return searchKey;
}

function listSearchKeys(rows) {
  if (!searchKeysByList.has(rows)) {
    const searchKeys = rows.map((row) => searchKeysByRow.get(row) ?? cacheSearchKey(row));
    searchKeysByList.set(rows, searchKeys);
  }
  return searchKeysByList.get(rows);
}

/** Returns the greatest index at which one of `words` first occurs, or -1 if any is missing. */
function findLastWordIndex(searchKey, words) {
  let lastWordIndex = 0;
  for (let index = 0; index < words.length; index += 1) {
    const wordIndex = searchKey.indexOf(words[index]);
    if (wordIndex === -1) return -1;
    if (wordIndex > lastWordIndex) lastWordIndex = wordIndex;
  }
  return lastWordIndex;
}

export function splitQuery(query) {
  return foldText(query).split(WORD_SEPARATOR_PATTERN).filter(Boolean);
}

/**
 * Returns the items or collections that contain every word of `query`, ignoring case and accents.
 * Rows with all words in their title come first. A blank `query` returns `rows`.
 */
export function searchRows(rows, query) {
  const words = splitQuery(query);
  if (words.length === 0) return rows;

  const titleMatches = [];
  const otherMatches = [];
  const searchKeys = listSearchKeys(rows);
  for (let index = 0; index < rows.length; index += 1) {
    const searchKey = searchKeys[index];
    const lastWordIndex = findLastWordIndex(searchKey, words);
    if (lastWordIndex === -1) continue;
    if (lastWordIndex < searchKey.indexOf(TITLE_TERMINATOR)) titleMatches.push(rows[index]);
    else otherMatches.push(rows[index]);
  }
  return titleMatches.concat(otherMatches);
}
