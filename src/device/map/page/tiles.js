import L from 'leaflet';

import { createLayerSet } from './layerSet';
import { MAX_ZOOM } from '../../../domain/map/camera';
import { GRID_TILES } from '../gridTiles';

export function createTileRenderer(map) {
  const syncLayers = createLayerSet(map, {
    getKey: (spec) => spec.urlTemplate,
    createLayer: (spec) => L.tileLayer(spec.urlTemplate, { maxZoom: MAX_ZOOM, ...spec }),
    updateLayer: retryMissingTiles,
  });

  return function renderTiles(themeName, tileLayers) {
    const specs = [{ urlTemplate: GRID_TILES[themeName], className: 'grid' }, ...tileLayers];
    syncLayers(specs.map((spec, zIndex) => ({ ...spec, zIndex })));
  };
}

// TileLayer.redraw would blank the tiles that have loaded.
function retryMissingTiles(layer, { revision }) {
  if (layer.options.revision === revision) return;
  L.setOptions(layer, { revision });
  for (const image of layer.getContainer().querySelectorAll('img:not(.leaflet-tile-loaded)')) {
    image.setAttribute('src', image.src);
  }
}
