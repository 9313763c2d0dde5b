import { fireEvent, screen } from '@testing-library/react-native';

import { MapView } from '../../../src/device/map/MapView.android';
import { PORTO, STREET_CAMERA } from '../../support/mapData';
import { renderMapView } from '../support/renderMapView';

jest.mock('expo-asset', () => ({ useAssets: () => [[{ localUri: 'file:///page.html' }]] }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderAndroidMap() {
  const commands = [];
  const props = renderMapView(MapView, { postMessage: (text) => commands.push(JSON.parse(text)) });
  return { ...props, commands };
}

test('sends nothing before the page has loaded', () => {
  const { ref, commands } = renderAndroidMap();

  ref.current.moveCamera(STREET_CAMERA, { isAnimated: true });

  expect(commands).toEqual([]);
});

test('sends the camera and then the pins once the page has loaded', () => {
  const { commands } = renderAndroidMap();

  fireEvent(screen.root, 'load');

  expect(commands).toMatchObject([
    { type: 'moveCamera', camera: STREET_CAMERA },
    { type: 'renderMap', overlays: { markers: [{ id: 'Garden' }] } },
  ]);
});

test('forwards a camera move to the page', () => {
  const { ref, commands } = renderAndroidMap();
  const camera = { ...PORTO, zoom: 12 };
  fireEvent(screen.root, 'load');

  ref.current.moveCamera(camera, { isAnimated: true });

  expect(commands.at(-1)).toEqual({ type: 'moveCamera', camera, isAnimated: true });
});

test('reports a marker that was pressed in the page', () => {
  const { onMarkerPress } = renderAndroidMap();
  const data = JSON.stringify({ type: 'markerPress', markerId: 'Garden' });

  fireEvent(screen.root, 'message', { nativeEvent: { data } });

  expect(onMarkerPress).toHaveBeenCalledWith('Garden');
});

test('refuses to navigate away from the page', () => {
  renderAndroidMap();

  expect(screen.root.props.onShouldStartLoadWithRequest({ url: 'https://example.org/' })).toBe(
    false,
  );
});

test('replaces the WebView after its process was killed', () => {
  renderAndroidMap();
  const killedWebView = screen.root;

  fireEvent(killedWebView, 'renderProcessGone');

  expect(screen.root === killedWebView).toBe(false);
});
