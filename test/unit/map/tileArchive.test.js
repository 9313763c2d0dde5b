import { readdirSync, readFileSync, statSync } from 'node:fs';

import { createCanvas, loadImage } from '@napi-rs/canvas';

import { projectLatitude, projectLongitude } from '../../../src/domain/map/projection';
import { readTileArchive } from '../../../src/domain/map/tileArchive';
import {
  getTilePath,
  SEA_TILE_PATH,
  TILE_SIZE_PIXELS,
  WORLD_TILES_MAX_ZOOM,
} from '../../../src/domain/map/tileFormat';
import { TILE_COLORS } from '../../../src/theme/tileColors';

const ARCHIVE_BYTES = readFileSync('assets/tiles/world.zip');

async function readColorAt(tiles, { lat, lng }) {
  const z = WORLD_TILES_MAX_ZOOM;
  const x = projectLongitude(lng) * 2 ** z;
  const y = projectLatitude(lat) * 2 ** z;
  const path = getTilePath({ z, x: Math.floor(x), y: Math.floor(y) });
  const image = await loadImage(Buffer.from(tiles.get(path) ?? tiles.get(SEA_TILE_PATH)));

  const context = createCanvas(1, 1).getContext('2d');
  context.drawImage(
    image,
    -Math.floor((x % 1) * TILE_SIZE_PIXELS),
    -Math.floor((y % 1) * TILE_SIZE_PIXELS),
  );
  const rgb = Buffer.from(context.getImageData(0, 0, 1, 1).data).subarray(0, 3);
  return `#${rgb.toString('hex').toUpperCase()}`;
}

test('the bundled tiles take at most 12 MB', () => {
  const sizes = readdirSync('assets/tiles').map((name) => statSync(`assets/tiles/${name}`).size);

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(12_000_000);
});

describe.each(['dark', 'light'])('the %s theme', (themeName) => {
  const tiles = readTileArchive(ARCHIVE_BYTES, themeName);

  test.each([
    { name: 'the Sahara', lat: 25, lng: 2, expected: 'land' },
    { name: 'Chukotka, east of the antimeridian', lat: 67, lng: -177, expected: 'land' },
    { name: 'Antarctica', lat: -80, lng: 60, expected: 'land' },
    { name: 'the Atlantic', lat: 30, lng: -40, expected: 'sea' },
    { name: 'the Norwegian Sea', lat: 67, lng: 2, expected: 'sea' },
    { name: 'the Caspian Sea', lat: 42, lng: 50.5, expected: 'sea' },
  ])('draws $name as $expected', async ({ lat, lng, expected }) => {
    expect(await readColorAt(tiles, { lat, lng })).toBe(TILE_COLORS[themeName][expected]);
  });
});

test('refuses a theme that has no palette', () => {
  expect(() => readTileArchive(ARCHIVE_BYTES, 'sepia')).toThrow('no palette for theme "sepia"');
});
