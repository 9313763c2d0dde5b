import { unzipSync } from 'fflate';

import { getPalettePath, PALETTE_CHUNK_OFFSET } from './tileFormat';

/** Returns the archive's PNGs in the colours of `themeName`, as a Map from path to bytes. */
export function readTileArchive(archiveBytes, themeName) {
  const entries = unzipSync(archiveBytes);
  const paletteChunk = entries[getPalettePath(themeName)];
  if (!paletteChunk) throw new Error(`The tile archive has no palette for theme "${themeName}".`);

  const tiles = new Map(Object.entries(entries).filter(([path]) => path.endsWith('.png')));
  for (const tileBytes of tiles.values()) tileBytes.set(paletteChunk, PALETTE_CHUNK_OFFSET);
  return tiles;
}
