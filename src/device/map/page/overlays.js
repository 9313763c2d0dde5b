import L from 'leaflet';

import { createLayerSet } from './layerSet';
import { unwrapLongitude } from '../../../domain/map/geodesy';
import { MARKER_LAYOUT } from '../../../domain/map/markerLayout';

/** Leaflet orders markers by their screen row, to which these offsets are added. */
const Z_INDEX_OFFSETS = { decoration: -10_000, marker: 0, selectedMarker: 10_000 };

export function createOverlayRenderer(map, onMarkerPress) {
  // Leaflet repeats the world sideways but draws a marker on one copy only.
  function getNearestLatLng({ lat, lng }) {
    return [lat, unwrapLongitude(lng, map.getCenter().lng)];
  }

  function createPointLayerSet({ getKey, getPoint, createLayer }) {
    return createLayerSet(map, {
      getKey,
      createLayer: (spec) => createLayer(getNearestLatLng(getPoint(spec)), spec),
      updateLayer: (layer, spec) => layer.setLatLng(getNearestLatLng(getPoint(spec))),
    });
  }

  const syncRings = createPointLayerSet({
    getKey: (ring) => ring.id,
    getPoint: (ring) => ring.center,
    createLayer: createRing,
  });
  const syncRingLabels = createPointLayerSet({
    getKey: (ring) => ring.id,
    getPoint: (ring) => ring.labelPoint,
    createLayer: (latLng, ring) => createDecoration(latLng, 'ring-label', ring.label),
  });
  const syncPositions = createPointLayerSet({
    getKey: () => 'position',
    getPoint: (position) => position,
    createLayer: (latLng) => createDecoration(latLng, 'position'),
  });
  const syncMarkers = createPointLayerSet({
    getKey: ({ id, kind, labelSide, accessibilityLabel, isSelected }) =>
      JSON.stringify([id, kind, labelSide, accessibilityLabel, isSelected]),
    getPoint: (marker) => marker,
    createLayer: (latLng, marker) =>
      createMarker(latLng, marker).on('click', () => onMarkerPress(marker.id)),
  });

  return function renderOverlays({ markers, rings, position }) {
    syncRings(rings);
    syncRingLabels(rings.filter((ring) => ring.label));
    syncPositions(position ? [position] : []);
    syncMarkers(markers);
  };
}

function createRing(latLng, { radiusMeters, isFilled }) {
  const className = isFilled ? 'ring filled' : 'ring';
  return L.circle(latLng, { radius: radiusMeters, className, interactive: false });
}

function createDecoration(latLng, className, text) {
  return L.marker(latLng, {
    icon: createIcon(createElement('span', className, text)),
    interactive: false,
    keyboard: false,
    zIndexOffset: Z_INDEX_OFFSETS.decoration,
  });
}

function createMarker(
  latLng,
  { kind, label, labelSide, countText, accessibilityLabel, isSelected },
) {
  const button = createElement('button', isSelected ? 'marker selected' : 'marker');
  button.setAttribute('aria-label', accessibilityLabel);
  button.append(createElement('span', `disc ${kind}`, countText));
  if (label) button.append(createElement('span', `marker-label ${labelSide}`, label));

  return L.marker(latLng, {
    icon: createIcon(button),
    keyboard: false,
    zIndexOffset: isSelected ? Z_INDEX_OFFSETS.selectedMarker : Z_INDEX_OFFSETS.marker,
  });
}

function createIcon(element) {
  const { touchSize } = MARKER_LAYOUT;
  return L.divIcon({ html: element, className: 'icon', iconSize: [touchSize, touchSize] });
}

// `text` can be a user's title, so it enters the page through textContent only.
function createElement(tagName, className, text = '') {
  return Object.assign(document.createElement(tagName), { className, textContent: text });
}
