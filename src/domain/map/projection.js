// Web Mercator. A camera is { lat, lng, zoom }: the centre of the map view and its zoom level.
// A viewport is { width, height, insets: { top, bottom } }, where insets are covered by controls.
// Screen lengths are in density-independent points.

import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE, wrapLongitude } from './geodesy';

const TILE_SIZE_POINTS = 256;
export const MAX_LATITUDE = 85.0511;

export function clampNumber(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function getWorldSizePoints(zoom) {
  return TILE_SIZE_POINTS * 2 ** zoom;
}

export function getZoomForWorldSize(worldSizePoints) {
  return Math.log2(worldSizePoints / TILE_SIZE_POINTS);
}

/** Returns the fraction of the world's width that lies west of `lng`. */
export function projectLongitude(lng) {
  return lng / 360 + 0.5;
}

/** Returns the fraction of the world's height that lies north of `lat`. */
export function projectLatitude(lat) {
  const radians = clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

export function unprojectLatitude(fraction) {
  return Math.atan(Math.sinh((0.5 - fraction) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

export function getMetersPerPoint({ lat, zoom }) {
  const parallelMeters = 2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(lat * RADIANS_PER_DEGREE);
  return parallelMeters / getWorldSizePoints(zoom);
}

/** Returns the screen offset of `point` from the centre of the view, on the nearest world copy. */
export function getScreenOffset(point, camera) {
  const worldSize = getWorldSizePoints(camera.zoom);
  return {
    x: (wrapLongitude(point.lng - camera.lng) / 360) * worldSize,
    y: (projectLatitude(point.lat) - projectLatitude(camera.lat)) * worldSize,
  };
}

/** The inverse of getScreenOffset. */
export function getPointAtOffset({ x, y }, camera) {
  const worldSize = getWorldSizePoints(camera.zoom);
  return {
    lat: unprojectLatitude(projectLatitude(camera.lat) + y / worldSize),
    lng: wrapLongitude(camera.lng + (x / worldSize) * 360),
  };
}

/** Returns the degrees of longitude that `widthPoints` covers at `zoom`. */
export function getLongitudeSpan(widthPoints, zoom) {
  return (widthPoints / getWorldSizePoints(zoom)) * 360;
}

/** Returns a predicate that tells whether a point is in the view or within `marginPoints` of it. */
export function createViewFilter(camera, { width, height }, marginPoints = 0) {
  const halfHeight = height / 2 + marginPoints;
  const north = getPointAtOffset({ x: 0, y: -halfHeight }, camera).lat;
  const south = getPointAtOffset({ x: 0, y: halfHeight }, camera).lat;
  const halfSpan = getLongitudeSpan(width / 2 + marginPoints, camera.zoom);
  return function isInView({ lat, lng }) {
    return lat <= north && lat >= south && Math.abs(wrapLongitude(lng - camera.lng)) <= halfSpan;
  };
}
