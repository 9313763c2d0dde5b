import { createElement, useImperativeHandle } from 'react';

/** Tests find it by the label "Map view", read its props and fire its events. Markers are buttons. */
function FakeMapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ moveCamera: (camera) => props.onCameraChange(camera) }));

  const markerButtons = props.overlays.markers.map(({ id, accessibilityLabel }) =>
    createElement('Marker', {
      key: id,
      accessible: true,
      role: 'button',
      'aria-label': accessibilityLabel,
      onPress: () => props.onMarkerPress(id),
    }),
  );
  return createElement('MapView', { ...props, 'aria-label': 'Map view' }, markerButtons);
}

export function createFakeMap() {
  return {
    MapView: FakeMapView,
    loadWorldTiles: async (themeName) => `file:///world-tiles/${themeName}/`,
    cacheStreetTiles: async ({ tiles }) => ({
      directoryUri: 'file:///street-tiles/',
      addedCount: tiles.length,
    }),
  };
}
