import { Parser } from 'htmlparser2';

import { assertRowCountWithinLimit } from './errors';

const CHARACTERS_PER_STEP = 16_384;
const SIGNATURE_SEARCH_LENGTH = 4096;
/** Attributes that mark a browser's own top directories, which are not lists that the user made. */
const ROOT_DIRECTORY_ATTRIBUTES = ['personal_toolbar_folder', 'unfiled_bookmarks_folder'];

export function isBookmarksFile(text) {
  const opening = text.slice(0, SIGNATURE_SEARCH_LENGTH);
  return /^\s*</.test(opening) && /NETSCAPE-Bookmark-file|<dt>\s*<(a|h3)\b/i.test(opening);
}

/** DT, DD and P are never closed, so only DL tells which directory a link is in. */
function createBookmarkParser({ bookmarks, directoryStack }) {
  let nextDirectory = null;
  let lastBookmark = null;
  let textParts = null;

  return new Parser({
    onopentag(tagName, attributes) {
      if (tagName === 'h3') {
        textParts = [];
        const isRoot = ROOT_DIRECTORY_ATTRIBUTES.some((name) => name in attributes);
        nextDirectory = isRoot ? null : textParts;
        lastBookmark = null;
      } else if (tagName === 'dl') {
        directoryStack.push(nextDirectory?.join('') ?? '');
        nextDirectory = null;
        textParts = null;
      } else if (tagName === 'a') {
        textParts = [];
        const directory = directoryStack.at(-1) ?? '';
        lastBookmark = { attributes, directory, titleParts: textParts, noteParts: [] };
        bookmarks.push(lastBookmark);
      } else if (tagName === 'dd') {
        textParts = lastBookmark?.noteParts;
      } else if (tagName === 'dt') {
        textParts = null;
      }
    },
    ontext(text) {
      textParts?.push(text);
    },
    onclosetag(tagName) {
      if (tagName === 'dl') directoryStack.pop();
      if (tagName === 'a' || tagName === 'h3' || tagName === 'dl') textParts = null;
    },
  });
}

function mapBookmark({ attributes, directory, titleParts, noteParts }, index) {
  return {
    rowNumber: index + 1,
    title: titleParts.join(''),
    url: attributes.href?.trim(),
    comments: [noteParts.join('')],
    imageUrl: attributes['data-cover'],
    createdDate: attributes.add_date?.trim(),
    listTitles: [directory.replace(/^unsorted$/i, '')],
  };
}

/** Reads the Netscape bookmark format that every browser, and Raindrop, exports. */
export function* readBookmarks(fileName, text) {
  const bookmarks = [];
  const directoryStack = [];
  const parser = createBookmarkParser({ bookmarks, directoryStack });
  // Embedded favicons are most of a browser's file, and the parser visits every character.
  const html = text.replace(/ ICON="data:[^"]*"/gi, '');
  for (let offset = 0; offset < html.length; offset += CHARACTERS_PER_STEP) {
    parser.write(html.slice(offset, offset + CHARACTERS_PER_STEP));
    assertRowCountWithinLimit(fileName, bookmarks.length);
    yield offset / html.length;
  }
  const notice =
    directoryStack.length > 0
      ? `“${fileName}” ends early, so some bookmarks may be missing.`
      : null;
  parser.end();
  return { sourceName: 'Bookmarks', notice, entries: bookmarks.map(mapBookmark) };
}
