import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import archiveModule from '../../../assets/tiles/world.zip';
import { readTileArchive } from '../../domain/map/tileArchive';
import { SEA_TILE_PATH } from '../../domain/map/tileFormat';
import { yieldToEventLoop } from '../../domain/steps';
import { deleteIfExists } from '../fileSystem';

/** File writes are synchronous, so the JavaScript thread is released after this many. */
const WRITES_PER_TASK = 8;

/** Returns `loadWorldTiles(themeName)`, which resolves to the URI of that theme's tile directory. */
export function createWorldTileLoader() {
  const runningLoads = new Map();

  return function loadWorldTiles(themeName) {
    if (!runningLoads.has(themeName)) {
      const load = ensureUnpacked(themeName).finally(() => runningLoads.delete(themeName));
      runningLoads.set(themeName, load);
    }
    return runningLoads.get(themeName);
  };
}

async function ensureUnpacked(themeName) {
  const archive = Asset.fromModule(archiveModule);
  const themeDirectory = new Directory(Paths.cache, 'world-tiles', themeName);
  const tileDirectory = new Directory(themeDirectory, archive.hash);
  const completionMarker = new File(tileDirectory, 'complete');
  // The sea tile is written first, so it is the first to go when the system trims the cache.
  const isIntact = completionMarker.exists && new File(tileDirectory, SEA_TILE_PATH).exists;
  if (isIntact) return tileDirectory.uri;

  await archive.downloadAsync();
  const tiles = readTileArchive(await new File(archive.localUri).bytes(), themeName);

  // This removes an interrupted attempt, and the tiles of an earlier release.
  deleteIfExists(themeDirectory);
  await writeTiles(tiles, tileDirectory);
  completionMarker.create();
  return tileDirectory.uri;
}

async function writeTiles(tiles, directory) {
  let writeCount = 0;
  for (const [path, bytes] of tiles) {
    const file = new File(directory, path);
    file.create({ intermediates: true });
    file.write(bytes);
    writeCount += 1;
    if (writeCount % WRITES_PER_TASK === 0) await yieldToEventLoop();
  }
}
