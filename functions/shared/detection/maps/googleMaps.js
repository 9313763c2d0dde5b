import { decodeFormText } from '../urls.js';
import { createPosition } from './coordinates.js';
import { parseLatLng, readParameter, readPattern } from './placeReaders.js';
import { parsePlaceQuery } from './placeText.js';

const PLACE_POSITION_PATTERN = /!3d(-?[\d.]+)!4d(-?[\d.]+)/g;
const WAYPOINT_POSITION_PATTERN = /!1d(-?[\d.]+)!2d(-?[\d.]+)/g;
const EMBED_POSITION_PATTERN = /!2d(-?[\d.]+)!3d(-?[\d.]+)/g;
const DIRECTIONS_PATH_PATTERN = /^\/maps\/dir\/([^?#]*)/;
const NON_WAYPOINT_SEGMENT_PATTERN = /^(?:@|data=|am=|''$|$)/;

function findLastMatch(target, pattern) {
  return [...target.replace(/%21/g, '!').matchAll(pattern)].pop();
}

// Earlier pairs belong to places that the user looked at before.
function readPlacePosition({ target }) {
  const match = findLastMatch(target, PLACE_POSITION_PATTERN);
  return match ? { position: createPosition(Number(match[1]), Number(match[2])) } : {};
}

function readLngFirstPosition({ target }) {
  const isEmbed = target.startsWith('/maps/embed');
  if (!isEmbed && !DIRECTIONS_PATH_PATTERN.test(target)) return {};
  const match = findLastMatch(target, isEmbed ? EMBED_POSITION_PATTERN : WAYPOINT_POSITION_PATTERN);
  return match ? { position: createPosition(Number(match[2]), Number(match[1])) } : {};
}

function readDestination({ target }) {
  const destination = DIRECTIONS_PATH_PATTERN.exec(target)?.[1]
    .split('/')
    .filter((segment) => !NON_WAYPOINT_SEGMENT_PATTERN.test(segment))
    .pop();
  return destination ? parsePlaceQuery(decodeFormText(destination)) : {};
}

/** Ordered from the place itself to the viewport, which is only near it. */
export const GOOGLE_MAPS_READERS = [
  readPlacePosition,
  readPattern(/^\/maps\/(?:preview\/)?(?:place|search)\/(?!@|data=)([^/?#]+)/, parsePlaceQuery),
  readDestination,
  readPattern(/^\/maps\/q=([^&#]+)/, parsePlaceQuery),
  readParameter('destination daddr q query', parsePlaceQuery),
  readLngFirstPosition,
  readParameter('ll viewpoint cbll center', parseLatLng),
  // The viewport of a route is centred between its ends.
  readPattern(/^(?!\/maps\/dir\/)[^?#]*\/(?:@|%40)([^/?#]+)/, parseLatLng),
];
