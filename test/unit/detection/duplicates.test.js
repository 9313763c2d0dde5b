import { findDuplicateItem, getDuplicateKey } from '../../../src/domain/duplicates';

function buildItem(fields) {
  return {
    kind: 'link',
    title: 'Heat',
    url: null,
    lat: null,
    lng: null,
    address: null,
    deletedAt: null,
    ...fields,
  };
}

function isDuplicate(savedFields, candidateFields) {
  return findDuplicateItem([buildItem(savedFields)], buildItem(candidateFields)) !== null;
}

describe('links', () => {
  test.each([
    ['https://example.org/film/heat', 'https://example.org/film/heat/?utm_source=x'],
    ['http://www.example.org/a', 'https://m.EXAMPLE.org/a'],
    ['https://www.airbnb.com/rooms/12?unique_share_id=a1', 'https://www.airbnb.com/rooms/12'],
    ['https://music.youtube.com/watch?v=a1&feature=share', 'https://music.youtube.com/watch?v=a1'],
    ['https://en.m.wikipedia.org/wiki/Heat', 'https://en.wikipedia.org/wiki/Heat#Plot'],
    ['https://example.org/?a=1&b=2', 'https://example.org?b=2&fbclid=x&a=1'],
    ['https://example.org/Bot%C3%ADn', 'https://example.org/Botín'],
    ['https://example.org/%C4%B0zmir', 'https://example.org/İzmir'],
    ['https://example.org/a', 'https://example.org/a#:~:text=heat'],
    ['https://youtu.be/3NH-ctddY9o?si=x', 'https://www.youtube.com/watch?v=3NH-ctddY9o&t=4'],
    ['https://www.imdb.com/title/tt0113277/', 'https://m.imdb.com/de/title/tt0113277/?ref_=x'],
    ['https://www.amazon.com/dp/0156453800', 'https://www.amazon.com/Cities/dp/0156453800/ref=x'],
    ['https://open.spotify.com/track/aB1', 'https://open.spotify.com/intl-de/track/aB1?si=x'],
  ])('%s and %s are duplicates', (savedUrl, candidateUrl) => {
    expect(isDuplicate({ url: savedUrl }, { url: candidateUrl, title: 'Other' })).toBe(true);
  });

  test.each([
    ['https://example.org/watch?v=a', 'https://example.org/watch?v=b'],
    ['https://www.youtube.com/watch?v=a', 'https://www.youtube.com/watch?v=b'],
    ['https://example.org/#/song?id=1', 'https://example.org/#/song?id=2'],
    ['https://osm.org/#map=17/52.5/13.3', 'https://osm.org/#map=17/48.8/2.2'],
    ['https://boxd.it/aB', 'https://boxd.it/Ab'],
    ['https://example.org:8080/a', 'https://example.org/a'],
    ['https://letterboxd.com/film/heat-1995/', 'https://letterboxd.com/film/heat/'],
  ])('%s and %s are distinct despite one title', (savedUrl, candidateUrl) => {
    expect(isDuplicate({ url: savedUrl }, { url: candidateUrl })).toBe(false);
  });
});

describe('places without a URL', () => {
  const pin = { kind: 'place', title: 'Dropped pin', lat: 40.41421, lng: -3.70801 };
  const restaurant = { kind: 'restaurant', title: 'Botín', address: 'Cuchilleros 17' };

  test('match by name and rounded position', () => {
    expect(isDuplicate(pin, { ...pin, lat: 40.41423 })).toBe(true);
  });

  test('are distinct at different positions', () => {
    expect(isDuplicate(pin, { ...pin, lng: -3.71 })).toBe(false);
  });

  test('are distinct under different names', () => {
    expect(isDuplicate(pin, { ...pin, title: 'Bookshop upstairs' })).toBe(false);
  });

  test('match by name and address when they have no position', () => {
    expect(isDuplicate(restaurant, { ...restaurant, kind: 'place', title: 'botin' })).toBe(true);
  });

  test('are distinct at different addresses', () => {
    expect(isDuplicate(restaurant, { ...restaurant, address: 'Gran Vía 1' })).toBe(false);
  });
});

describe('free text', () => {
  test('matches whatever its case, accents and spacing', () => {
    expect(isDuplicate({ title: 'Amélie  Poulain' }, { title: 'amelie poulain' })).toBe(true);
  });

  test('is distinct under another kind', () => {
    expect(isDuplicate({ kind: 'film' }, { kind: 'book' })).toBe(false);
  });
});

test('a photo has no key', () => {
  expect(getDuplicateKey(buildItem({ kind: 'photo' }))).toBeNull();
});

test('a deleted item is not a duplicate', () => {
  expect(isDuplicate({ deletedAt: 1 }, {})).toBe(false);
});

test('the saved item is found in a Map of rows', () => {
  const savedItem = buildItem({ url: 'https://example.org/2' });
  const items = new Map([
    ['item-1', buildItem({ url: 'https://example.org/1' })],
    ['item-2', savedItem],
  ]);

  expect(findDuplicateItem(items, buildItem({ url: 'https://example.org/2/' }))).toBe(savedItem);
});
