import { parseImportFile } from '../../../src/domain/import/parseImportFile';
import { createTextFile, listTitles, readFixture } from '../../support/importFiles';

function parseLines(...lines) {
  return parseImportFile(createTextFile('export.csv', lines.join('\n')));
}

describe('browser bookmarks', () => {
  const { items, collections, skippedRows } = parseImportFile(readFixture('bookmarks.html'));

  test('reads a bookmark with its entities, its note and its date in seconds', () => {
    expect(items[0]).toMatchObject({
      title: 'Tides & currents',
      url: 'https://example.com/tides?port=1&day=2',
      comment: 'Read before Sunday',
      createdAt: 1_700_000_000_000,
    });
  });

  test('files each bookmark in its own directory despite unclosed tags', () => {
    expect(collections).toMatchObject([
      { title: 'Sailing', itemIds: [items[0].id, items[2].id] },
      { title: 'Sea films', itemIds: [items[1].id] },
    ]);
  });

  test('detects the kind from the link', () => {
    expect(items[1].kind).toBe('film');
  });

  test('skips a Firefox place: entry', () => {
    expect(skippedRows).toMatchObject([
      { title: 'Most Visited', reason: 'Its link isn’t a web address.' },
    ]);
  });

  test('leaves the date unknown when there is none, as in Safari', () => {
    expect(items[2].createdAt).toBeNull();
  });
});

describe('Pocket', () => {
  const { items, collections } = parseImportFile(readFixture('pocket.csv'));

  test('reads the title, link and date', () => {
    expect(items[0]).toMatchObject({
      title: 'Tides, explained',
      url: 'https://example.com/tides',
      createdAt: 1_700_000_000_000,
    });
  });

  test('marks an archived article as done', () => {
    expect(items.map((item) => item.isDone)).toEqual([true, false, false]);
  });

  test('replaces a title that is only the URL by a provisional one', () => {
    expect(items[1]).toMatchObject({ title: 'How to fold a map', isTitleCustom: false });
  });

  test('turns tags into collections', () => {
    expect(listTitles(collections)).toEqual(['sailing', 'long reads']);
  });

  test('shortens a title over 200 characters', () => {
    const result = parseLines('title,url,time_added', `${'a'.repeat(300)},https://example.com/,`);

    expect(result.items[0].title).toBe(`${'a'.repeat(199)}…`);
  });
});

describe('Raindrop', () => {
  const { items, collections } = parseImportFile(readFixture('raindrop.csv'));

  test('reads the note, cover and date', () => {
    expect(items[0]).toMatchObject({
      comment: 'Read before Sunday',
      imageUrl: 'https://example.com/tides.jpg',
      createdAt: Date.parse('2023-05-14T10:20:30Z'),
    });
  });

  test('makes collections of the folder and tags columns, but not of Unsorted', () => {
    expect(listTitles(collections)).toEqual(['Sailing', 'sea', 'how-to']);
  });

  test('is recognised without the folder column', () => {
    const result = parseLines(
      'id,title,note,excerpt,url,tags,created',
      '1,Tides,,,https://example.com/,,',
    );

    expect(result).toMatchObject({ sourceNames: ['Raindrop'], items: [{ title: 'Tides' }] });
  });
});

describe('any table with a title and a link', () => {
  test.each([
    ['https://example.com/wiki/Help!', 'https://example.com/wiki/Help!'],
    ['https://example.com/tide table.pdf', 'https://example.com/tide%20table.pdf'],
    ['www.example.com/tides', 'https://www.example.com/tides'],
  ])('reads the link %s as %s', (url, expectedUrl) => {
    expect(parseLines('Link,Name', `${url},Tides`).items[0].url).toBe(expectedUrl);
  });

  test.each([
    ['Tides,,', 'It has no link.'],
    ['Tides,javascript:open(https://example.com),', 'Its link isn’t a web address.'],
    ['Tides,https://example.com/b,soon', '“soon” isn’t a date. Write it like 2024-12-31.'],
    ['Tides,https://example.com/b,2024-01-15,extra', 'It has more columns than the header.'],
    ['Tides,https://example.com/a?utm_source=mail,', 'It repeats row 2.'],
  ])('skips the row %s and imports the rest', (line, reason) => {
    const result = parseLines(
      'Title,URL,Date',
      'First,https://example.com/a,',
      line,
      'Last,https://example.com/z,',
    );

    expect(result).toMatchObject({
      items: [{ title: 'First' }, { title: 'Last' }],
      skippedRows: [{ fileName: 'export.csv', rowNumber: 3, title: 'Tides', reason }],
    });
  });
});
