// The parts from which the map table describes a link form. A reader takes
// `{ target, parameters }` and returns any of `{ position, name, address }`.
import { formatSlug } from '../slugs.js';
import { decodeFormText, parseQuery } from '../urls.js';
import { createPosition, parseDecimalPair } from './coordinates.js';

export function parseLatLng(text) {
  return { position: parseDecimalPair(text) };
}

export function parseLngLat(text) {
  return { position: parseDecimalPair(text, { isLngFirst: true }) };
}

export function parseName(text) {
  return { name: text };
}

export function parseNameSlug(text) {
  return { name: formatSlug(text) };
}

export function parseAddress(text) {
  return { address: text };
}

/** Creates a reader that parses the first present parameter of the space-separated `names`. */
export function readParameter(names, parseValue) {
  const nameList = names.split(' ');
  return ({ parameters }) => {
    const presentName = nameList.find((name) => parameters.has(name));
    return presentName ? parseValue(parameters.get(presentName)) : {};
  };
}

/** Creates a reader that parses the first group of `pattern` in the path, query and fragment. */
export function readPattern(pattern, parseValue) {
  return ({ target }) => {
    const match = pattern.exec(target);
    return match ? parseValue(decodeFormText(match[1])) : {};
  };
}

/** Creates a reader for a grid code in the first group of `pattern`. */
export function readGridCode(pattern, decodeCode) {
  return readPattern(pattern, (code) => ({ position: decodeCode(code) }));
}

/** Creates a reader for a position that is split over two parameters. */
export function readParameterPair(latName, lngName) {
  return ({ parameters }) => ({
    position: createPosition(Number(parameters.get(latName)), Number(parameters.get(lngName))),
  });
}

/** Applies `readers` to a link's `target`. For each field, the first reader with a value wins. */
export function readPlace(readers, target) {
  // Some map apps keep their parameters in the fragment.
  const link = { target, parameters: parseQuery(target.replace(/[?#]|&amp;/g, '&')) };
  const place = { position: null, name: null, address: null };
  for (const readFields of readers) {
    const { position, name, address } = readFields(link);
    place.position ??= position || null;
    place.name ??= name || null;
    place.address ??= address || null;
  }
  return place;
}
