import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE } from './geodesy';
import { getMetersPerPoint } from './projection';

const WALKING_METERS_PER_MINUTE = 80;
const RING_MINUTES = [5, 10, 20];
/** A smaller ring would crowd the position dot and the label of the next ring. */
const MIN_RADIUS_POINTS = 40;

/** Returns the rings around `center` that are large enough to read at `zoom`, smallest first. */
export function getWalkingRings(center, zoom) {
  const minRadiusMeters = MIN_RADIUS_POINTS * getMetersPerPoint({ lat: center.lat, zoom });
  return RING_MINUTES.map((minutes) => createRing(center, minutes)).filter(
    (ring) => ring.radiusMeters >= minRadiusMeters,
  );
}

function createRing({ lat, lng }, minutes) {
  const radiusMeters = minutes * WALKING_METERS_PER_MINUTE;
  const radiusDegrees = radiusMeters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
  const isInnermost = minutes === RING_MINUTES[0];
  return {
    id: `ring:${minutes}`,
    center: { lat, lng },
    radiusMeters,
    isFilled: isInnermost,
    label: isInnermost ? `${minutes} min` : `${minutes} min walk`,
    labelPoints: [lat + radiusDegrees, lat - radiusDegrees].map((labelLat) => ({
      lat: labelLat,
      lng,
    })),
  };
}
