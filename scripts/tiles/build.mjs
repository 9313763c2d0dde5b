// Renders the bundled map tiles into assets/tiles/ from open data in npm packages.

import { mkdir, writeFile } from 'node:fs/promises';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { zipSync } from 'fflate';

import { layOutCityLabels, registerLabelFonts } from './cityLabels.mjs';
import { drawGridTile, drawSeaTile, drawWorldTile } from './drawTile.mjs';
import { loadGeography } from './geography.mjs';
import { encodeIndexedPng, encodePaletteChunk } from './palette.mjs';
import {
  getPalettePath,
  getTilePath,
  SEA_TILE_PATH,
  WORLD_TILES_MAX_ZOOM,
} from '../../src/domain/map/tileFormat.js';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors.js';
import { TILE_COLORS } from '../../src/theme/tileColors.js';

const OUTPUT_DIRECTORY = new URL('../../assets/tiles/', import.meta.url);
const MAX_TOTAL_BYTES = 12_000_000;
/** A constant time stamp makes the archive identical from build to build. */
const ENTRY_MODIFIED_AT = new Date(2020, 0, 1);

async function renderZoomLevel(z, geography) {
  const labels = layOutCityLabels(z);
  const seaPixels = Buffer.from(drawSeaTile().data());
  const entries = {};
  for (let x = 0; x < 2 ** z; x += 1) {
    for (let y = 0; y < 2 ** z; y += 1) {
      const canvas = drawWorldTile({ z, x, y }, geography, labels);
      const isOpenSea = canvas.data().equals(seaPixels);
      if (!isOpenSea) entries[getTilePath({ z, x, y })] = encodeIndexedPng(canvas);
    }
    // Node frees the native memory of collected canvases only between tasks.
    await yieldToEventLoop();
  }
  console.log(`Zoom ${z}: ${Object.keys(entries).length} tiles, ${labels.length} labels`);
  return entries;
}

async function buildWorldArchive() {
  registerLabelFonts();
  const geography = loadGeography();
  const entries = { [SEA_TILE_PATH]: encodeIndexedPng(drawSeaTile()) };
  for (const [themeName, colors] of Object.entries(TILE_COLORS)) {
    entries[getPalettePath(themeName)] = encodePaletteChunk(colors);
  }
  for (let z = 0; z <= WORLD_TILES_MAX_ZOOM; z += 1) {
    Object.assign(entries, await renderZoomLevel(z, geography));
  }
  // PNGs are compressed already, and stored entries cost the phone no decompression.
  return zipSync(entries, { level: 0, mtime: ENTRY_MODIFIED_AT });
}

const files = {
  'grid-dark.png': drawGridTile(DARK_COLORS).encodeSync('png'),
  'grid-light.png': drawGridTile(LIGHT_COLORS).encodeSync('png'),
  'world.zip': await buildWorldArchive(),
};

const totalBytes = Object.values(files).reduce((sum, bytes) => sum + bytes.length, 0);
if (totalBytes > MAX_TOTAL_BYTES) {
  throw new Error(`Tiles take ${totalBytes} bytes; MAX_TOTAL_BYTES is ${MAX_TOTAL_BYTES}.`);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, bytes] of Object.entries(files)) {
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), bytes);
}
console.log(`Wrote ${totalBytes} bytes to assets/tiles/`);
