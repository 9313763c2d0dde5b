import {
  centerCameraOn,
  fitCameraToPoints,
  getFocusPoint,
  getStreetCamera,
  MAX_ZOOM,
} from './camera';
import { isInSameCity } from './geodesy';
import { WORLD_TILES_MAX_ZOOM } from './tileFormat';

const WORLD_CENTER = { lat: 35, lng: 5 };
const WORLD_ZOOM = 2;
const PLACE_ZOOM = 15;

/**
 * Returns the camera for what the user asked to see. `target.type` is 'camera' (with `camera`),
 * 'place' (with `placeId`), 'allPlaces' or 'position', which is also the fallback.
 */
export function resolveCameraTarget(target, { position, pinnedPlaces, viewport }) {
  if (target.type === 'camera') return target.camera;
  if (target.type === 'allPlaces' && pinnedPlaces.length > 0) {
    return fitCameraToPoints(pinnedPlaces, viewport);
  }
  const place = target.type === 'place' && pinnedPlaces.find(({ id }) => id === target.placeId);
  return place
    ? getStreetCamera(place, viewport)
    : chooseCamera({ position, pinnedPlaces, viewport });
}

/** Chooses the opening view: the device's position, else the last saved place, else the world. */
export function chooseCamera({ position, pinnedPlaces, viewport }) {
  if (position) return getStreetCamera(position, viewport);
  if (pinnedPlaces.length === 0) return centerCameraOn(WORLD_CENTER, WORLD_ZOOM, viewport);

  const lastSavedPlace = pinnedPlaces.reduce((latest, place) =>
    place.createdAt >= latest.createdAt ? place : latest,
  );
  return getStreetCamera(lastSavedPlace, viewport);
}

/** Returns the camera that separates a cluster's `places`, or null if they share one spot. */
export function getClusterCamera(places, currentZoom, viewport) {
  const camera = fitCameraToPoints(places, viewport, MAX_ZOOM);
  if (camera.zoom === MAX_ZOOM) return null;
  const zoom = Math.max(camera.zoom, currentZoom + 1);
  return centerCameraOn(getFocusPoint(camera, viewport), zoom, viewport);
}

/**
 * Chooses the view of one place's small map. The grid gives a pin no context, so without
 * street tiles the view includes `position`, or else shows the region on the bundled tiles.
 */
export function choosePlaceCamera({ place, position, hasStreetTiles, viewport }) {
  if (hasStreetTiles) return centerCameraOn(place, PLACE_ZOOM, viewport);
  if (position && isInSameCity(position, place)) {
    return fitCameraToPoints([place, position], viewport, PLACE_ZOOM);
  }
  return centerCameraOn(place, WORLD_TILES_MAX_ZOOM, viewport);
}
