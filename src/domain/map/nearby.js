import { getFocusPoint } from './camera';
import { formatDistance, METERS_PER_KILOMETER, METERS_PER_MILE } from './format';
import { getDistanceMeters, isInSameCity } from './geodesy';
import { createViewFilter } from './projection';

/**
 * Chooses the point that "Near me" measures from: `position` while the map shows it or its city,
 * otherwise the middle of the map.
 */
export function chooseOrigin({ position, camera, viewport }) {
  const focusPoint = getFocusPoint(camera, viewport);
  if (!position) return focusPoint;

  const isInView = createViewFilter(camera, viewport);
  return isInSameCity(position, focusPoint) || isInView(position) ? position : focusPoint;
}

/** Returns { place, distanceMeters } for each place, nearest to `origin` first. */
export function sortByDistance(pinnedPlaces, origin) {
  return pinnedPlaces
    .map((place) => ({ place, distanceMeters: getDistanceMeters(origin, place) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Summarizes the result of sortByDistance, as in "7 within 2 km". */
export function summarizeNearby(entries, isMetric) {
  const radiusMeters = isMetric ? 2 * METERS_PER_KILOMETER : METERS_PER_MILE;
  const firstDistantIndex = entries.findIndex((entry) => entry.distanceMeters > radiusMeters);
  const nearbyCount = firstDistantIndex === -1 ? entries.length : firstDistantIndex;
  return `${nearbyCount || 'None'} within ${formatDistance(radiusMeters, isMetric)}`;
}
