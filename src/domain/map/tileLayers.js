import { getWorldSizePoints, projectLatitude, projectLongitude } from './projection';
import { getTilePath, SEA_TILE_PATH, WORLD_TILES_MAX_ZOOM } from './tileFormat';

const TEMPLATE_TILE = { z: '{z}', x: '{x}', y: '{y}' };
/** Enlarged more than once, the labels in a world tile become a blur. */
const WORLD_LAYER_MAX_ZOOM = WORLD_TILES_MAX_ZOOM + 1;
const STREET_TILES_MIN_ZOOM = WORLD_LAYER_MAX_ZOOM + 1;
const STREET_TILES_MAX_ZOOM = 18;

/** Whether the bundled tiles are on screen at `zoom`, as opposed to street tiles or the grid. */
export function isWorldZoom(zoom) {
  return Math.round(zoom) <= WORLD_LAYER_MAX_ZOOM;
}

export function getStreetTileName({ z, x, y }) {
  return `${z}-${x}-${y}.png`;
}

/**
 * Lists the layers that a renderer draws over the grid, bottom first. Each directory URI ends with
 * a slash, or is absent while it has no tiles. A new `revision` means that tiles were added.
 */
export function buildTileLayers({ worldDirectoryUri, streetDirectoryUri, streetRevision }) {
  const layers = [];
  if (worldDirectoryUri) {
    layers.push(
      { id: 'sea', urlTemplate: worldDirectoryUri + SEA_TILE_PATH, maxZoom: WORLD_LAYER_MAX_ZOOM },
      {
        id: 'world',
        urlTemplate: worldDirectoryUri + getTilePath(TEMPLATE_TILE),
        maxZoom: WORLD_LAYER_MAX_ZOOM,
        maxNativeZoom: WORLD_TILES_MAX_ZOOM,
      },
    );
  }
  if (streetDirectoryUri) {
    layers.push({
      id: 'street',
      urlTemplate: streetDirectoryUri + getStreetTileName(TEMPLATE_TILE),
      minZoom: STREET_TILES_MIN_ZOOM,
      maxNativeZoom: STREET_TILES_MAX_ZOOM,
      revision: streetRevision,
    });
  }
  return layers;
}

/** Lists the street tiles in view. Between two zoom levels, a renderer may use either. */
export function listStreetTiles(camera, viewport) {
  const zoomLevels = [Math.floor(camera.zoom), Math.ceil(camera.zoom)]
    .filter((z) => z >= STREET_TILES_MIN_ZOOM)
    .map((z) => Math.min(z, STREET_TILES_MAX_ZOOM));
  return [...new Set(zoomLevels)].flatMap((z) => listTilesAtZoom(z, camera, viewport));
}

function listTilesAtZoom(z, camera, { width, height }) {
  const tilesPerSide = 2 ** z;

  function listIndexes(centerFraction, lengthPoints) {
    const halfFraction = lengthPoints / 2 / getWorldSizePoints(camera.zoom);
    const firstIndex = Math.floor((centerFraction - halfFraction) * tilesPerSide);
    const lastIndex = Math.floor((centerFraction + halfFraction) * tilesPerSide);
    return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
  }

  const columns = listIndexes(projectLongitude(camera.lng), width);
  const rows = listIndexes(projectLatitude(camera.lat), height);
  return rows
    .filter((y) => y >= 0 && y < tilesPerSide)
    .flatMap((y) => columns.map((x) => ({ z, x: (x + tilesPerSide) % tilesPerSide, y })));
}
