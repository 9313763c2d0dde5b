import { findRemark } from '../../../functions/shared/detection/remark';

test('returns the sentence before a link', () => {
  const text = 'You have to see this: https://letterboxd.com/film/heat/.';

  expect(findRemark(text, 'film')).toBe('You have to see this');
});

test.each([
  ['a link inside a sentence', 'For book club: https://example.org/piranesi due in March'],
  ['several lines', 'Lisbon tips\nStay in Graça, see booking.com\nTake tram 28 early'],
  ['a second link', 'https://example.org/a https://example.org/b'],
])('returns the whole text with %s', (description, text) => {
  expect(findRemark(text, 'link')).toBe(text);
});

test.each([
  ['https://letterboxd.com/film/heat/', 'film'],
  ['Heat (1995) - IMDb\nhttps://www.imdb.com/title/tt0113277/', 'film'],
  ['Mamma Mia! https://letterboxd.com/film/mamma-mia/', 'film'],
  ['Check out this home on Airbnb! https://abnb.me/abc', 'place'],
  ['Use Waze to drive to Tate Modern: https://waze.com/ul/hgcpvj0', 'place'],
  ['Prado\nCalle Ruiz 23, Madrid\n+34 913 30 28 00\nhttps://maps.app.goo.gl/abc', 'place'],
  ['Ask Noor about the bakery', 'link'],
])('returns nothing for %j', (text, kind) => {
  expect(findRemark(text, kind)).toBe('');
});
