import { buildMetaTags, respondWithHtml, respondWithRedirect, startPageServer } from './pageServer';
import { MAX_REDIRECTS } from '../../../functions/src/links/fetchPage';

const SHORT_URL = 'https://short.example/abc';
const SHORT_MAP_URL = 'https://maps.app.goo.gl/abc';

let server;

beforeEach(async () => {
  server = await startPageServer();
});

afterEach(() => server.stopServer());

test('follows absolute and relative redirects to the page', async () => {
  server.routes.set('/abc', respondWithRedirect('https://site.example/old'));
  server.routes.set('/old', respondWithRedirect('/new'));
  server.routes.set('/new', respondWithHtml('<title>Heat</title>'));

  const result = await server.inspectUrl(SHORT_URL);

  expect(result).toMatchObject({ url: 'https://site.example/new', title: 'Heat' });
});

test('classifies the target of a short link when its connection fails', async () => {
  server.routes.set('/abc', respondWithRedirect('https://www.imdb.com/title/tt1/'));
  server.routes.set('/title/tt1/', (response) => response.destroy());

  const result = await server.inspectUrl(SHORT_URL);

  expect(result).toMatchObject({ url: 'https://www.imdb.com/title/tt1/', kind: 'film' });
});

test.each([
  'https://site.example/accounts/login/?next=/abc',
  'https://consent.site.example/collect',
  'https://short.example/',
  'file:///page.html',
  'spotify:track:abc',
])('does not follow a redirect to %s', async (location) => {
  server.routes.set('/abc', respondWithRedirect(location));

  const result = await server.inspectUrl(SHORT_URL);

  expect(result.url).toBe(SHORT_URL);
  expect(server.requestedPaths).toEqual(['/abc']);
});

test('stops a redirect loop after MAX_REDIRECTS', async () => {
  server.routes.set('/abc', respondWithRedirect('/abc'));

  await server.inspectUrl(SHORT_URL);

  expect(server.requestedPaths).toHaveLength(MAX_REDIRECTS + 1);
});

describe('a short Google Maps link', () => {
  const placeUrl = 'https://www.google.com/maps/place/Prado/data=!3d40.4138!4d-3.6921';

  test('gives the name and position in its target', async () => {
    server.routes.set('/abc', respondWithRedirect(placeUrl));

    const result = await server.inspectUrl(SHORT_MAP_URL);

    expect(result).toMatchObject({ kind: 'place', title: 'Prado', lat: 40.4138, lng: -3.6921 });
  });

  test('resolves through a consent hop without requesting it', async () => {
    const consentUrl = `https://consent.google.com/ml?continue=${encodeURIComponent(placeUrl)}`;
    server.routes.set('/abc', respondWithRedirect(consentUrl));

    const result = await server.inspectUrl(SHORT_MAP_URL);

    expect(result.url).toBe(placeUrl);
    expect(server.requestedPaths).not.toContain('/ml');
  });

  test('to a name and address takes no position or map image from the page', async () => {
    const tags = {
      'og:image': 'https://maps.google.com/maps/api/staticmap?center=41.26,-95.86',
      'place:location:latitude': 41.26,
      'place:location:longitude': -95.86,
    };
    server.routes.set('/abc', respondWithRedirect('https://www.google.com/maps?q=Prado,+Madrid'));
    server.routes.set('/maps', respondWithHtml(buildMetaTags(tags)));

    const result = await server.inspectUrl(SHORT_MAP_URL);

    expect(result).toMatchObject({
      kind: 'place',
      title: 'Prado',
      address: 'Madrid',
      lat: null,
      lng: null,
      imageUrl: null,
    });
  });

  test('to an id takes the name and address from the page title', async () => {
    server.routes.set('/abc', respondWithRedirect('https://www.google.com/maps?cid=1'));
    server.routes.set('/maps', respondWithHtml(buildMetaTags({ 'og:title': 'Prado · Madrid' })));

    const result = await server.inspectUrl(SHORT_MAP_URL);

    expect(result).toMatchObject({ title: 'Prado', address: 'Madrid' });
  });

  test('that does not resolve gives no kind, so that a shared restaurant stays one', async () => {
    const result = await server.inspectUrl(SHORT_MAP_URL);

    expect(result.kind).toBeNull();
  });
});
