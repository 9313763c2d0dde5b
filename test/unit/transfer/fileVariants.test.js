import Papa from 'papaparse';

import { parseImportFile } from '../../../src/domain/import/parseImportFile';
import {
  createPocketFile,
  createTextFile,
  readFixture,
  readFixtureText,
} from '../../support/importFiles';

function rewriteRows(text, mapRows, options) {
  return Papa.unparse(mapRows(Papa.parse(text.trim(), { delimiter: ',' }).data), options);
}

const TABLE_VARIANTS = {
  semicolons: (text) => rewriteRows(text, (rows) => rows, { delimiter: ';' }),
  tabs: (text) => rewriteRows(text, (rows) => rows, { delimiter: '\t' }),
  'Excel’s sep= line': (text) => `sep=,\n${text}`,
  'an uppercase header': (text) => text.replace(/^.*/, (header) => header.toUpperCase()),
  'reversed columns': (text) => rewriteRows(text, (rows) => rows.map((cells) => cells.reverse())),
  'CRLF line endings': (text) => text.replaceAll('\n', '\r\n'),
  'CR line endings': (text) => text.replaceAll('\n', '\r'),
  'empty rows': (text) => `\n${text.replaceAll('\n', '\n\n,,\n')}`,
  'a title above the header': (text) => `My export; made in May\n\n${text}`,
};

describe.each([
  'goodreads.csv',
  'imdb.csv',
  'late_summer.csv',
  'mapstr.csv',
  'pocket.csv',
  'raindrop.csv',
  'watched.csv',
])('%s', (fileName) => {
  test.each(Object.entries(TABLE_VARIANTS))('gives the same result with %s', (_, rewriteText) => {
    const file = createTextFile(fileName, rewriteText(readFixtureText(fileName)));

    expect(parseImportFile(file)).toEqual(parseImportFile(readFixture(fileName)));
  });
});

describe.each(['bookmarks.html', 'goodreads.csv', 'saved-places.json'])('%s', (fileName) => {
  const expectedResult = parseImportFile(readFixture(fileName));

  test.each(['utf8', 'utf16le'])('gives the same result in %s with a BOM', (encoding) => {
    const bytes = Buffer.from(`\ufeff${readFixtureText(fileName)}`, encoding);

    expect(parseImportFile({ fileName, bytes })).toEqual(expectedResult);
  });

  test('is recognised under another name', () => {
    const file = createTextFile('download', readFixtureText(fileName));

    expect(parseImportFile(file).items).toEqual(expectedResult.items);
  });
});

test('skips only the rows whose letters are not valid UTF-8, and says so', () => {
  const bytes = Buffer.from(readFixtureText('imdb.csv'), 'latin1');

  expect(parseImportFile({ fileName: 'imdb.csv', bytes })).toMatchObject({
    items: [{ title: 'The Long Tide' }],
    skippedRows: [{ rowNumber: 2, reason: expect.stringContaining('Save the file as UTF-8') }],
  });
});

test('names a list whose own description is not valid UTF-8', () => {
  const bytes = Buffer.from('Cafés\nTitle,Note,URL\nTasca,,https://example.com/', 'latin1');

  expect(parseImportFile({ fileName: 'Porto.csv', bytes }).notices).toEqual([
    expect.stringContaining('“Porto” can’t be read'),
  ]);
});

test('says when a bookmarks file ends early', () => {
  const [text] = readFixtureText('bookmarks.html').split('<DD>');

  expect(parseImportFile(createTextFile('bookmarks.html', text)).notices).toEqual([
    expect.stringContaining('ends early'),
  ]);
});

test('splits a list of over 500 entries, in order', () => {
  const { items, collections } = parseImportFile(createPocketFile(1001));
  const itemIds = items.map((item) => item.id);

  expect(collections).toMatchObject([
    { title: 'reading', itemIds: itemIds.slice(0, 500) },
    { title: 'reading (2)', itemIds: itemIds.slice(500, 1000) },
    { title: 'reading (3)', itemIds: itemIds.slice(1000) },
  ]);
});

test('reads 20,000 rows', () => {
  expect(parseImportFile(createPocketFile(20_000)).items).toHaveLength(20_000);
});

test.each([
  ['an empty file', '', 'The file is empty.'],
  [
    'a table of something else',
    'name,email\nAna,ana@example.com',
    'needs a Title and a URL column',
  ],
  ['JSON of something else', '{"name":"Ana"}', 'isn’t an export that Findling knows'],
  [
    'a web page',
    '<html><a href="https://example.com">Home</a></html>',
    'isn’t an export that Findling knows',
  ],
  ['truncated JSON', readFixtureText('saved-places.json').slice(0, 200), 'looks damaged'],
  [
    'a table cut inside a quotation',
    'Title,URL\nA,https://example.com\n"B',
    'quotation mark in row 3',
  ],
])('refuses %s', (_, text, expectedMessage) => {
  expect(() => parseImportFile(createTextFile('file', text))).toThrow(expectedMessage);
});

test('refuses more than 50,000 rows', () => {
  expect(() => parseImportFile(createPocketFile(50_001))).toThrow('more than 50,000 rows');
});

test('refuses more than 50 MB of text', () => {
  const bytes = new Uint8Array(50 * 1024 * 1024 + 1);

  expect(() => parseImportFile({ fileName: 'big.csv', bytes })).toThrow('the limit is 50 MB');
});

test('merges the viewings of a film whose name has a no-break space in one row', () => {
  const text = readFixtureText('diary.csv').replace('Harbour Lights', 'Harbour\u00a0Lights');

  expect(parseImportFile(createTextFile('diary.csv', text)).items).toHaveLength(1);
});

test('removes control characters from a title', () => {
  const text = readFixtureText('diary.csv').replace('Harbour Lights', 'Harbour Lights\0');

  expect(parseImportFile(createTextFile('diary.csv', text)).items[0].title).toBe('Harbour Lights');
});

test('refuses a list of passwords', () => {
  const text = 'name,url,username,password,note\nBank,https://bank.example/,ana,secret,PIN 1234';

  expect(() => parseImportFile(createTextFile('logins.csv', text))).toThrow('holds passwords');
});

test('reads a table with a Kind column and a Google Maps link as a spreadsheet', () => {
  const text = 'Title,Kind,URL\nPiranesi,book,\nRamiro,restaurant,https://maps.google.com/?cid=1';

  expect(parseImportFile(createTextFile('saves.csv', text)).items).toMatchObject([
    { title: 'Piranesi', kind: 'book', comment: null },
    { title: 'Ramiro', kind: 'restaurant', comment: null },
  ]);
});

test('keeps the coordinates of a wide table with a Google Maps link', () => {
  const text =
    'Name,Date,Link,Address,Lat,Lng\nRamiro,,https://maps.google.com/?cid=1,,38.72,-9.13';

  expect(parseImportFile(createTextFile('trip.csv', text)).items).toMatchObject([
    { lat: 38.72, lng: -9.13 },
  ]);
});
