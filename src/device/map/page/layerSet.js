/**
 * Returns a function that makes the map's layers match a list of specs. A layer is kept for as long
 * as a spec has its key, so unchanged markers and tiles do not flicker.
 */
export function createLayerSet(map, { getKey, createLayer, updateLayer }) {
  const layers = new Map();

  return function syncLayers(specs) {
    const specsByKey = new Map(specs.map((spec) => [getKey(spec), spec]));
    for (const [key, layer] of layers) {
      if (specsByKey.has(key)) continue;
      layer.remove();
      layers.delete(key);
    }
    for (const [key, spec] of specsByKey) {
      if (layers.has(key)) updateLayer(layers.get(key), spec);
      else layers.set(key, createLayer(spec).addTo(map));
    }
  };
}
