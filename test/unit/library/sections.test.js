import {
  EMPTY_LIBRARY_FILTER,
  flattenSections,
  listLibrarySections,
  SECTION_PREVIEW_ROW_COUNT,
} from '../../../src/domain/library';

const LIBRARY = {
  saves: [
    { title: 'Lisbon Story', kind: 'film', doneAt: 1 },
    { title: 'Lisbon Poets', kind: 'book', doneAt: null },
    { title: 'Tiles', kind: 'photo', doneAt: null },
  ],
  places: [
    { title: 'Lisbon Zoo', kind: 'place', doneAt: 1 },
    { title: 'Lisbon Grill', kind: 'restaurant', doneAt: null },
  ],
  collections: [{ title: 'Lisbon, slowly', itemIds: [] }],
};

function listTitlesBySection(filter) {
  const sections = listLibrarySections(LIBRARY, { ...EMPTY_LIBRARY_FILTER, ...filter });
  return Object.fromEntries(sections.map(({ name, rows }) => [name, rows.map((row) => row.title)]));
}

describe('listLibrarySections', () => {
  test('lists no places or collections without a query', () => {
    expect(listTitlesBySection({})).toEqual({ saves: ['Lisbon Story', 'Lisbon Poets', 'Tiles'] });
  });

  test('lists matching places and collections in their own sections', () => {
    expect(listTitlesBySection({ query: 'lisbon' })).toEqual({
      saves: ['Lisbon Story', 'Lisbon Poets'],
      places: ['Lisbon Zoo', 'Lisbon Grill'],
      collections: ['Lisbon, slowly'],
    });
  });

  test('limits a search to the selected kind', () => {
    expect(listTitlesBySection({ query: 'lisbon', kind: 'film' })).toEqual({
      saves: ['Lisbon Story'],
    });
  });

  test('excludes done items and photos with isNotDoneOnly', () => {
    expect(listTitlesBySection({ isNotDoneOnly: true })).toEqual({ saves: ['Lisbon Poets'] });
  });

  test('excludes visited places from a search with isNotDoneOnly', () => {
    expect(listTitlesBySection({ query: 'lisbon', isNotDoneOnly: true }).places).toEqual([
      'Lisbon Grill',
    ]);
  });
});

describe('flattenSections', () => {
  const rows = Array.from({ length: 8 }, (_, index) => ({ id: `item-${index}` }));
  const longSection = { name: 'saves', rows };
  const shortSection = { name: 'places', rows: [{ id: 'place-0' }] };

  function countLongSectionRows(entries) {
    return entries.filter((entry) => rows.includes(entry)).length;
  }

  test('shortens a section that would hide the next one', () => {
    const entries = flattenSections([longSection, shortSection], new Set());

    expect(countLongSectionRows(entries)).toBe(SECTION_PREVIEW_ROW_COUNT);
  });

  test('keeps every row of an expanded section', () => {
    const entries = flattenSections([longSection, shortSection], new Set(['saves']));

    expect(countLongSectionRows(entries)).toBe(rows.length);
  });

  test('keeps every row of the only section', () => {
    expect(countLongSectionRows(flattenSections([longSection], new Set()))).toBe(rows.length);
  });
});
