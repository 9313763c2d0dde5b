import { once } from 'node:events';
import { createServer } from 'node:http';

import { Directory, File, Paths } from 'expo-file-system';

import { createStreetTileCache } from '../../../src/device/map/streetTiles';

const TILE = { z: 15, x: 1, y: 2 };
const TILE_BYTES = new Uint8Array(100).fill(1);

const handleRequest = jest.fn();
const server = createServer(handleRequest);

function respondWith({ status = 200, contentType = 'image/png' } = {}) {
  handleRequest.mockImplementation((request, response) =>
    response
      .writeHead(status, { 'Content-Type': contentType, Connection: 'close' })
      .end(TILE_BYTES),
  );
}

function cacheTiles(tiles, { cacheStreetTiles = createStreetTileCache(), signal } = {}) {
  const urlTemplate = `http://127.0.0.1:${server.address().port}/{z}/{x}/{y}.png`;
  return cacheStreetTiles({ urlTemplate, tiles, signal });
}

function listFileNames({ directoryUri }) {
  return new Directory(directoryUri).list().map((file) => file.name);
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

beforeEach(() => respondWith());

afterEach(() => {
  jest.restoreAllMocks();
  handleRequest.mockReset();
  new Directory(Paths.cache, 'street-tiles').delete();
});

test('requests a tile by its coordinates', async () => {
  await cacheTiles([TILE]);

  expect(handleRequest.mock.lastCall[0].url).toBe('/15/1/2.png');
});

test('stores a downloaded tile', async () => {
  const { directoryUri } = await cacheTiles([TILE]);

  expect(await new File(directoryUri, '15-1-2.png').bytes()).toEqual(TILE_BYTES);
});

test.each([
  { ageDays: 29, expectedCount: 0 },
  { ageDays: 31, expectedCount: 1 },
])(
  'downloads $expectedCount tiles when the cached one is $ageDays days old',
  async ({ ageDays, expectedCount }) => {
    const { lastModified } = new File((await cacheTiles([TILE])).directoryUri, '15-1-2.png');
    jest.spyOn(Date, 'now').mockReturnValue(lastModified + ageDays * 24 * 60 * 60 * 1000);

    expect((await cacheTiles([TILE])).addedCount).toBe(expectedCount);
  },
);

test.each([
  { status: 404, contentType: 'image/png' },
  { status: 500, contentType: 'text/plain' },
  { status: 200, contentType: 'text/html' },
])('does not cache a $status response of type $contentType', async (response) => {
  respondWith(response);

  expect(listFileNames(await cacheTiles([TILE]))).toEqual([]);
});

test('adds nothing when the connection drops', async () => {
  handleRequest.mockImplementation((request) => request.destroy());

  expect((await cacheTiles([TILE])).addedCount).toBe(0);
});

test('requests nothing for a view that the user has left', async () => {
  const abortController = new AbortController();
  abortController.abort();

  await cacheTiles([TILE], { signal: abortController.signal });

  expect(handleRequest).not.toHaveBeenCalled();
});

test('evicts the oldest tile at the size limit', async () => {
  const cacheStreetTiles = createStreetTileCache({ maxBytes: 2.5 * TILE_BYTES.length });
  await cacheTiles([{ ...TILE, y: 1 }], { cacheStreetTiles });
  await cacheTiles([{ ...TILE, y: 2 }], { cacheStreetTiles });

  const result = await cacheTiles([{ ...TILE, y: 3 }], { cacheStreetTiles });

  expect(listFileNames(result)).toEqual(['15-1-2.png', '15-1-3.png']);
});
