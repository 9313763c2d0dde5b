import {
  getBearingDegrees,
  getDistanceMeters,
  hasPin,
  unwrapLongitude,
  wrapLongitude,
} from '../../../src/domain/map/geodesy';
import { APIA, LISBON, PORTO, SUVA } from '../../support/mapData';

test.each([
  { name: 'a point and itself', from: LISBON, to: LISBON, expectedKilometers: 0 },
  { name: 'Lisbon and Porto', from: LISBON, to: PORTO, expectedKilometers: 274 },
  { name: 'two sides of the antimeridian', from: SUVA, to: APIA, expectedKilometers: 1151 },
  {
    name: 'antipodes',
    from: { lat: 10, lng: 20 },
    to: { lat: -10, lng: -160 },
    expectedKilometers: 20_015,
  },
])('measures $expectedKilometers km between $name', ({ from, to, expectedKilometers }) => {
  expect(getDistanceMeters(from, to) / 1000).toBeCloseTo(expectedKilometers, 0);
});

test.each([
  { from: { lat: 0, lng: 0 }, to: { lat: 1, lng: 0 }, expected: 0 },
  { from: { lat: 0, lng: 0 }, to: { lat: 0, lng: 1 }, expected: 90 },
  { from: { lat: 0, lng: 0 }, to: { lat: -1, lng: 0 }, expected: 180 },
  { from: { lat: 0, lng: 179 }, to: { lat: 0, lng: -179 }, expected: 90 },
  { from: { lat: 0, lng: -179 }, to: { lat: 0, lng: 179 }, expected: 270 },
])('gives a bearing of $expected from $from to $to', ({ from, to, expected }) => {
  expect(getBearingDegrees(from, to)).toBeCloseTo(expected);
});

test.each([
  [10, 10],
  [181, -179],
  [-181, 179],
  [730, 10],
])('wraps longitude %d to %d', (lng, expected) => {
  expect(wrapLongitude(lng)).toBe(expected);
});

test('unwraps a longitude to the world copy of the reference', () => {
  expect(unwrapLongitude(-179, 178)).toBe(181);
});

test('counts a coordinate of 0 as a pin', () => {
  expect(hasPin({ lat: 51.48, lng: 0 })).toBe(true);
});
