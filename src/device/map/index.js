import { MapView } from './MapView';
import { createStreetTileCache } from './streetTiles';
import { createWorldTileLoader } from './worldTiles';

/**
 * `MapView` only draws: src/domain/map decides what. It fills its parent, and takes:
 * - camera: where it opens. Later moves go through ref.moveCamera(camera, { isAnimated }).
 * - viewport, themeName, tileLayers (buildTileLayers) and overlays (buildOverlays)
 * - onCameraChange(camera) after each move, onMarkerPress(markerId), onPress() and onTouchStart()
 */
export function createMap() {
  return {
    MapView,
    loadWorldTiles: createWorldTileLoader(),
    cacheStreetTiles: createStreetTileCache(),
  };
}
