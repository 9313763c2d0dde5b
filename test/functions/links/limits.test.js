import { once } from 'node:events';
import { gzipSync } from 'node:zlib';

import { buildMetaTags, respondWithHtml, respondWithRedirect, startPageServer } from './pageServer';
import { PAGE_MAX_BYTES } from '../../../functions/src/links/fetchPage';

// An undefined agent selects the production one.
const PRODUCTION_HTTP_AGENT = { httpAgent: undefined };
const PRODUCTION_AGENTS = { httpAgent: undefined, httpsAgent: undefined };
const OVERSIZED_PAGE = `<title>Start</title>${' '.repeat(PAGE_MAX_BYTES)}${buildMetaTags({ 'og:title': 'End' })}`;

let server;

beforeEach(async () => {
  server = await startPageServer();
});

afterEach(() => server.stopServer());

describe('a private address', () => {
  test.each(['http://127.0.0.1', 'https://127.0.0.1', 'http://localhost'])(
    'is refused at %s',
    async (origin) => {
      await server.inspectUrl(`${origin}:${server.port}/private`, PRODUCTION_AGENTS);

      expect(server.fetchErrors[0].message).toMatch('private IP address');
      expect(server.requestedPaths).toEqual([]);
    },
  );

  test('is refused as the target of a later redirect', async () => {
    server.routes.set('/first', respondWithRedirect('/second'));
    server.routes.set('/second', respondWithRedirect(`http://127.0.0.1:${server.port}/private`));

    await server.inspectUrl('https://site.example/first', PRODUCTION_HTTP_AGENT);

    expect(server.fetchErrors[0].message).toMatch('private IP address');
    expect(server.requestedPaths).toEqual(['/first', '/second']);
  });
});

describe('the timeout', () => {
  test.each([
    ['sends no headers', () => {}],
    ['never ends its body', (response) => response.writeHead(200).write('<html>')],
    [
      'never ends its compressed body',
      (response) =>
        response
          .writeHead(200, { 'Content-Encoding': 'gzip' })
          .write(gzipSync('<html>').subarray(0, 12)),
    ],
  ])('cancels a request whose server %s', async (_behaviour, sendResponse) => {
    server.routes.set('/page', sendResponse);

    await server.inspectUrl('https://site.example/page', { timeoutMs: 200 });

    expect(server.fetchErrors).toMatchObject([{ code: 'ERR_CANCELED' }]);
  });
});

describe('the size limit', () => {
  test('stops reading a body that never ends', async () => {
    server.routes.set('/page', (response) => response.writeHead(200).write(OVERSIZED_PAGE));

    const result = await server.inspectUrl('https://site.example/page');

    expect(result.title).toBe('Start');
  });

  test('applies after decompression', async () => {
    const headers = { 'Content-Encoding': 'gzip' };
    server.routes.set('/page', respondWithHtml(gzipSync(OVERSIZED_PAGE), { headers }));

    const result = await server.inspectUrl('https://site.example/page');

    expect(result.title).toBe('Start');
  });
});

test('reads a page of unclosed elements', async () => {
  server.routes.set(
    '/page',
    respondWithHtml('<title>Heat</title>'.padEnd(PAGE_MAX_BYTES, '<div>')),
  );

  const result = await server.inspectUrl('https://site.example/page');

  expect(result.title).toBe('Heat');
});

test('closes the connection of a download that it does not read', async () => {
  let closeEvent;
  server.routes.set('/video', (response) => {
    closeEvent = once(response, 'close');
    response.writeHead(200, { 'Content-Type': 'video/mp4' }).write('data');
  });

  await server.inspectUrl('https://site.example/video');

  await expect(closeEvent).resolves.toEqual([]);
});
