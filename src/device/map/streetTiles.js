import axios from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import pLimit from 'p-limit';

import { getStreetTileName } from '../../domain/map/tileLayers';

const CACHE_MAX_BYTES = 50 * 1024 * 1024;
/** Eviction lists the whole directory, so it frees enough to be rare. */
const FRACTION_KEPT_AFTER_EVICTION = 0.8;
const TILE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const DOWNLOAD_TIMEOUT_MS = 10_000;
const DOWNLOAD_CONCURRENCY = 6;

/**
 * Returns `cacheStreetTiles({ urlTemplate, tiles, signal })`, which downloads the tiles that are
 * missing or old and resolves to { directoryUri, addedCount }. Both renderers read this cache,
 * because the one in react-native-maps has no size limit and stores error responses as tiles.
 */
export function createStreetTileCache({ maxBytes = CACHE_MAX_BYTES } = {}) {
  const limitDownloads = pLimit(DOWNLOAD_CONCURRENCY);
  let cachedBytes = null;

  return async function cacheStreetTiles({ urlTemplate, tiles, signal }) {
    const directory = new Directory(Paths.cache, 'street-tiles');
    directory.create({ idempotent: true });
    cachedBytes ??= directory.size ?? 0;

    async function cacheTile(tile) {
      const file = new File(directory, getStreetTileName(tile));
      if (file.exists && Date.now() - file.lastModified < TILE_MAX_AGE_MS) return false;

      const bytes = await downloadTile(buildTileUrl(urlTemplate, tile), signal);
      if (!bytes) return false;
      file.write(bytes);
      cachedBytes += bytes.length;
      return true;
    }

    const addedCount = (await limitDownloads.map(tiles, cacheTile)).filter(Boolean).length;
    if (cachedBytes > maxBytes) {
      cachedBytes = evictOldestFiles(directory, maxBytes * FRACTION_KEPT_AFTER_EVICTION);
    }
    return { directoryUri: directory.uri, addedCount };
  };
}

function buildTileUrl(urlTemplate, tile) {
  return urlTemplate.replace(/\{([zxy])\}/g, (_, coordinateName) => tile[coordinateName]);
}

/** Resolves to null when the server is unreachable or answers with anything but an image. */
async function downloadTile(url, signal) {
  try {
    const { data, headers } = await axios.get(url, {
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
      signal,
    });
    // A captive portal answers 200 with its login page.
    const isImage = headers['content-type']?.startsWith('image/') && data.byteLength > 0;
    return isImage ? new Uint8Array(data) : null;
  } catch (error) {
    if (axios.isAxiosError(error)) return null;
    throw error;
  }
}

/** Keeps the newest files that fit in `maxBytes`, and returns their total size. */
function evictOldestFiles(directory, maxBytes) {
  const newestFirst = directory
    .list()
    .map((file) => ({ file, sizeBytes: file.size, modifiedAt: file.lastModified }))
    .sort((first, second) => second.modifiedAt - first.modifiedAt);

  let keptBytes = 0;
  for (const { file, sizeBytes } of newestFirst) {
    if (keptBytes + sizeBytes <= maxBytes) keptBytes += sizeBytes;
    else file.delete();
  }
  return keptBytes;
}
