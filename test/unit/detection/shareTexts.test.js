import {
  SHARED_TEXT_MAX_LENGTH,
  TITLE_MAX_LENGTH,
  URL_MAX_LENGTH,
} from '../../../functions/shared/limits';
import { parseSharedText } from '../../../functions/shared/parseSharedText';

describe('the URL', () => {
  test.each([
    [
      'Watch this (https://example.org/wiki/Heat_(1995_film)).',
      'https://example.org/wiki/Heat_(1995_film)',
    ],
    ['Seen https://example.org/a? It is good', 'https://example.org/a'],
    ['Wow https://example.org/a!', 'https://example.org/a'],
    ['Wow https://example.org/a!!!', 'https://example.org/a'],
    ['Hm https://example.org/a...', 'https://example.org/a'],
    ['https://example.org/a: read it', 'https://example.org/a'],
    ['<https://example.org/a>', 'https://example.org/a'],
    ['[Heat](https://example.org/a)', 'https://example.org/a'],
    ['"https://example.org/a"', 'https://example.org/a'],
    ["'https://example.org/a'", 'https://example.org/a'],
    ['«https://example.org/a»', 'https://example.org/a'],
    ['*https://example.org/a*', 'https://example.org/a'],
    ['🎬https://example.org/a🍿', 'https://example.org/a'],
    ['これ見てhttps://example.org/a。面白い', 'https://example.org/a'],
    ['链接：https://example.org/a（来自豆瓣）', 'https://example.org/a'],
    ['Link:https://example.org/a', 'https://example.org/a'],
    [
      'at https://example.org/Botín/@40.41,-3.70,17z today',
      'https://example.org/Botín/@40.41,-3.70,17z',
    ],
    ['https://example.org/wiki/Paris–Roubaix', 'https://example.org/wiki/Paris–Roubaix'],
    ['https://example.org/wiki/ハリー・ポッター', 'https://example.org/wiki/ハリー・ポッター'],
    ['https://example.org/L’Atelier/@48.8,2.3', 'https://example.org/L’Atelier/@48.8,2.3'],
    ['https://example.org/wiki/Airplane!', 'https://example.org/wiki/Airplane!'],
    [
      'Monsters\nhttps://example.org/wiki/Monsters,_Inc.',
      'https://example.org/wiki/Monsters,_Inc.',
    ],
    ['Read https://example.org/wiki/Kerosene.', 'https://example.org/wiki/Kerosene'],
    ['HTTPS://example.org/A', 'https://example.org/A'],
    ['www.example.org', 'https://www.example.org'],
    ['try maps.app.goo.gl/abc', 'https://maps.app.goo.gl/abc'],
    ['song.link/s/abc', 'https://song.link/s/abc'],
    ['Booking.com: Adlon https://example.org/a', 'https://example.org/a'],
    ['https://example.org/a https://example.org/b', 'https://example.org/a'],
    [
      'spotify:track:3SVAN3BRByDmHOhKyIDxfC',
      'https://open.spotify.com/track/3SVAN3BRByDmHOhKyIDxfC',
    ],
    ['https://www.google.com/url?q=https%3A%2F%2Fexample.org%2Fa&sa=D', 'https://example.org/a'],
    ['geo:52.5163,13.3777', null],
    ['javascript:alert(1)', null],
    ['file:///notes.txt', null],
    ['write to ana@example.org', null],
    ['Dr.No', null],
    ['https://', null],
  ])('in %j is %s', (text, expectedUrl) => {
    expect(parseSharedText(text).url).toBe(expectedUrl);
  });

  test('loses its trailing parameters when it exceeds URL_MAX_LENGTH', () => {
    const result = parseSharedText(
      `https://example.org/a?id=1&state=${'x'.repeat(URL_MAX_LENGTH)}`,
    );

    expect(result.url).toBe('https://example.org/a?id=1');
  });

  test('is null when its path exceeds URL_MAX_LENGTH', () => {
    expect(parseSharedText(`https://example.org/${'x'.repeat(URL_MAX_LENGTH)}`).url).toBeNull();
  });

  test('is not searched for beyond SHARED_TEXT_MAX_LENGTH in a megabyte of text', () => {
    const text = `${'x'.repeat(SHARED_TEXT_MAX_LENGTH)} https://example.org `.padEnd(2 ** 20, 'y');

    expect(parseSharedText(text).url).toBeNull();
  });
});

describe('the title', () => {
  test.each([
    ['https://letterboxd.com/film/in-the-mood-for-love/', 'In the Mood for Love'],
    ['https://www.goodreads.com/book/show/9809.Invisible_Cities', 'Invisible Cities'],
    [
      'https://www.tripadvisor.com/Restaurant_Review-g1-d2-Reviews-Casa_Botin-Madrid.html',
      'Casa Botin',
    ],
    ['https://en.wikipedia.org/wiki/Heat_(1995_film)', 'Heat (1995 film)'],
    ['https://example.org/2024/why-we-walk-3f9a1c2b7d10', 'Why we walk'],
    ['https://example.org/why-we-walk/12345.html', 'Why we walk'],
    ['https://example.org/en-us/1', 'example.org'],
    ['"Piranesi" https://example.org/1', 'Piranesi'],
    ['https://www.example.org/p/Cx1-aB9_k', 'example.org'],
    ['https://www.imdb.com/title/tt0047478/', 'Film on IMDb'],
    ['https://music.apple.com/us/album/id1492263092', 'Music on Apple Music'],
    ['Ran (1985) ⭐ 8.2 | Drama\nhttps://www.imdb.com/title/tt0089881/', 'Ran (1985)'],
    ['Ran (1985) - IMDb https://www.imdb.com/title/tt0089881/', 'Ran (1985)'],
    ['\u200eRan (1985) • Letterboxd\nhttps://letterboxd.com/film/ran/', 'Ran (1985)'],
    ['Man on Wire on Letterboxd https://boxd.it/abc', 'Man on Wire'],
    ['Man on Wire https://boxd.it/abc', 'Man on Wire'],
    ['Mamma Mia!\nhttps://letterboxd.com/film/mamma-mia/', 'Mamma Mia!'],
    [
      'Stand by Me by Wendell Berry | Goodreads\nhttps://www.goodreads.com/book/show/1',
      'Stand by Me',
    ],
    ['Check out “Roma” on Netflix https://www.netflix.com/title/80240715', 'Roma'],
    [
      'I used Shazam to discover River by Joni Mitchell. https://www.shazam.com/track/1',
      'River by Joni Mitchell',
    ],
    [
      'Listen to Baby by Four Tet on #SoundCloud\nhttps://on.soundcloud.com/abc',
      'Baby by Four Tet',
    ],
    ['分享周杰伦的单曲《晴天》: https://163cn.tv/abc (来自@网易云音乐)', '晴天'],
    ['You will love this: https://letterboxd.com/film/paris-texas/', 'Paris Texas'],
    ['¿Ya viste «Roma» en Netflix?\nhttps://www.netflix.com/es/title/80240715', 'Roma'],
    ['Hast du „Roma“ schon auf Netflix gesehen?\nhttps://www.netflix.com/title/80240715', 'Roma'],
    [
      "I've found a song for you... River 🔥 Listen now on #Deezer https://link.deezer.com/s/a",
      'River',
    ],
    ['Use Waze to drive to Tate Modern: https://waze.com/ul/hgcpvj', 'Tate Modern'],
    ['Check out Casa Azul on Booking.com! https://www.booking.com/Share-abc', 'Casa Azul'],
    ['[Slow bread](https://example.org/1)', 'Slow bread'],
    ['https://example.org/product/9780571365463-intermezzo/', 'Intermezzo'],
    ['https://music.apple.com/us/playlist/pl.u-abc123XYZ', 'Music on Apple Music'],
    ['Slow bread \ud83c\nhttps://example.org/1', 'Slow bread'],
    ['Worth a read: https://example.org/1', 'Worth a read'],
    ['https://example.org/1 - worth a read', 'worth a read'],
    ['🔥 https://example.org/1 🔥', 'example.org'],
    ['  The book that\nMira mentioned ', 'The book that Mira mentioned'],
  ])('of %j is %j', (text, expectedTitle) => {
    expect(parseSharedText(text).title).toBe(expectedTitle);
  });

  test('is shortened to TITLE_MAX_LENGTH', () => {
    expect(parseSharedText('x'.repeat(500)).title).toBe(`${'x'.repeat(TITLE_MAX_LENGTH - 1)}…`);
  });
});

test('blank text gives an empty link', () => {
  expect(parseSharedText(' \n')).toEqual({
    kind: 'link',
    title: '',
    url: null,
    lat: null,
    lng: null,
    address: null,
  });
});

test.each([
  ['I think you might like this book: Piranesi https://a.co/d/abc', 'book'],
  ['[네이버 지도]\n경복궁\nhttps://naver.me/abc', 'place'],
  ['Piranesi: A Novel https://a.co/d/abc', 'book'],
  ['Ramiro · 4.4★(182) · Seafood restaurant https://maps.app.goo.gl/abc', 'restaurant'],
  ['A kettle https://a.co/d/abc', 'link'],
])('the share text %j makes its short link a %s', (text, expectedKind) => {
  expect(parseSharedText(text).kind).toBe(expectedKind);
});

test('a typed ISBN is a book', () => {
  expect(parseSharedText('ISBN 978-0-15-645380-6').kind).toBe('book');
});

test('a typed what3words address is a place', () => {
  expect(parseSharedText('///filled.count.soap')).toMatchObject({
    kind: 'place',
    url: 'https://w3w.co/filled.count.soap',
  });
});
