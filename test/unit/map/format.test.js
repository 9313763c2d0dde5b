import { formatBearing, formatCoordinates, formatDistance } from '../../../src/domain/map/format';

test.each([
  [347, '350 m'],
  [996, '1 km'],
  [1240, '1.2 km'],
  [9970, '10 km'],
  [1_450_300, '1,450 km'],
])('formats %d m as "%s" in metric units', (meters, expected) => {
  expect(formatDistance(meters, true)).toBe(expected);
});

test.each([
  [100, '330 ft'],
  [400, '0.2 mi'],
  [1609, '1 mi'],
  [160_934, '100 mi'],
])('formats %d m as "%s" in imperial units', (meters, expected) => {
  expect(formatDistance(meters, false)).toBe(expected);
});

test.each([
  [0, 'north'],
  [50, 'north-east'],
  [260, 'west'],
  [350, 'north'],
])('formats a bearing of %d as "%s"', (degrees, expected) => {
  expect(formatBearing(degrees)).toBe(expected);
});

test.each([
  [{ lat: 38.712, lng: -9.141 }, '38.7120° N · 9.1410° W'],
  [{ lat: -33.85678, lng: 151.2153 }, '33.8568° S · 151.2153° E'],
])('formats %j as "%s"', (point, expected) => {
  expect(formatCoordinates(point)).toBe(expected);
});
