import { parseLatLng, parseName, readParameter, readPattern, readPlace } from './placeReaders.js';
import { parsePlaceQuery } from './placeText.js';

// `q` is the pin, and the leading pair only the viewport.
const GEO_URI_READERS = [
  readParameter('q', parsePlaceQuery),
  readPattern(/^([^?(]+)/, parseLatLng),
  readPattern(/\(([^()]+)\)\s*$/, parseName),
];

/** Reads a `geo:` URI, with Android's `q` and label extensions, or a `google.navigation:` URI. */
export function parseGeoUri(uri) {
  return readPlace(GEO_URI_READERS, uri.slice(uri.indexOf(':') + 1));
}
