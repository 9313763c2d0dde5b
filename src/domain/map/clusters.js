import Supercluster from 'supercluster';

import { wrapLongitude } from './geodesy';
import { MARKER_LAYOUT } from './markerLayout';
import { createViewFilter, getLongitudeSpan, getWorldSizePoints } from './projection';
import { groupByKey } from '../groupByKey';

/** Markers this far outside the view are drawn too, so a short pan uncovers no empty strip. */
const VIEW_MARGIN_POINTS = 120;
/** Well under the cluster radius, so the places of one cell belong to one cluster anyway. */
const CELL_WIDTH_POINTS = 24;
const WORLD_BOUNDS = [-180, -90, 180, 90];

/**
 * Clusters the places in view, at the camera's zoom only. The selected place is never clustered.
 * Returns serializable `markers`, and `getMarkerPlaces(markerId)` for the places behind each.
 */
export function clusterPlaces({ pinnedPlaces, camera, viewport, selectedId }) {
  const visiblePlaces = pinnedPlaces.filter(createViewFilter(camera, viewport, VIEW_MARGIN_POINTS));
  const selectedPlace = selectedId && visiblePlaces.find(({ id }) => id === selectedId);
  const unselectedPlaces = visiblePlaces.filter((place) => place !== selectedPlace);

  const clusters = clusterCells(groupByCell(unselectedPlaces, camera.zoom), camera);
  if (selectedPlace) clusters.unshift({ places: [selectedPlace] });
  const markers = clusters.map(({ places, center }) =>
    places.length === 1
      ? createPinMarker(places[0], selectedId)
      : createClusterMarker(places, center),
  );

  function getMarkerPlaces(markerId) {
    return clusters[markers.findIndex(({ id }) => id === markerId)]?.places ?? [];
  }

  return { markers, getMarkerPlaces };
}

// Indexing cells instead of places bounds the index by the screen's area.
function groupByCell(places, zoom) {
  const widthDegrees = getLongitudeSpan(CELL_WIDTH_POINTS, zoom);
  // Mercator stretches latitude: this height is square at 60°.
  const heightDegrees = widthDegrees / 2;
  const rowCount = Math.ceil(180 / heightDegrees) + 1;

  function getCellKey({ lat, lng }) {
    return Math.floor(lng / widthDegrees) * rowCount + Math.floor(lat / heightDegrees);
  }

  return [...groupByKey(places, getCellKey).values()];
}

function clusterCells(cells, camera) {
  // One level whose extent is the world's size on screen gives a radius in screen points.
  const index = new Supercluster({
    maxZoom: 0,
    extent: getWorldSizePoints(camera.zoom),
    radius: MARKER_LAYOUT.touchSize,
    reduce(cluster, { places }) {
      cluster.places = cluster.places.concat(places);
    },
  });

  // Longitudes relative to the camera move the index's seam out of the view.
  index.load(
    cells.map((places) => {
      const coordinates = [wrapLongitude(places[0].lng - camera.lng), places[0].lat];
      return { type: 'Feature', properties: { places }, geometry: { type: 'Point', coordinates } };
    }),
  );
  return index.getClusters(WORLD_BOUNDS, 0).map(({ geometry, properties }) => {
    const [relativeLng, lat] = geometry.coordinates;
    return {
      places: properties.places,
      center: { lat, lng: wrapLongitude(relativeLng + camera.lng) },
    };
  });
}

function createPinMarker({ id, kind, lat, lng, title }, selectedId) {
  const accessibilityLabel = `Pin: ${title}`;
  return { id, kind, lat, lng, label: title, accessibilityLabel, isSelected: id === selectedId };
}

function createClusterMarker(places, center) {
  const count = places.length;
  return {
    id: `cluster:${places[0].id}`,
    kind: 'cluster',
    ...center,
    countText: count < 1000 ? String(count) : `${Math.round(count / 1000)}k`,
    accessibilityLabel: `Group of ${count} places`,
  };
}
