import { DONE_LABELS } from './itemText';
import { searchRows, splitQuery } from './search';

/** How many rows a section shows while other sections have matches too. */
export const SECTION_PREVIEW_ROW_COUNT = 5;

export const EMPTY_LIBRARY_FILTER = { query: '', kind: null, isNotDoneOnly: false };

export function hasSearchQuery({ query }) {
  return splitQuery(query).length > 0;
}

function isNotDone({ kind, doneAt }) {
  return doneAt === null && kind in DONE_LABELS;
}

function filterItems(items, { query, kind, isNotDoneOnly }) {
  const itemsOfKind = kind ? items.filter((item) => item.kind === kind) : items;
  return searchRows(isNotDoneOnly ? itemsOfKind.filter(isNotDone) : itemsOfKind, query);
}

/** Returns the `{ name, rows }` sections that have rows. Places and collections need a query. */
export function listLibrarySections({ saves, places, collections }, filter) {
  const isSearching = hasSearchQuery(filter);
  const canMatchCollections = isSearching && !filter.kind && !filter.isNotDoneOnly;
  return [
    { name: 'saves', rows: filterItems(saves, filter) },
    { name: 'places', rows: isSearching ? filterItems(places, filter) : [] },
    { name: 'collections', rows: canMatchCollections ? searchRows(collections, filter.query) : [] },
  ].filter(({ rows }) => rows.length > 0);
}

/**
 * Returns each section's heading followed by its rows. Among several sections, those that are not in
 * `expandedNames` are shortened, so that a long section does not hide the next one.
 */
export function flattenSections(sections, expandedNames) {
  const entryLists = sections.flatMap(({ name, rows }) => {
    const canExpand = sections.length > 1 && rows.length > SECTION_PREVIEW_ROW_COUNT;
    const isCollapsed = canExpand && !expandedNames.has(name);
    const heading = { id: name, isHeading: true, rowCount: rows.length, canExpand, isCollapsed };
    return [[heading], isCollapsed ? rows.slice(0, SECTION_PREVIEW_ROW_COUNT) : rows];
  });
  // concat copies whole arrays, where flat() visits each of up to 50,000 rows.
  return [].concat(...entryLists);
}

/** Returns 'heading', 'collection' or 'item' for an element of `flattenSections`. */
export function getEntryType(entry) {
  if (entry.isHeading) return 'heading';
  return entry.itemIds ? 'collection' : 'item';
}
