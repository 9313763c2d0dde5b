import { buildOverlays } from '../../../src/domain/map/overlays';
import { buildPlace, getStreetPoint, LISBON, STREET_CAMERA, VIEWPORT } from '../../support/mapData';

/** At STREET_CAMERA. */
const INNER_RING_RADIUS_POINTS = 107;

function getOverlays(options) {
  return buildOverlays({ pinnedPlaces: [], camera: STREET_CAMERA, viewport: VIEWPORT, ...options })
    .overlays;
}

function getCenterMarker(neighborOffsets) {
  const neighbors = neighborOffsets.map(([x, y], index) =>
    buildPlace(`Neighbor ${index}`, getStreetPoint(x, y)),
  );
  const { markers } = getOverlays({ pinnedPlaces: [...neighbors, buildPlace('Center', LISBON)] });
  return markers.find(({ id }) => id === 'Center');
}

describe('the label of a pin', () => {
  test('is below it by default', () => {
    expect(getCenterMarker([])).toMatchObject({ label: 'Center', labelSide: 'below' });
  });

  test('moves aside when another pin is below', () => {
    expect(getCenterMarker([[0, 50]]).labelSide).toBe('right');
  });

  test('is hidden when pins surround it', () => {
    const marker = getCenterMarker([
      [0, 50],
      [0, -50],
      [50, 0],
      [-50, 0],
    ]);

    expect(marker.label).toBeNull();
  });

  test('avoids the label of a pin nearer to the centre', () => {
    const pinnedPlaces = [
      buildPlace('A long outer title', getStreetPoint(50, 0)),
      buildPlace('A long inner title', LISBON),
    ];

    const { markers } = getOverlays({ pinnedPlaces });

    expect(markers.map(({ labelSide }) => labelSide)).toEqual(['right', 'below']);
  });

  test('moves inward at the edge of the view', () => {
    const { markers } = getOverlays({
      pinnedPlaces: [buildPlace('A long title', getStreetPoint(180, 0))],
    });

    expect(markers[0].labelSide).toBe('left');
  });

  test('moves aside when a control is below', () => {
    const { markers } = getOverlays({
      pinnedPlaces: [buildPlace('Garden', LISBON)],
      controlFrames: [
        { left: VIEWPORT.width / 2, top: VIEWPORT.height / 2 + 25, width: 44, height: 44 },
      ],
    });

    expect(markers[0].labelSide).toBe('right');
  });

  test('is hidden when a control covers every side', () => {
    const { markers } = getOverlays({
      pinnedPlaces: [buildPlace('Garden', LISBON)],
      controlFrames: [
        { left: 0, top: VIEWPORT.height / 2 - 25, width: VIEWPORT.width, height: 50 },
      ],
    });

    expect(markers[0].label).toBeNull();
  });

  test('avoids the position dot', () => {
    const { markers } = getOverlays({
      pinnedPlaces: [buildPlace('Garden', LISBON)],
      position: getStreetPoint(0, 30),
    });

    expect(markers[0].labelSide).toBe('right');
  });
});

describe('walking rings', () => {
  test('mark 5, 10 and 20 minutes at 80 m a minute', () => {
    expect(getOverlays({ position: LISBON }).rings).toMatchObject([
      { radiusMeters: 400, label: '5 min' },
      { radiusMeters: 800, label: '10 min walk' },
      { radiusMeters: 1600, label: '20 min walk' },
    ]);
  });

  test('are absent without a position', () => {
    expect(getOverlays({ position: null }).rings).toEqual([]);
  });

  test('are absent when they would be too small to read', () => {
    expect(getOverlays({ position: LISBON, camera: { ...LISBON, zoom: 9 } }).rings).toEqual([]);
  });

  test('move their label to the south when a pin covers the north', () => {
    const pinnedPlaces = [buildPlace('Garden', getStreetPoint(0, -INNER_RING_RADIUS_POINTS))];

    const { rings } = getOverlays({ position: LISBON, pinnedPlaces });

    expect(rings[0].labelPoint.lat).toBeLessThan(LISBON.lat);
  });
});
