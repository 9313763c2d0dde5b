import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import { buildOverlays } from '../../../src/domain/map/overlays';
import { buildTileLayers } from '../../../src/domain/map/tileLayers';
import { buildPlace, LISBON, STREET_CAMERA, VIEWPORT } from '../../support/mapData';

/** Renders one platform's MapView with the pin "Garden". `nativeView` is its native view's ref. */
export function renderMapView(MapView, nativeView) {
  const view = { camera: STREET_CAMERA, viewport: VIEWPORT };
  const props = {
    ...view,
    ref: createRef(),
    themeName: 'dark',
    tileLayers: buildTileLayers({ worldDirectoryUri: 'file:///world/' }),
    overlays: buildOverlays({
      ...view,
      pinnedPlaces: [buildPlace('Garden', LISBON)],
      position: LISBON,
    }).overlays,
    onCameraChange: jest.fn(),
    onMarkerPress: jest.fn(),
    onPress: jest.fn(),
  };
  render(<MapView {...props} />, { createNodeMock: () => nativeView });
  return props;
}
