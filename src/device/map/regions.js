import { getLongitudeSpan, getZoomForWorldSize } from '../../domain/map/projection';

/** MapKit fits both spans, so a negligible latitude span lets the longitude span set the zoom. */
const NEGLIGIBLE_SPAN_DEGREES = 1e-6;
/** MapKit raises an exception for a span that it cannot show. */
const MAX_SPAN_DEGREES = 180;

export function convertCameraToRegion({ lat, lng, zoom }, widthPoints) {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: NEGLIGIBLE_SPAN_DEGREES,
    longitudeDelta: Math.min(getLongitudeSpan(widthPoints, zoom), MAX_SPAN_DEGREES),
  };
}

export function convertRegionToCamera({ latitude, longitude, longitudeDelta }, widthPoints) {
  const zoom = getZoomForWorldSize((widthPoints * 360) / longitudeDelta);
  return { lat: latitude, lng: longitude, zoom };
}

export function convertPointToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}
