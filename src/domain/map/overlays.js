import { clusterPlaces } from './clusters';
import { layOutLabels } from './labels';
import { getWalkingRings } from './rings';

/**
 * Works out everything that a renderer draws over the tiles for one camera: `overlays` is
 * { markers, rings, position }.
 */
export function buildOverlays({ pinnedPlaces, camera, viewport, selectedId, position = null }) {
  const { markers, getMarkerPlaces } = clusterPlaces({
    pinnedPlaces,
    camera,
    viewport,
    selectedId,
  });
  const rings = position ? getWalkingRings(position, camera.zoom) : [];
  const overlays = { ...layOutLabels({ markers, rings, position, camera, viewport }), position };
  return { overlays, getMarkerPlaces };
}
