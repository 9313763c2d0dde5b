import { wrapLongitude } from './geodesy';
import {
  clampNumber,
  getMetersPerPoint,
  getPointAtOffset,
  getZoomForWorldSize,
  projectLatitude,
  unprojectLatitude,
} from './projection';

export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 19;

/** The ten-minute walking ring and its label. */
const STREET_VIEW_SPAN_METERS = 1750;
/** The rest of the view leaves room for the outermost pins and their labels. */
const FITTED_FRACTION = 0.64;
const MIN_UNCOVERED_HEIGHT_POINTS = 80;

/** Returns the camera that puts `point` in the middle of the area that no control covers. */
export function centerCameraOn(point, zoom, viewport) {
  const { top, bottom } = viewport.insets;
  const clampedZoom = clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);
  const pointCamera = { lat: point.lat, lng: point.lng, zoom: clampedZoom };
  return { ...getPointAtOffset({ x: 0, y: (bottom - top) / 2 }, pointCamera), zoom: clampedZoom };
}

/** The inverse of centerCameraOn. */
export function getFocusPoint(camera, viewport) {
  const { top, bottom } = viewport.insets;
  return getPointAtOffset({ x: 0, y: (top - bottom) / 2 }, camera);
}

/** Returns the camera that shows what is within a short walk of `point`. */
export function getStreetCamera(point, viewport) {
  const { width, height } = getUncoveredSize(viewport);
  const metersPerPoint = STREET_VIEW_SPAN_METERS / Math.min(width, height);
  const zoom = Math.log2(getMetersPerPoint({ lat: point.lat, zoom: 0 }) / metersPerPoint);
  return centerCameraOn(point, zoom, viewport);
}

/**
 * Returns the camera that shows all `points` (at least one). It zooms no further than `maxZoom`,
 * which defaults to the street view.
 */
export function fitCameraToPoints(points, viewport, maxZoom) {
  const { west, spanDegrees } = findLongitudeRange(points);
  const top = projectLatitude(points.reduce((max, { lat }) => Math.max(max, lat), -90));
  const bottom = projectLatitude(points.reduce((min, { lat }) => Math.min(min, lat), 90));
  const center = {
    lat: unprojectLatitude((top + bottom) / 2),
    lng: wrapLongitude(west + spanDegrees / 2),
  };

  const { width, height } = getUncoveredSize(viewport);
  const worldSize =
    FITTED_FRACTION * Math.min(width / (spanDegrees / 360), height / (bottom - top));
  const zoomLimit = maxZoom ?? getStreetCamera(center, viewport).zoom;
  return centerCameraOn(center, Math.min(getZoomForWorldSize(worldSize), zoomLimit), viewport);
}

// The narrowest range that holds every longitude is the complement of the widest gap between two.
function findLongitudeRange(points) {
  const longitudes = Float64Array.from(points, (point) => point.lng).sort();
  let previous = longitudes[longitudes.length - 1] - 360;
  let widestGap = { degrees: -1, east: 0 };
  for (const lng of longitudes) {
    if (lng - previous > widestGap.degrees) widestGap = { degrees: lng - previous, east: lng };
    previous = lng;
  }
  return { west: widestGap.east, spanDegrees: Math.max(0, 360 - widestGap.degrees) };
}

// Large text can make the controls cover the whole view, hence the lower bound.
function getUncoveredSize({ width, height, insets }) {
  return {
    width,
    height: Math.max(height - insets.top - insets.bottom, MIN_UNCOVERED_HEIGHT_POINTS),
  };
}
