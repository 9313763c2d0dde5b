import { fitCameraToPoints } from '../../../src/domain/map/camera';
import { clusterPlaces } from '../../../src/domain/map/clusters';
import {
  buildPlace,
  buildPlaceGrid,
  getStreetPoint,
  LISBON,
  STREET_CAMERA,
  VIEWPORT,
} from '../../support/mapData';

const CLOSE_PLACES = [buildPlace('West', LISBON), buildPlace('East', getStreetPoint(30, 0))];

function clusterInView(pinnedPlaces, options) {
  return clusterPlaces({ pinnedPlaces, camera: STREET_CAMERA, viewport: VIEWPORT, ...options });
}

test('draws places that are apart as pins of their kind', () => {
  const places = [
    buildPlace('Garden', LISBON),
    buildPlace('Tasca', getStreetPoint(60, 0), { kind: 'restaurant' }),
  ];

  const { markers } = clusterInView(places);

  expect(markers.map(({ kind }) => kind)).toEqual(['place', 'restaurant']);
});

test('merges places whose touch targets would overlap', () => {
  expect(clusterInView(CLOSE_PLACES).markers).toMatchObject([{ kind: 'cluster', countText: '2' }]);
});

test('returns the places behind a cluster', () => {
  const { markers, getMarkerPlaces } = clusterInView(CLOSE_PLACES);

  expect(getMarkerPlaces(markers[0].id)).toEqual(CLOSE_PLACES);
});

test('returns no places for a marker that is no longer drawn', () => {
  expect(clusterInView(CLOSE_PLACES).getMarkerPlaces('cluster:deleted')).toEqual([]);
});

test('keeps the selected place out of a cluster', () => {
  const { markers } = clusterInView(CLOSE_PLACES, { selectedId: 'East' });

  expect(markers).toMatchObject([
    { id: 'East', isSelected: true },
    { id: 'West', isSelected: false },
  ]);
});

test('merges places on both sides of the antimeridian', () => {
  const places = [
    buildPlace('West', { lat: -16.8, lng: 179.9 }),
    buildPlace('East', { lat: -16.8, lng: -179.7 }),
  ];

  const { markers } = clusterInView(places, { camera: { lat: -16.8, lng: 179, zoom: 5 } });

  expect(markers).toMatchObject([{ countText: '2', lng: expect.closeTo(-179.9) }]);
});

describe('with 5,000 places', () => {
  const places = buildPlaceGrid(0.1);
  const overviewCamera = fitCameraToPoints(places, VIEWPORT);

  test('draws only what is in view', () => {
    expect(clusterInView(places).markers).toMatchObject([LISBON]);
  });

  test('draws few markers when all are in view', () => {
    expect(clusterInView(places, { camera: overviewCamera }).markers.length).toBeLessThan(40);
  });

  test('counts each place once when all are in view', () => {
    const { markers, getMarkerPlaces } = clusterInView(places, { camera: overviewCamera });

    expect(markers.flatMap(({ id }) => getMarkerPlaces(id))).toHaveLength(places.length);
  });
});
