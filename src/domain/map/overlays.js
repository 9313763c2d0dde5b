import { clusterPlaces } from './clusters';
import { layOutLabels } from './labels';
import { getWalkingRings } from './rings';

/**
 * Works out everything that a renderer draws over the tiles for one camera: `overlays` is
 * { markers, rings, position }. Labels avoid `controlFrames`, a list of { left, top, width, height }.
 */
export function buildOverlays({
  pinnedPlaces,
  camera,
  viewport,
  selectedId,
  position = null,
  controlFrames = [],
}) {
  const { markers, getMarkerPlaces } = clusterPlaces({
    pinnedPlaces,
    camera,
    viewport,
    selectedId,
  });
  const rings = position ? getWalkingRings(position, camera.zoom) : [];
  const overlays = {
    ...layOutLabels({ markers, rings, position, camera, viewport, controlFrames }),
    position,
  };
  return { overlays, getMarkerPlaces };
}
