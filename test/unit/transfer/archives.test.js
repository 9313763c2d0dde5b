import { parseImportFile } from '../../../src/domain/import/parseImportFile';
import { createArchive, listTitles, readFixtureText } from '../../support/importFiles';

const MEGABYTE = 1024 * 1024;
const FILM_HEADER = 'Date,Name,Year,Letterboxd URI';
const DIRECTORY_HEADER_LENGTH = 46;
const ORIGINAL_SIZE_OFFSET = 24;

/** Overwrites the expanded size that the archive's central directory lists for `path`. */
function setListedSize(archive, path, sizeBytes) {
  const buffer = Buffer.from(archive.bytes.buffer);
  buffer.writeUInt32LE(
    sizeBytes,
    buffer.lastIndexOf(path) - DIRECTORY_HEADER_LENGTH + ORIGINAL_SIZE_OFFSET,
  );
}

describe('a Letterboxd archive', () => {
  const { items, collections } = parseImportFile(
    createArchive({
      'profile.csv': 'Date Joined,Username,Website\n2020-01-01,ana,https://example.com',
      'diary.csv': readFixtureText('diary.csv'),
      'reviews.csv': `${FILM_HEADER},Rating,Review,Watched Date\n2024-02-03,Harbour Lights,2019,https://boxd.it/dd0001,4.5,<b>Glorious.</b>,2024-01-28`,
      'watched.csv': readFixtureText('watched.csv'),
      'ratings.csv': `${FILM_HEADER},Rating\n2024-01-16,Harbour Lights,1962,https://boxd.it/aa01,4`,
      'watchlist.csv': `${FILM_HEADER}\n2024-03-01,The Long Tide,1998,https://boxd.it/aa04`,
      'lists/slow-sundays.csv': readFixtureText('letterboxd-list.csv'),
      'deleted/diary.csv': `${FILM_HEADER},Watched Date\n2024-01-01,Regret,2001,https://boxd.it/dd0009,2024-01-01`,
    }),
  );

  test('gives one item for each film that was not deleted', () => {
    expect(items.map((item) => item.url)).toEqual(
      ['aa01', 'aa02', 'aa03', 'aa04'].map((id) => `https://boxd.it/${id}`),
    );
  });

  test('marks only the watched films as done', () => {
    expect(items.map((item) => item.isDone)).toEqual([true, true, true, false]);
  });

  test('takes the day of the first viewing from the diary', () => {
    expect(new Date(items[1].doneAt)).toEqual(new Date('2024-01-28T00:00'));
  });

  test('adds a review to its film', () => {
    expect(items[1].comment).toBe('2019\nGlorious.');
  });

  test('points a list at the films of the other files', () => {
    expect(collections).toMatchObject([
      { title: 'Slow Sundays', itemIds: [items[2].id, items[3].id] },
    ]);
  });
});

describe('a Takeout archive', () => {
  const { items, collections, skippedRows } = parseImportFile(
    createArchive({
      'Takeout/archive_browser.html': '<html><a href="https://example.com">Help</a></html>',
      'Takeout/Maps (your places)/Saved Places.json': readFixtureText('saved-places.json'),
      'Takeout/Maps/Commute routes.json': '{"trips":[]}',
      'Takeout/Saved/Lisbon.csv': readFixtureText('Lisbon.csv'),
      'Takeout/Saved/Cafés.csv': readFixtureText('Lisbon.csv'),
      'Takeout/Saved/Empty.csv': '',
      'Takeout/Photos/beach.jpg': 'not text',
      '__MACOSX/Takeout/Saved/._Lisbon.csv': readFixtureText('Lisbon.csv'),
    }),
  );

  test('makes a collection of each list and none of macOS metadata', () => {
    expect(listTitles(collections)).toEqual(['Lisbon', 'Cafés']);
  });

  test('imports a place that is in two lists once', () => {
    expect(items).toHaveLength(6);
  });

  test('does not report unrelated files', () => {
    expect(skippedRows).toEqual([]);
  });
});

test.each([
  ['broken.json', '{"features":[', 'looks damaged'],
  ['inner.zip', 'PK', 'Import it on its own'],
])('lists %s as skipped and imports the other files', (path, text, expectedReason) => {
  const archive = createArchive({ [path]: text, 'pocket.csv': readFixtureText('pocket.csv') });

  expect(parseImportFile(archive)).toMatchObject({
    sourceNames: ['Pocket'],
    skippedRows: [
      { fileName: path, rowNumber: null, reason: expect.stringContaining(expectedReason) },
    ],
  });
});

test('lists one oversized file as skipped without expanding it', () => {
  const archive = createArchive(
    { 'Records.json': '{}', 'pocket.csv': readFixtureText('pocket.csv') },
    { level: 0 },
  );
  setListedSize(archive, 'Records.json', 900 * MEGABYTE);

  expect(parseImportFile(archive).skippedRows).toMatchObject([
    { fileName: 'Records.json', reason: 'It’s over the limit of 50 MB.' },
  ]);
});

test('refuses files that together expand beyond the text limit', () => {
  const archive = createArchive({ 'a.csv': 'a', 'b.csv': 'b' }, { level: 0 });
  setListedSize(archive, 'a.csv', 30 * MEGABYTE);
  setListedSize(archive, 'b.csv', 30 * MEGABYTE);

  expect(() => parseImportFile(archive)).toThrow('holds 60 MB, and the limit is 50 MB');
});

test('refuses an entry that understates its size', () => {
  const archive = createArchive({ 'goodreads.csv': readFixtureText('goodreads.csv') });
  setListedSize(archive, 'goodreads.csv', 10);

  expect(() => parseImportFile(archive)).toThrow('looks damaged');
});

test('refuses a truncated archive', () => {
  const { fileName, bytes } = createArchive({ 'pocket.csv': readFixtureText('pocket.csv') });

  expect(() => parseImportFile({ fileName, bytes: bytes.slice(0, -30) })).toThrow('looks damaged');
});

test('refuses an archive without an export', () => {
  expect(() => parseImportFile(createArchive({ 'notes.txt': 'Milk' }))).toThrow('no saves inside');
});

test('takes the bookmarks of a Safari archive and skips its passwords', () => {
  const archive = createArchive({
    'Bookmarks.html':
      '<!DOCTYPE NETSCAPE-Bookmark-file-1><DT><A HREF="https://example.org/">Essay</A>',
    'Passwords.csv': 'Title,URL,Username,Password\nBank (ana),https://bank.example/,ana,secret',
  });

  expect(parseImportFile(archive)).toMatchObject({
    items: [{ title: 'Essay' }],
    skippedRows: [{ title: 'Passwords.csv', reason: expect.stringContaining('holds passwords') }],
  });
});
