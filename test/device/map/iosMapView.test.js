import { fireEvent, screen } from '@testing-library/react-native';

import { MapView } from '../../../src/device/map/MapView.ios';
import { LISBON, STREET_CAMERA } from '../../support/mapData';
import { renderMapView } from '../support/renderMapView';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-asset', () => ({ useAssets: () => [[{ localUri: 'file:///grid.png' }]] }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Circle: 'Circle',
  Marker: 'Marker',
  UrlTile: 'UrlTile',
}));

function getNativeMap() {
  return screen.root.findByType('NativeMapView');
}

function listProps(type) {
  return screen.root.findAllByType(type).map(({ props }) => props);
}

test('replaces the map of MapKit with the grid, under the bundled tiles', () => {
  renderMapView(MapView);

  expect(listProps('UrlTile')).toMatchObject([
    { urlTemplate: 'file:///grid.png', shouldReplaceMapContent: true },
    { urlTemplate: 'file:///world/sea.png' },
    { urlTemplate: 'file:///world/{z}/{x}/{y}.png', tileSize: 512, maximumNativeZ: 6 },
  ]);
});

test('draws the walking rings as circles', () => {
  renderMapView(MapView);

  expect(listProps('Circle').map(({ radius }) => radius)).toEqual([400, 800, 1600]);
});

test('reports its initial region as the camera that it was given', () => {
  const { onCameraChange } = renderMapView(MapView);

  fireEvent(getNativeMap(), 'regionChangeComplete', getNativeMap().props.initialRegion);

  expect(onCameraChange).toHaveBeenCalledWith(STREET_CAMERA);
});

test('ignores the region of a map that has no size yet', () => {
  const { onCameraChange } = renderMapView(MapView);

  fireEvent(getNativeMap(), 'regionChangeComplete', {
    latitude: 0,
    longitude: 0,
    longitudeDelta: 0,
  });

  expect(onCameraChange).not.toHaveBeenCalled();
});

test('reports a requested camera without an event from MapKit', () => {
  const { onCameraChange, ref } = renderMapView(MapView, { animateToRegion: jest.fn() });

  ref.current.moveCamera(STREET_CAMERA, { isAnimated: true });

  expect(onCameraChange).toHaveBeenCalledWith(STREET_CAMERA);
});

test('limits the span of a world view to one that MapKit accepts', () => {
  const animateToRegion = jest.fn();
  const { ref } = renderMapView(MapView, { animateToRegion });

  ref.current.moveCamera({ ...LISBON, zoom: 0.5 }, { isAnimated: false });

  expect(animateToRegion).toHaveBeenCalledWith(expect.objectContaining({ longitudeDelta: 180 }), 0);
});

test('reports a pressed pin', () => {
  const { onMarkerPress } = renderMapView(MapView);

  fireEvent.press(screen.getByRole('button', { name: 'Pin: Garden' }));

  expect(onMarkerPress).toHaveBeenCalledWith('Garden');
});

test('does not report the press of a pin as a press of the map', () => {
  const { onPress } = renderMapView(MapView);

  fireEvent.press(getNativeMap(), { nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});
