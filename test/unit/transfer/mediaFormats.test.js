import { parseImportFile } from '../../../src/domain/import/parseImportFile';
import {
  createTextFile,
  listTitles,
  readFixture,
  readFixtureText,
} from '../../support/importFiles';

function getLocalTime(day) {
  return new Date(`${day}T00:00`).getTime();
}

function parseEditedFixture(fileName, searchValue, replacement) {
  return parseImportFile(
    createTextFile(fileName, readFixtureText(fileName).replace(searchValue, replacement)),
  );
}

describe('Letterboxd', () => {
  function parseFilmsAs(fileName) {
    return parseImportFile(createTextFile(fileName, readFixtureText('watched.csv')));
  }

  test('marks the films of watched.csv as done', () => {
    expect(parseFilmsAs('watched.csv').items[0]).toMatchObject({
      kind: 'film',
      isDone: true,
      doneAt: getLocalTime('2024-01-15'),
    });
  });

  test('leaves the films of watchlist.csv to be watched', () => {
    expect(parseFilmsAs('watchlist.csv').items[0]).toMatchObject({ isDone: false, doneAt: null });
  });

  test('says how it reads a file that has neither name', () => {
    expect(parseFilmsAs('export.csv').notices).toEqual([
      expect.stringContaining('read as a watchlist'),
    ]);
  });

  test('keeps two films of one title apart, each with its year', () => {
    expect(parseFilmsAs('watched.csv').items.slice(0, 2)).toMatchObject([
      { title: 'Harbour Lights', url: 'https://boxd.it/aa01', comment: '1962' },
      { title: 'Harbour Lights', url: 'https://boxd.it/aa02', comment: '2019' },
    ]);
  });

  test('names a list after its metadata row', () => {
    const { collections } = parseImportFile(readFixture('letterboxd-list.csv'));

    expect(collections).toMatchObject([
      { title: 'Slow Sundays', description: 'For rainy days.\n\nTea required.' },
    ]);
  });

  test('keeps the empty lines in a list entry’s description', () => {
    const { items } = parseImportFile(readFixture('letterboxd-list.csv'));

    expect(items.map((item) => item.comment)).toEqual(['2023\nStart here.\n\nThen rest.', '1998']);
  });
});

describe('IMDb', () => {
  const { items } = parseImportFile(readFixture('imdb.csv'));

  test('reads the title, link, description and date', () => {
    expect(items[0]).toMatchObject({
      kind: 'film',
      title: 'Été, encore',
      url: 'https://www.imdb.com/title/tt9000001/',
      comment: '2023\nNoor’s pick',
      createdAt: getLocalTime('2023-05-14'),
    });
  });

  test('marks a rated film as done', () => {
    expect(items.map((item) => item.doneAt)).toEqual([getLocalTime('2023-06-20'), null]);
  });

  test('reads a re-saved copy with M/D/YYYY dates', () => {
    const result = parseEditedFixture('imdb.csv', /(\d{4})-0?(\d+)-0?(\d+)/g, '$2/$3/$1');

    expect(result.items).toEqual(items);
  });

  test.each([
    ['Sea films.csv', ['Sea films']],
    ['WATCHLIST.csv', []],
    ['0b6c1f0e-7a41-4f0e-9d55-3f1c2a9b8e70.csv', []],
  ])('makes of %s the collections %j', (fileName, expectedTitles) => {
    const { collections } = parseImportFile(createTextFile(fileName, readFixtureText('imdb.csv')));

    expect(listTitles(collections)).toEqual(expectedTitles);
  });
});

describe('Goodreads', () => {
  const result = parseImportFile(readFixture('goodreads.csv'));

  test('builds the link from the Book Id', () => {
    expect(result.items[0]).toMatchObject({
      kind: 'book',
      url: 'https://www.goodreads.com/book/show/7001',
    });
  });

  test.each(['="7001"', '7001.0'])('reads the Book Id %s', (bookId) => {
    expect(parseEditedFixture('goodreads.csv', '7001', bookId)).toEqual(result);
  });

  test('reads a YYYY/MM/DD date', () => {
    expect(result.items[0].createdAt).toBe(getLocalTime('2023-07-14'));
  });

  test('marks a book on the read shelf as done', () => {
    expect(result.items.map((item) => item.doneAt)).toEqual([getLocalTime('2023-08-19'), null]);
  });

  test('turns an HTML review into text under the author’s name', () => {
    expect(result.items[0].comment).toBe('Märta Lind\nQuiet & exact.\nRead it twice.');
  });

  test('never imports Private Notes', () => {
    expect(JSON.stringify(result)).not.toContain('therapist');
  });

  test('makes collections of the user’s own shelves only', () => {
    expect(listTitles(result.collections)).toEqual(['short-novels']);
  });

  test('says when it shortens a review', () => {
    const { notices } = parseEditedFixture('goodreads.csv', 'Quiet', 'Quiet '.repeat(100));

    expect(notices).toEqual(['Reviews and notes over 500 characters are shortened.']);
  });
});

describe('Exportify', () => {
  const result = parseImportFile(readFixture('late_summer.csv'));

  test('reads a track, with its URI as a web link', () => {
    expect(result.items[0]).toMatchObject({
      kind: 'song',
      title: 'Maré Baixa',
      url: 'https://open.spotify.com/track/0aaaaaaaaaaaaaaaaaaaa1',
      comment: 'Lia Prado, Ivo Reis',
      imageUrl: 'https://i.scdn.co/image/0001',
      createdAt: Date.parse('2023-08-19T17:45:00Z'),
    });
  });

  test('names the collection after the playlist’s file', () => {
    expect(listTitles(result.collections)).toEqual(['late summer']);
  });

  test('reads a header in another language', () => {
    const header =
      'URI du titre,Titre,URI artiste,Artiste,URI album,Album,Sortie,Image,Durée,Par,Le';

    expect(parseEditedFixture('late_summer.csv', /^.*/, header)).toEqual(result);
  });

  test('imports a local file as a song without a link', () => {
    const { items } = parseEditedFixture(
      'late_summer.csv',
      /spotify:track:\w+/,
      'spotify:local:a:b:c:1',
    );

    expect(items[0]).toMatchObject({ title: 'Maré Baixa', url: null });
  });
});
