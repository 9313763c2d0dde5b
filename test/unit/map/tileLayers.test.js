import { buildTileLayers, listStreetTiles } from '../../../src/domain/map/tileLayers';
import { LISBON, STREET_CAMERA, VIEWPORT } from '../../support/mapData';

function listDistinctValues(tiles, coordinateName) {
  return [...new Set(tiles.map((tile) => tile[coordinateName]))];
}

test('has no layer over the grid until tiles are on disk', () => {
  expect(buildTileLayers({})).toEqual([]);
});

test('starts the street layer at the zoom after the world layer ends', () => {
  const [, world, street] = buildTileLayers({
    worldDirectoryUri: 'file:///world/',
    streetDirectoryUri: 'file:///street/',
  });

  expect(street.minZoom).toBe(world.maxZoom + 1);
});

test('lists the street tile under the camera', () => {
  expect(listStreetTiles(STREET_CAMERA, { width: 1, height: 1 })).toEqual([
    { z: 15, x: 15_551, y: 12_557 },
  ]);
});

test.each([
  { zoom: 5, expected: [] },
  { zoom: 14.3, expected: [14, 15] },
  { zoom: 19, expected: [18] },
])('lists street tiles of levels $expected at zoom $zoom', ({ zoom, expected }) => {
  expect(listDistinctValues(listStreetTiles({ ...LISBON, zoom }, VIEWPORT), 'z')).toEqual(expected);
});

test('wraps tile columns at the antimeridian', () => {
  const tiles = listStreetTiles({ lat: -16.8, lng: 179.999, zoom: 10 }, VIEWPORT);

  expect(listDistinctValues(tiles, 'x')).toEqual([1023, 0]);
});
