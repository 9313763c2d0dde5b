import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { createDamagedFileError } from './errors';
import { isBookmarksFile, readBookmarks } from './readBookmarks';
import { readGeoJson } from './readGeoJson';
import { readTable } from './readTable';
import { LIBRARY_FORMAT } from '../export/libraryJson';

function parseJson(fileName, text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createDamagedFileError(fileName, 'it’s incomplete or isn’t valid JSON', error);
  }
}

function* readText(fileName, text) {
  if (/^\s*\{/.test(text)) {
    const json = parseJson(fileName, text);
    if (json.format === LIBRARY_FORMAT) return { library: json, entries: [] };
    return Array.isArray(json.features) ? yield* readGeoJson(fileName, json) : null;
  }
  if (isBookmarksFile(text)) return yield* readBookmarks(fileName, text);
  return yield* readTable(fileName, text);
}

/**
 * Recognises a file by its content. Returns null for an unknown one, and otherwise a source:
 * `{ fileName, sourceName, entries }`, with, where they apply:
 * - `list`: the collection that the whole file stands for
 * - `notice`: a sentence for the preview
 * - `isSupplement`: its entries complete those of other files that have the same `matchKey`
 * - `library`: the content of Findling's own JSON
 */
export function* readTextFile({ fileName, bytes }) {
  // The WHATWG decode algorithm: UTF-8 unless a byte order mark says UTF-16.
  const source = yield* readText(fileName, legacyHookDecode(bytes));
  return source && { ...source, fileName };
}
