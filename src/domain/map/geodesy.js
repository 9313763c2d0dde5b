// Points are { lat, lng } in degrees, on a spherical Earth.

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const SAME_CITY_METERS = 15_000;

export function hasPin(item) {
  return item.lat != null && item.lng != null;
}

/** Returns the equivalent longitude in [-180, 180). */
export function wrapLongitude(lng) {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

/** Returns the equivalent longitude that is nearest to `referenceLng`. It may exceed ±180. */
export function unwrapLongitude(lng, referenceLng) {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceMeters(from, to) {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function isInSameCity(first, second) {
  return getDistanceMeters(first, second) <= SAME_CITY_METERS;
}

/** Returns the initial great-circle bearing, clockwise from north, in [0, 360). */
export function getBearingDegrees(from, to) {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
