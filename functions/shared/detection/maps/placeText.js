import { parseDecimalPair, parseTypedCoordinates } from './coordinates.js';
import { decodePlusCode } from './gridCodes.js';

const NUMERIC_LOCATION_PATTERN = /^[-+\d., ]+$|^[-+]?\d+\.\d+, ?[-+]?\d+\.\d/;
const SHORT_PLUS_CODE_PATTERN = /^[2-9CFGHJMPQRVWX]{4}[+ ][2-9CFGHJMPQRVWX]{2,3},? /;
const PLACE_ID_PATTERN = /^place_id:/;
// "10 Downing St, London" is an address as a whole; "Tate Modern, Bankside" starts with a name.
const LEADING_HOUSE_NUMBER_PATTERN = /^\d+[a-z]?[ ,–-]/i;

/** Reads text that is only a position: typed coordinates or a full plus code. */
export function parsePositionText(text) {
  return parseTypedCoordinates(text) ?? decodePlusCode(text);
}

function splitNameAndAddress(text) {
  const commaIndex = text.indexOf(',');
  if (commaIndex < 1) return { name: text };
  return {
    name: text.slice(0, commaIndex).trim(),
    address: LEADING_HOUSE_NUMBER_PATTERN.test(text) ? text : text.slice(commaIndex + 1).trim(),
  };
}

function splitLabel(query) {
  const parenthesisIndex = query.indexOf('(');
  const atIndex = query.lastIndexOf('@');
  if (parenthesisIndex > 0 && query.endsWith(')')) {
    return {
      label: query.slice(parenthesisIndex + 1, -1).trim(),
      location: query.slice(0, parenthesisIndex).trim(),
    };
  }
  return {
    label: query.slice(0, Math.max(atIndex, 0)).trim(),
    location: query.slice(atIndex + 1).trim(),
  };
}

/**
 * Reads the search text of a map link into `{ position, name, address }`, each optional. The forms
 * are `lat,lng`, `lat,lng (Label)`, `Label@lat,lng`, a plus code, and `Name, address`.
 */
export function parsePlaceQuery(text) {
  // Older Google links list the stops of a route as "A to:B".
  const query = text.replace(/^(?:loc|.* to): ?/, '');
  if (PLACE_ID_PATTERN.test(query)) return {};
  const { label, location } = splitLabel(query);
  if (NUMERIC_LOCATION_PATTERN.test(location)) {
    return { name: label, position: parseDecimalPair(location) };
  }
  const position = parsePositionText(location);
  if (position) return { name: label, position };
  return splitNameAndAddress(query.replace(SHORT_PLUS_CODE_PATTERN, ''));
}
