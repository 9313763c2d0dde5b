// Runs the generated Android page from a file URL with real tiles, as the WebView does.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { launchChromium, openLoopbackPage } from '../../dev/chromium';
import { buildOverlays } from '../../src/domain/map/overlays';
import { readTileArchive } from '../../src/domain/map/tileArchive';
import {
  buildTileLayers,
  getStreetTileName,
  listStreetTiles,
} from '../../src/domain/map/tileLayers';
import { MAP_COLORS } from '../../src/theme/mapColors';
import {
  APIA,
  buildPlace,
  getStreetPoint,
  LISBON,
  STREET_CAMERA,
  SUVA,
  VIEWPORT,
} from '../support/mapData';
import { waitUntil } from '../support/waitUntil';

const PAGE_PATH = path.resolve('assets/map/page.html');
const COUNTRY_CAMERA = { ...LISBON, zoom: 5 };

const directory = mkdtempSync(path.join(tmpdir(), 'findling-map-'));
const directoryUri = `${pathToFileURL(directory)}/`;
let browser;

beforeAll(async () => {
  browser = await launchChromium();
  for (const [tilePath, bytes] of readTileArchive(readFileSync('assets/tiles/world.zip'), 'dark')) {
    mkdirSync(path.join(directory, path.dirname(tilePath)), { recursive: true });
    writeFileSync(path.join(directory, tilePath), bytes);
  }
});

afterAll(async () => {
  await browser?.close();
  rmSync(directory, { recursive: true });
});

function sendCommand(page, command) {
  return page.evaluate(
    (data) => document.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify(command),
  );
}

function renderMap(page, { camera = STREET_CAMERA, pinnedPlaces = [], streetRevision = 0 }) {
  return sendCommand(page, {
    type: 'renderMap',
    themeName: 'dark',
    colors: MAP_COLORS.dark,
    tileLayers: buildTileLayers({
      worldDirectoryUri: directoryUri,
      streetDirectoryUri: directoryUri,
      streetRevision,
    }),
    overlays: buildOverlays({ pinnedPlaces, camera, viewport: VIEWPORT, position: LISBON })
      .overlays,
  });
}

async function openMap({ camera = STREET_CAMERA, pinnedPlaces } = {}) {
  const page = await openLoopbackPage(browser, {
    viewport: { width: VIEWPORT.width, height: VIEWPORT.height },
  });
  const events = [];
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.exposeFunction('receiveEvent', (text) => events.push(JSON.parse(text)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: window.receiveEvent }');

  await page.goto(pathToFileURL(PAGE_PATH).href);
  await sendCommand(page, { type: 'moveCamera', camera });
  await renderMap(page, { camera, pinnedPlaces });
  return { page, events, requestedUrls };
}

function countLoadedTiles(page, urlPrefix) {
  return page.locator(`img.leaflet-tile-loaded[src^="${urlPrefix}"]`).count();
}

async function getMarkerCenter(page, title) {
  const { x, y, width, height } = await page.getByRole('button', { name: title }).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('is what `npm run build:map-page` makes of the current source', () => {
  const outputPath = path.join(directory, 'page.html');

  execFileSync(process.execPath, ['--no-warnings', 'scripts/buildMapPage.mjs', outputPath]);

  expect(readFileSync(outputPath).equals(readFileSync(PAGE_PATH))).toBe(true);
});

test('draws the bundled tiles with no network request', async () => {
  const { page, requestedUrls } = await openMap({
    camera: COUNTRY_CAMERA,
    pinnedPlaces: [buildPlace('Garden', LISBON)],
  });

  await waitUntil(() => countLoadedTiles(page, `${directoryUri}5/`));

  expect(requestedUrls.filter((url) => !/^(file|data):/.test(url))).toEqual([]);
});

test('shows a title made of HTML as text', async () => {
  const title = '<b>Café</b><img src=x>';

  const { page } = await openMap({ pinnedPlaces: [buildPlace(title, LISBON)] });

  expect(await page.getByRole('button').textContent()).toBe(title);
});

test('draws a pin where the shared projection puts it', async () => {
  const { page } = await openMap({
    pinnedPlaces: [buildPlace('Garden', getStreetPoint(100, -50))],
  });

  expect(await getMarkerCenter(page, 'Garden')).toEqual({
    x: expect.closeTo(VIEWPORT.width / 2 + 100, -0.5),
    y: expect.closeTo(VIEWPORT.height / 2 - 50, -0.5),
  });
});

test('draws a pin across the antimeridian on the visible world copy', async () => {
  const { page } = await openMap({
    camera: { ...SUVA, zoom: 4 },
    pinnedPlaces: [buildPlace('Apia', APIA)],
  });

  expect((await getMarkerCenter(page, 'Apia')).x).toBeCloseTo(306, -0.5);
});

test('reports a pressed pin', async () => {
  const { page, events } = await openMap({ pinnedPlaces: [buildPlace('Garden', LISBON)] });

  await page.getByRole('button', { name: 'Garden' }).click();

  expect(await waitUntil(() => events.find(({ type }) => type === 'markerPress'))).toMatchObject({
    markerId: 'Garden',
  });
});

test('reports a wrapped longitude after crossing the antimeridian', async () => {
  const { page, events } = await openMap({ camera: { ...SUVA, zoom: 4 } });

  await sendCommand(page, { type: 'moveCamera', camera: { ...APIA, zoom: 5 }, isAnimated: true });

  const { camera } = await waitUntil(() => events.find((event) => event.camera?.zoom === 5));
  expect(camera.lng).toBeCloseTo(APIA.lng);
});

test('shows the grid where street tiles are missing', async () => {
  const { page } = await openMap();

  await waitUntil(() => countLoadedTiles(page, 'data:image/png'));

  expect(await countLoadedTiles(page, directoryUri)).toBe(0);
});

test('loads a street tile that reached the cache after it failed', async () => {
  const camera = { ...APIA, zoom: 15 };
  const { page } = await openMap({ camera });
  await waitUntil(() => page.evaluate(() => [...document.images].every((image) => image.complete)));
  const tileName = getStreetTileName(listStreetTiles(camera, { width: 1, height: 1 })[0]);
  writeFileSync(path.join(directory, tileName), readFileSync('assets/tiles/grid-light.png'));

  await renderMap(page, { camera, streetRevision: 1 });

  expect(await waitUntil(() => countLoadedTiles(page, directoryUri + tileName))).toBe(1);
});
