import { parseImportFile } from '../../../src/domain/import/parseImportFile';
import {
  createArchive,
  createTextFile,
  listTitles,
  readFixture,
  readFixtureText,
} from '../../support/importFiles';

function parseFeature(feature) {
  const text = JSON.stringify({ type: 'FeatureCollection', features: [feature] });
  return parseImportFile(createTextFile('places.json', text));
}

describe('Google Takeout saved places', () => {
  const { items } = parseImportFile(readFixture('saved-places.json'));

  test('reads a place with its longitude first', () => {
    expect(items[0]).toMatchObject({
      title: 'Café do Largo',
      url: 'http://maps.google.com/?cid=1001',
      address: 'Largo do Carmo 4, Lisboa',
      comment: 'Go before eight',
      lat: 38.712,
      lng: -9.141,
      createdAt: Date.parse('2023-05-14T10:20:30Z'),
    });
  });

  test('makes a place with a food word a restaurant', () => {
    expect(items.map((item) => item.kind)).toEqual(['restaurant', 'place', 'place']);
  });

  test('takes the coordinates of a place at [0, 0] from its URL', () => {
    expect(items[1]).toMatchObject({ lat: 41.1496, lng: -8.6109 });
  });

  test('gives no pin to a place at [0, 0] whose URL has only a name', () => {
    expect(items[2]).toMatchObject({ title: 'Jardim das Oliveiras', lat: null, lng: null });
  });

  test('drops the boilerplate comment', () => {
    expect(items[1].comment).toBeNull();
  });

  test('reads the old property names', () => {
    const [item] = parseImportFile(readFixture('saved-places-old.json')).items;

    expect(item).toMatchObject({
      title: 'Weltzeituhr',
      url: 'http://maps.google.com/?cid=2002',
      address: 'Alexanderplatz 1, Berlin',
      createdAt: Date.parse('2017-08-21T09:15:00Z'),
    });
  });

  test('marks a reviewed place as visited', () => {
    const properties = {
      google_maps_url: 'http://maps.google.com/?cid=1',
      five_star_rating_published: 5,
    };

    expect(parseFeature({ properties }).items[0].isDone).toBe(true);
  });
});

describe('Google Takeout list', () => {
  const result = parseImportFile(readFixture('Lisbon.csv'));

  test('becomes a private collection named after the file', () => {
    expect(result.collections).toMatchObject([
      { title: 'Lisbon', visibility: 'private', itemIds: result.items.map((item) => item.id) },
    ]);
  });

  test('takes the description from above the header', () => {
    expect(result.collections[0].description).toBe('Slow days, mostly uphill');
  });

  test('does not report the row of commas as skipped', () => {
    expect(result.skippedRows).toEqual([]);
  });

  test('keeps a line break in a note', () => {
    expect(result.items[0].comment).toBe('Ask for the warm ones.\nCash only.');
  });

  test('gives a pin only to a URL that has coordinates', () => {
    expect(result.items.map((item) => item.lat)).toEqual([null, 38.7139, 38.6916]);
  });

  test('keeps dropped pins apart although they share a title', () => {
    expect(listTitles(result.items)).toEqual(['Padaria São Roque', 'Dropped pin', 'Dropped pin']);
  });

  test.each(['Titel,Notiz,URL,Tags,Kommentar', '标题,记事,网址,标签,评论'])(
    'reads the header %s',
    (header) => {
      const text = readFixtureText('Lisbon.csv').replace('Title,Note,URL,Tags,Comment', header);

      expect(parseImportFile(createTextFile('Lisbon.csv', text))).toEqual(result);
    },
  );

  test('makes nothing of an empty list', () => {
    const emptyResult = parseImportFile(createTextFile('Someday.csv', 'Title,Note,URL\n,,\n'));

    expect(emptyResult).toMatchObject({ items: [], collections: [], skippedRows: [] });
  });
});

describe.each(['mapstr.geojson', 'mapstr.csv'])('Mapstr %s', (fileName) => {
  const { items, collections } = parseImportFile(readFixture(fileName));

  test('reads the name, address and comment', () => {
    expect(items[0]).toMatchObject({
      title: 'Chez Odile',
      address: '12 Rue de Bretagne, Paris',
      comment: 'Soupe à l’oignon',
    });
  });

  test('makes a place with a food icon a restaurant', () => {
    expect(items.map((item) => item.kind)).toEqual(['restaurant', 'place']);
  });

  test('turns tags into collections', () => {
    expect(listTitles(collections)).toEqual(['Paris', 'Dîner']);
  });
});

test('imports each place once, with its pin, from Mapstr’s CSV and GeoJSON together', () => {
  const archive = createArchive({
    'mapstr.csv': readFixtureText('mapstr.csv'),
    'mapstr.geojson': readFixtureText('mapstr.geojson'),
  });

  expect(parseImportFile(archive).items.map((item) => item.lat)).toEqual([48.8631, 48.8809]);
});

test.each([
  ['is null', null, 'It has no name or link.'],
  [
    'is a line',
    { properties: { name: 'Walk' }, geometry: { type: 'LineString', coordinates: [[1, 2]] } },
    'It’s a line or an area, not a single place.',
  ],
  [
    'has a latitude over 90',
    { properties: { name: 'Pole' }, geometry: { type: 'Point', coordinates: [10, 95] } },
    'Its coordinates aren’t on the map.',
  ],
])('skips a GeoJSON feature that %s', (_, feature, reason) => {
  expect(parseFeature(feature).skippedRows).toMatchObject([{ rowNumber: 1, reason }]);
});
