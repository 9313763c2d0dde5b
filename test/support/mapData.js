import { getPointAtOffset } from '../../src/domain/map/projection';

export const LISBON = { lat: 38.7107, lng: -9.1421 };
export const PORTO = { lat: 41.1456, lng: -8.6146 };
export const TOKYO = { lat: 35.6654, lng: 139.7707 };
/** Suva is west of the antimeridian and Apia is east of it, about 1,150 km apart. */
export const SUVA = { lat: -18.1416, lng: 178.4419 };
export const APIA = { lat: -13.8333, lng: -171.7667 };

export const VIEWPORT = { width: 390, height: 748, insets: { top: 104, bottom: 292 } };
export const STREET_CAMERA = { ...LISBON, zoom: 15 };

/** Returns a pinned place whose id is its title. */
export function buildPlace(title, point, fields) {
  return { id: title, kind: 'place', title, createdAt: 0, ...point, ...fields };
}

/** Returns the point that STREET_CAMERA shows `x` points right of and `y` below its centre. */
export function getStreetPoint(x, y) {
  return getPointAtOffset({ x, y }, STREET_CAMERA);
}

/** Returns 5,000 places in a grid of 100 by 50 around Lisbon. */
export function buildPlaceGrid(stepDegrees) {
  return Array.from({ length: 5000 }, (_, index) =>
    buildPlace(`Place ${index}`, {
      lat: LISBON.lat + (Math.floor(index / 100) - 25) * stepDegrees,
      lng: LISBON.lng + ((index % 100) - 50) * stepDegrees,
    }),
  );
}
