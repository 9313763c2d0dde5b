// The Leaflet page that draws the map on Android. `npm run build:map-page` bundles this directory
// into assets/map/page.html. usePageBridge.js is the other end of its messages.

import 'leaflet/dist/leaflet.css';
import './page.css';

import L from 'leaflet';

import { createOverlayRenderer } from './overlays';
import { createTileRenderer } from './tiles';
import { MAX_ZOOM, MIN_ZOOM } from '../../../domain/map/camera';
import { unwrapLongitude, wrapLongitude } from '../../../domain/map/geodesy';
import { MARKER_LAYOUT } from '../../../domain/map/markerLayout';
import { MAX_LATITUDE } from '../../../domain/map/projection';
import { isWorldZoom } from '../../../domain/map/tileLayers';

const ANIMATION_SECONDS = 0.6;
const POLAR_RETURN_LATITUDE = 75;

const map = L.map('map', {
  attributionControl: false,
  zoomControl: false,
  zoomSnap: 0,
  minZoom: MIN_ZOOM,
  maxZoom: MAX_ZOOM,
});

const renderTiles = createTileRenderer(map);
const renderOverlays = createOverlayRenderer(map, (markerId) =>
  postEvent({ type: 'markerPress', markerId }),
);

function postEvent(event) {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

function reportCamera() {
  const { lat, lng } = map.getCenter();
  postEvent({
    type: 'cameraChange',
    camera: { lat, lng: wrapLongitude(lng), zoom: map.getZoom() },
  });
}

// Leaflet's maxBounds would also move a camera that is offset to clear the Near me sheet.
function returnFromPole() {
  const { lat, lng } = map.getCenter();
  if (Math.abs(lat) > MAX_LATITUDE) map.panTo([Math.sign(lat) * POLAR_RETURN_LATITUDE, lng]);
}

function setCssVariables(values, unit = '') {
  for (const [name, value] of Object.entries(values)) {
    document.documentElement.style.setProperty(`--${name}`, value + unit);
  }
}

function moveCamera({ camera: { lat, lng, zoom }, isAnimated }) {
  // flyTo divides by the size of the map, which is 0 until the WebView has been laid out.
  if (isAnimated && map.getSize().x > 0) {
    const nearestLng = unwrapLongitude(lng, map.getCenter().lng);
    map.flyTo([lat, nearestLng], zoom, { duration: ANIMATION_SECONDS });
  } else {
    map.setView([lat, lng], zoom, { animate: false });
  }
}

function renderMap({ themeName, colors, tileLayers, overlays }) {
  setCssVariables(colors);
  renderTiles(themeName, tileLayers);
  renderOverlays(overlays);
}

function runCommand({ data }) {
  const command = JSON.parse(data);
  if (command.type === 'moveCamera') moveCamera(command);
  else renderMap(command);
}

setCssVariables(MARKER_LAYOUT, 'px');
map.on('moveend', reportCamera);
map.on('moveend', returnFromPole);
map.on('moveend', () =>
  map.getContainer().classList.toggle('world-zoom', isWorldZoom(map.getZoom())),
);
map.on('click', () => postEvent({ type: 'press' }));
document.addEventListener('pointerdown', () => postEvent({ type: 'touchStart' }));
// On Android, react-native-webview dispatches its messages on the document, not the window.
document.addEventListener('message', runCommand);
