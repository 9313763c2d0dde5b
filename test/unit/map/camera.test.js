import fc from 'fast-check';

import {
  centerCameraOn,
  fitCameraToPoints,
  getFocusPoint,
  getStreetCamera,
} from '../../../src/domain/map/camera';
import { getMetersPerPoint, getScreenOffset } from '../../../src/domain/map/projection';
import { APIA, LISBON, SUVA, VIEWPORT } from '../../support/mapData';

function isUncovered(point, camera) {
  const { x, y } = getScreenOffset(point, camera);
  const { width, height, insets } = VIEWPORT;
  return Math.abs(x) < width / 2 && y > insets.top - height / 2 && y < height / 2 - insets.bottom;
}

test('centres a point between the top controls and the sheet', () => {
  const camera = centerCameraOn(LISBON, 15, VIEWPORT);

  expect(VIEWPORT.height / 2 + getScreenOffset(LISBON, camera).y).toBeCloseTo(280);
});

test.each([0, 38, 70])('shows the same walking distance at latitude %d', (lat) => {
  const { zoom } = getStreetCamera({ lat, lng: 0 }, VIEWPORT);

  expect(getMetersPerPoint({ lat, zoom })).toBeCloseTo(4.97);
});

test('fits pins across the antimeridian the short way', () => {
  const camera = fitCameraToPoints([SUVA, APIA], VIEWPORT);

  expect(getFocusPoint(camera, VIEWPORT).lng).toBeCloseTo(-176.66);
});

test('fits a single pin at street zoom', () => {
  const camera = fitCameraToPoints([LISBON], VIEWPORT);

  expect(camera.zoom).toBeCloseTo(getStreetCamera(LISBON, VIEWPORT).zoom);
});

test('keeps every fitted pin clear of the controls', () => {
  const pacificPoint = fc.record({
    lat: fc.double({ min: -60, max: 60, noNaN: true }),
    lng: fc.oneof(
      fc.double({ min: 80, max: 180, noNaN: true }),
      fc.double({ min: -180, max: -80, noNaN: true }),
    ),
  });

  fc.assert(
    fc.property(fc.array(pacificPoint, { minLength: 1 }), (points) => {
      const camera = fitCameraToPoints(points, VIEWPORT);
      return points.every((point) => isUncovered(point, camera));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('has a finite zoom when the controls cover the whole view', () => {
  const coveredViewport = { ...VIEWPORT, insets: { top: 500, bottom: 500 } };

  expect(Number.isFinite(getStreetCamera(LISBON, coveredViewport).zoom)).toBe(true);
});
