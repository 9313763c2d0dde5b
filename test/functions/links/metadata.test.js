import { buildMetaTags, respondWithHtml, startPageServer } from './pageServer';
import { ADDRESS_MAX_LENGTH, TITLE_MAX_LENGTH } from '../../../functions/shared/limits';

const PAGE_URL = 'https://site.example/page';
// "東京物語" in Shift_JIS.
const SHIFT_JIS_TITLE = Buffer.from('938c8b9e95a88cea', 'hex');

let server;

beforeEach(async () => {
  server = await startPageServer();
});

afterEach(() => server.stopServer());

function inspectPage(body, { url = PAGE_URL, ...responseOptions } = {}) {
  server.routes.set(new URL(url).pathname, respondWithHtml(body, responseOptions));
  return server.inspectUrl(url);
}

function buildJsonLdScript(json) {
  const text = typeof json === 'string' ? json : JSON.stringify(json);
  return `<script type="application/ld+json">${text}</script>`;
}

function buildShiftJisPage(head) {
  return Buffer.concat([Buffer.from(`${head}<title>`), SHIFT_JIS_TITLE, Buffer.from('</title>')]);
}

describe('Open Graph', () => {
  test.each([
    ['video.movie', 'film'],
    ['movie', 'film'],
    ['books.book', 'book'],
    ['music.song', 'song'],
    ['album', 'song'],
    ['restaurant', 'restaurant'],
    ['video.other', null],
    ['books.author', null],
    ['website', null],
  ])('type %s gives kind %s', async (type, expectedKind) => {
    const result = await inspectPage(buildMetaTags({ 'og:type': type, 'og:title': 'Heat' }));

    expect(result.kind).toBe(expectedKind);
  });

  test.each([
    ['/poster.jpg', 'https://site.example/poster.jpg'],
    ['//cdn.example/poster.jpg', 'https://cdn.example/poster.jpg'],
    ['javascript:alert(1)', null],
    ['data:image/png;base64,AAAA', null],
  ])('image %s gives %s', async (image, expectedImageUrl) => {
    const result = await inspectPage(buildMetaTags({ 'og:image': image }));

    expect(result.imageUrl).toBe(expectedImageUrl);
  });

  test('gives the position behind a short Apple Maps link', async () => {
    const tags = {
      'og:title': 'Café Central',
      'place:location:latitude': 48.21,
      'place:location:longitude': 16.36,
    };

    const result = await inspectPage(buildMetaTags(tags), { url: 'https://maps.apple/p/abc' });

    expect(result).toMatchObject({ kind: 'restaurant', lat: 48.21, lng: 16.36 });
  });

  test('gives no position to a page that is not a place', async () => {
    const result = await inspectPage(
      buildMetaTags({ 'og:latitude': 48.21, 'og:longitude': 16.36 }),
    );

    expect(result).toMatchObject({ lat: null, lng: null });
  });

  test('is overridden by the URL rule for a podcast episode', async () => {
    const url = 'https://open.spotify.com/episode/abc';

    const result = await inspectPage(buildMetaTags({ 'og:type': 'music.song' }), { url });

    expect(result.kind).toBe('link');
  });
});

describe('JSON-LD', () => {
  const movie = { '@type': 'Movie', name: 'Heat' };

  test.each([
    ['an object', movie],
    ['an array', [{ '@type': 'BreadcrumbList' }, null, movie]],
    ['a graph', { '@graph': [{ '@type': 'WebSite' }, movie] }],
    ['a main entity', { '@type': 'WebPage', mainEntity: movie }],
    ['a list of types', { ...movie, '@type': ['Product', 'https://schema.org/Movie'] }],
    ['a CDATA comment', `\n/* <![CDATA[ */\n${JSON.stringify(movie)}\n/* ]]> */\n`],
  ])('is read from %s', async (_form, json) => {
    const result = await inspectPage(buildJsonLdScript(json));

    expect(result).toMatchObject({ kind: 'film', title: 'Heat' });
  });

  test('gives a restaurant its address and position', async () => {
    const restaurant = {
      '@type': 'Restaurant',
      address: {
        streetAddress: 'Cuchilleros 17',
        addressLocality: 'Madrid',
        addressCountry: { name: 'Spain' },
      },
      geo: { latitude: '40.4142', longitude: -3.708 },
    };

    const result = await inspectPage(buildJsonLdScript(restaurant));

    expect(result).toMatchObject({
      address: 'Cuchilleros 17, Madrid, Spain',
      lat: 40.4142,
      lng: -3.708,
    });
  });

  test('gives no position that is out of range', async () => {
    const result = await inspectPage(
      buildJsonLdScript({ '@type': 'Museum', geo: { latitude: 140, longitude: 35 } }),
    );

    expect(result).toMatchObject({ lat: null, lng: null });
  });

  test('does not classify a page by a nested entity', async () => {
    const result = await inspectPage(buildJsonLdScript({ '@type': 'Review', itemReviewed: movie }));

    expect(result.kind).toBeNull();
  });

  test('has its HTML entities decoded', async () => {
    const result = await inspectPage(buildJsonLdScript({ ...movie, name: 'Rosemary&apos;s Baby' }));

    expect(result.title).toBe("Rosemary's Baby");
  });

  test.each([
    ['invalid syntax', '{"@type": '],
    [
      'values of the wrong type',
      { '@type': 'Movie', name: [{}], image: 4, geo: 'x', address: [null] },
    ],
  ])('with %s leaves the page title', async (_fault, json) => {
    const result = await inspectPage(`<title>Heat</title>${buildJsonLdScript(json)}`);

    expect(result.title).toBe('Heat');
  });

  test('is shortened to the limits of an item', async () => {
    const longText = 'x'.repeat(5000);

    const result = await inspectPage(
      buildJsonLdScript({ '@type': 'Museum', name: longText, address: longText }),
    );

    expect(result.title).toHaveLength(TITLE_MAX_LENGTH);
    expect(result.address).toHaveLength(ADDRESS_MAX_LENGTH);
  });
});

describe('the title', () => {
  test.each([
    ['Sinners (2025) ⭐ 7.6 | Horror', 'Sinners (2025)'],
    ['Heat • Letterboxd', 'Heat'],
    ['Piranesi by Susanna Clarke | Goodreads', 'Piranesi'],
    ['Why we walk | The Daily Example', 'Why we walk'],
    ['Mission: Impossible - Fallout', 'Mission: Impossible - Fallout'],
    ['\n  Salt &amp;\n Pepper ', 'Salt & Pepper'],
  ])('%j becomes %j', async (pageTitle, expectedTitle) => {
    const siteNameTag = buildMetaTags({ 'og:site_name': 'Daily Example' });

    const result = await inspectPage(`<title>${pageTitle}</title>${siteNameTag}`);

    expect(result.title).toBe(expectedTitle);
  });

  test('is null when it only names the site', async () => {
    const result = await inspectPage('<title>Netflix</title>', {
      url: 'https://www.netflix.com/title/1',
    });

    expect(result.title).toBeNull();
  });

  test('is decoded as the Shift_JIS that a meta tag declares', async () => {
    const result = await inspectPage(buildShiftJisPage('<meta charset="Shift_JIS">'));

    expect(result.title).toBe('東京物語');
  });

  test('is decoded as the Shift_JIS that the header declares', async () => {
    const headers = { 'Content-Type': 'text/html; charset=Shift_JIS' };

    const result = await inspectPage(buildShiftJisPage(''), { headers });

    expect(result.title).toBe('東京物語');
  });

  test.each(['unknown', 'x-user-defined', 'iso-2022-jp'])(
    'is decoded as UTF-8 under the unsupported charset %s',
    async (charset) => {
      const headers = { 'Content-Type': `text/html; charset=${charset}` };

      const result = await inspectPage('<title>Heat</title>', { headers });

      expect(result.title).toBe('Heat');
    },
  );
});

test.each([
  ['a challenge title', '<title>Just a moment...</title>', 200],
  ['a challenge form', '<title>Un instant</title><form id="challenge-form"></form>', 200],
  ['a consent page', '<title>Before you continue to Google</title>', 200],
  ['a site’s placeholder title', '<title>TikTok - Make Your Day</title>', 200],
  ['status 202', '<title>Checking</title>', 202],
  ['status 403', '<title>Blocked</title>', 403],
])('%s gives the kind of the domain and no title', async (_response, body, status) => {
  const result = await inspectPage(body, { url: 'https://letterboxd.com/film/heat/', status });

  expect(result).toMatchObject({ kind: 'film', title: null });
});

test('a response that is not HTML gives only the URL', async () => {
  const headers = { 'Content-Type': 'application/pdf' };

  const result = await inspectPage('<title>Heat</title>', { headers });

  expect(result).toEqual({
    url: PAGE_URL,
    kind: null,
    title: null,
    imageUrl: null,
    lat: null,
    lng: null,
    address: null,
  });
});
