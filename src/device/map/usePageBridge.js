import { useEffect, useImperativeHandle, useState } from 'react';

import { MAP_COLORS } from '../../theme/mapColors';

/**
 * Connects the props of a MapView to the Leaflet page. `postMessage(text)` must be stable.
 * The host calls `connectPage` each time the page has loaded, and `receiveMessage` for its events.
 */
export function usePageBridge(props, postMessage) {
  const { ref, camera, themeName, tileLayers, overlays } = props;
  const [loadCount, setLoadCount] = useState(0);

  function postCamera(nextCamera, isAnimated) {
    postMessage(JSON.stringify({ type: 'moveCamera', camera: nextCamera, isAnimated }));
  }

  useImperativeHandle(ref, () => ({
    moveCamera(nextCamera, { isAnimated }) {
      if (loadCount > 0) postCamera(nextCamera, isAnimated);
    },
  }));

  useEffect(() => {
    if (loadCount === 0) return;
    const colors = MAP_COLORS[themeName];
    postMessage(JSON.stringify({ type: 'renderMap', themeName, colors, tileLayers, overlays }));
  }, [loadCount, overlays, postMessage, themeName, tileLayers]);

  function connectPage() {
    postCamera(camera, false);
    setLoadCount((count) => count + 1);
  }

  function receiveMessage(text) {
    const event = JSON.parse(text);
    if (event.type === 'cameraChange') props.onCameraChange?.(event.camera);
    else if (event.type === 'markerPress') props.onMarkerPress?.(event.markerId);
    else if (event.type === 'press') props.onPress?.();
    else if (event.type === 'touchStart') props.onTouchStart?.();
  }

  return { connectPage, receiveMessage };
}
