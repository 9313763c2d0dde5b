import { getStreetCamera } from '../../../src/domain/map/camera';
import {
  chooseCamera,
  choosePlaceCamera,
  getClusterCamera,
  resolveCameraTarget,
} from '../../../src/domain/map/cameraChoice';
import { createViewFilter } from '../../../src/domain/map/projection';
import { isWorldZoom } from '../../../src/domain/map/tileLayers';
import {
  buildPlace,
  getStreetPoint,
  LISBON,
  PORTO,
  TOKYO,
  VIEWPORT as viewport,
} from '../../support/mapData';

const pinnedPlaces = [
  buildPlace('Older', PORTO, { createdAt: 1 }),
  buildPlace('Newest', TOKYO, { createdAt: 3 }),
  buildPlace('Old', PORTO, { createdAt: 2 }),
];

describe('the opening camera', () => {
  test('is on the device when its position is known', () => {
    expect(chooseCamera({ position: LISBON, pinnedPlaces, viewport })).toEqual(
      getStreetCamera(LISBON, viewport),
    );
  });

  test('is on the last saved place without a position', () => {
    expect(chooseCamera({ position: null, pinnedPlaces, viewport })).toEqual(
      getStreetCamera(TOKYO, viewport),
    );
  });

  test('shows the world without a position or a place', () => {
    const camera = chooseCamera({ position: null, pinnedPlaces: [], viewport });

    expect(isWorldZoom(camera.zoom)).toBe(true);
  });

  test.each([{ type: 'allPlaces' }, { type: 'place', placeId: 'deleted' }])(
    'replaces a target of type $type that has no pin',
    (target) => {
      const camera = resolveCameraTarget(target, { position: LISBON, pinnedPlaces: [], viewport });

      expect(camera).toEqual(getStreetCamera(LISBON, viewport));
    },
  );
});

describe('the camera for a cluster', () => {
  test('zooms in on places that are apart', () => {
    const camera = getClusterCamera([LISBON, getStreetPoint(30, 0)], 15, viewport);

    expect(camera.zoom).toBeGreaterThan(17);
  });

  test('is null for places that share one spot', () => {
    expect(getClusterCamera([LISBON, LISBON], 15, viewport)).toBeNull();
  });
});

describe('the camera of a small map', () => {
  const options = { place: LISBON, hasStreetTiles: false, viewport };

  test('includes a position in the same city', () => {
    const position = getStreetPoint(900, 0);

    const camera = choosePlaceCamera({ ...options, position });

    expect(createViewFilter(camera, viewport)(position)).toBe(true);
    expect(isWorldZoom(camera.zoom)).toBe(false);
  });

  test('shows the region of a distant place', () => {
    expect(isWorldZoom(choosePlaceCamera({ ...options, position: TOKYO }).zoom)).toBe(true);
  });

  test('shows the streets when there are street tiles', () => {
    const camera = choosePlaceCamera({ ...options, position: TOKYO, hasStreetTiles: true });

    expect(isWorldZoom(camera.zoom)).toBe(false);
  });
});
