import { searchRows } from '../../../src/domain/search';

function searchTitles(rows, query) {
  return searchRows(rows, query).map((row) => row.title);
}

describe('searchRows', () => {
  test.each([
    ['botin', { title: 'Botín' }],
    ['BOTÍN', { title: 'botin' }],
    ['lodz', { title: 'Łódź' }],
    ['東京', { title: '東京物語' }],
    ['fect da', { title: 'Perfect Days' }],
    ['days perfect', { title: 'Perfect Days' }],
    ['howl’s', { title: "Howl's Moving Castle" }],
    ['c++ (', { title: 'A Tour of C++ (third edition)' }],
    ['sunday', { title: 'Perfect Days', comment: 'For a slow Sunday' }],
    ['sunday perfect', { title: 'Perfect Days', comment: 'For a slow Sunday' }],
    ['carmo', { title: 'Tasca', address: 'Largo do Carmo 4' }],
    ['imdb.com', { title: 'Heat', url: 'https://www.imdb.com/title/tt0113277/' }],
    ['example.org', { title: 'Home', url: 'https://example.org' }],
    ['foot', { title: 'Lisbon', description: 'Four days on foot' }],
  ])('finds %j in %j', (query, row) => {
    expect(searchRows([row], query)).toEqual([row]);
  });

  test.each([
    ['perfect nights', { title: 'Perfect Days' }],
    ['title', { title: 'Heat', url: 'https://www.imdb.com/title/tt0113277/' }],
    ['www', { title: 'Heat', url: 'https://www.imdb.com/title/tt0113277/' }],
    ['null', { title: 'Heat', comment: null, address: null, url: null }],
    ['heatwave', { title: 'Heat', comment: 'wave' }],
    ['.*', { title: 'Heat' }],
  ])('does not find %j in %j', (query, row) => {
    expect(searchRows([row], query)).toEqual([]);
  });

  test('puts title matches first and otherwise keeps the order', () => {
    const rows = [
      { title: 'Tasca', address: 'Lisbon' },
      { title: 'Lisbon Story' },
      { title: 'Verdes Anos', comment: 'Heard in Lisbon' },
      { title: 'Night Train to Lisbon' },
    ];

    expect(searchTitles(rows, 'lisbon')).toEqual([
      'Lisbon Story',
      'Night Train to Lisbon',
      'Tasca',
      'Verdes Anos',
    ]);
  });

  test('counts a row as a title match only when its title has every word', () => {
    const rows = [{ title: 'Lisbon', comment: 'A story' }, { title: 'Lisbon Story' }];

    expect(searchTitles(rows, 'story lisbon')).toEqual(['Lisbon Story', 'Lisbon']);
  });

  test('returns every row for a blank query', () => {
    const rows = [{ title: 'Heat' }];

    expect(searchRows(rows, '  ')).toBe(rows);
  });

  test('finds an edited row by its new title', () => {
    const row = { id: 'item-1', title: 'Heat' };
    searchRows([row], 'heat');

    expect(searchTitles([{ ...row, title: 'Thief' }], 'thief')).toEqual(['Thief']);
  });
});
