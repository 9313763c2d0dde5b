import { centerCameraOn, getStreetCamera } from '../../../src/domain/map/camera';
import { chooseOrigin, sortByDistance, summarizeNearby } from '../../../src/domain/map/nearby';
import {
  APIA,
  buildPlace,
  getStreetPoint,
  LISBON,
  PORTO,
  SUVA,
  TOKYO,
  VIEWPORT,
} from '../../support/mapData';

function chooseOriginFromLisbon(camera) {
  return chooseOrigin({ position: LISBON, camera, viewport: VIEWPORT });
}

test('measures from the device after a pan within its city', () => {
  expect(chooseOriginFromLisbon(getStreetCamera(getStreetPoint(1500, 0), VIEWPORT))).toBe(LISBON);
});

test('measures from the device while a wide view includes it', () => {
  expect(chooseOriginFromLisbon(centerCameraOn(PORTO, 4, VIEWPORT))).toBe(LISBON);
});

test('measures from the middle of the map in another city', () => {
  expect(chooseOriginFromLisbon(getStreetCamera(PORTO, VIEWPORT))).toEqual({
    lat: expect.closeTo(PORTO.lat, 6),
    lng: expect.closeTo(PORTO.lng, 6),
  });
});

test('sorts by distance across the antimeridian', () => {
  const places = [
    buildPlace('Lisbon', LISBON),
    buildPlace('Tokyo', TOKYO),
    buildPlace('Apia', APIA),
  ];

  const entries = sortByDistance(places, SUVA);

  expect(entries.map(({ place }) => place.title)).toEqual(['Apia', 'Tokyo', 'Lisbon']);
});

test.each([
  { distances: [100, 1900, 2100], isMetric: true, expected: '2 within 2 km' },
  { distances: [100, 1900], isMetric: true, expected: '2 within 2 km' },
  { distances: [100, 1900], isMetric: false, expected: '1 within 1 mi' },
  { distances: [9000], isMetric: true, expected: 'None within 2 km' },
])('summarizes $distances as $expected', ({ distances, isMetric, expected }) => {
  const entries = distances.map((distanceMeters) => ({ distanceMeters }));

  expect(summarizeNearby(entries, isMetric)).toBe(expected);
});
