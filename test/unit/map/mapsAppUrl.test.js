import { buildMapsAppUrl } from '../../../src/domain/map/mapsAppUrl';

const PINNED_PLACE = { title: 'Tasca', address: 'Lisbon', lat: 38.712, lng: -9.141 };
const UNPINNED_PLACE = { ...PINNED_PLACE, lat: null, lng: null };

test.each([
  ['ios', 'https://maps.apple.com/?ll=38.712000,-9.141000&q=Tasca'],
  ['android', 'geo:38.712000,-9.141000?q=38.712000,-9.141000(Tasca)'],
])('opens a labelled pin on %s', (platform, expected) => {
  expect(buildMapsAppUrl(PINNED_PLACE, platform)).toBe(expected);
});

test.each([
  ['ios', 'https://maps.apple.com/?q=Tasca%2C%20Lisbon'],
  ['android', 'geo:0,0?q=Tasca%2C%20Lisbon'],
])('searches for a place without a pin on %s', (platform, expected) => {
  expect(buildMapsAppUrl(UNPINNED_PLACE, platform)).toBe(expected);
});

test('escapes the delimiters in a title', () => {
  const url = buildMapsAppUrl({ ...PINNED_PLACE, title: 'A&z=1#(B)' }, 'android');

  expect(url).toContain('(A%26z%3D1%23%28B%29)');
});
