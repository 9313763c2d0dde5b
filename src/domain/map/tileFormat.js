// The format of assets/tiles/world.zip. This file has no imports, so that Node scripts can read it.
//
// The archive holds indexed PNGs named {z}/{x}/{y}.png, and one PLTE chunk per theme. Themes differ
// only in that chunk, so they share every tile. A tile of open sea is left out.

export const TILE_SIZE_PIXELS = 512;
export const WORLD_TILES_MAX_ZOOM = 6;
export const SEA_TILE_PATH = 'sea.png';

/** A PNG's signature and IHDR chunk take 33 bytes, and the PLTE chunk follows them. */
export const PALETTE_CHUNK_OFFSET = 33;

export function getPalettePath(themeName) {
  return `palettes/${themeName}.plte`;
}

export function getTilePath({ z, x, y }) {
  return `${z}/${x}/${y}.png`;
}
