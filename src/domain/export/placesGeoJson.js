import { generateJsonArray } from './libraryJson';
import { isPlaceKind } from '../../../functions/shared/kinds';

function buildFeature({ title, kind, address, url, comment, createdAt, lat, lng }) {
  return {
    type: 'Feature',
    geometry: lat === null ? null : { type: 'Point', coordinates: [lng, lat] },
    properties: { name: title, kind, address, url, description: comment, date: createdAt },
  };
}

/** Yields the serialized library's places as GeoJSON in parts. One without a pin has no geometry. */
export function* generatePlacesGeoJson({ items }) {
  yield '{"type":"FeatureCollection","features":';
  yield* generateJsonArray(items.filter((item) => isPlaceKind(item.kind)).map(buildFeature));
  yield '}\n';
}
