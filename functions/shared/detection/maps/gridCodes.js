// Codes that name a cell of a grid over the globe. Each decodes to the centre of its cell.
import { createPosition } from './coordinates.js';

const ALPHANUMERIC_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const GEOHASH_DIGITS = '0123456789bcdefghjkmnpqrstuvwxyz';
const PLUS_CODE_DIGITS = '23456789CFGHJMPQRVWX';
// Five pairs give a cell of 14 m; further digits refine it by less than a pin shows.
const PLUS_CODE_PAIR_STEPS_DEGREES = [20, 1, 0.05, 0.0025, 0.000125];
const FULL_PLUS_CODE_PATTERN = /^[2-9CFGHJMPQRVWX]{8}[+ ][2-9CFGHJMPQRVWX]{2,7}$/i;

/** Decodes a code whose bits halve the longitude range and the latitude range in turn. */
function decodeInterleavedBits(code, { digits, axisOrder }) {
  const bitsPerDigit = Math.log2(digits.length);
  const bits = [...code].flatMap((digit) => [
    ...digits.indexOf(digit).toString(2).padStart(bitsPerDigit, '0'),
  ]);
  const centre = { lat: 0, lng: 0 };
  const stepDegrees = { lat: 45, lng: 90 };
  bits.forEach((bit, index) => {
    const axis = axisOrder[index % 2];
    centre[axis] += bit === '1' ? stepDegrees[axis] : -stepDegrees[axis];
    stepDegrees[axis] /= 2;
  });
  return createPosition(centre.lat, centre.lng);
}

export function decodeGeohash(code) {
  return decodeInterleavedBits(code, { digits: GEOHASH_DIGITS, axisOrder: ['lng', 'lat'] });
}

export function decodeOpenStreetMapCode(code) {
  // Older links have "@" in place of "~".
  return decodeInterleavedBits(code.replace(/@/g, '~'), {
    digits: `${ALPHANUMERIC_DIGITS}_~`,
    axisOrder: ['lng', 'lat'],
  });
}

/** Decodes the code of Organic Maps, CoMaps and MAPS.ME, whose first digit is the zoom level. */
export function decodeGe0Code(code) {
  return decodeInterleavedBits(code.slice(1), {
    digits: `${ALPHANUMERIC_DIGITS}-_`,
    axisOrder: ['lat', 'lng'],
  });
}

function decodePlusCodeAxis(digits, axisIndex) {
  const halfCellDegrees = Math.min(...PLUS_CODE_PAIR_STEPS_DEGREES) / 2;
  return PLUS_CODE_PAIR_STEPS_DEGREES.reduce(
    (degrees, stepDegrees, pairIndex) =>
      degrees + stepDegrees * PLUS_CODE_DIGITS.indexOf(digits[pairIndex * 2 + axisIndex]),
    halfCellDegrees,
  );
}

/** Decodes a full plus code. A short code needs a geocoder for its town, so it gives null. */
export function decodePlusCode(code) {
  if (!FULL_PLUS_CODE_PATTERN.test(code) || !/[a-z]/i.test(code)) return null;
  // Decoding a URL turns the plus sign into a space.
  const digits = code.toUpperCase().replace(/[+ ]/, '');
  return createPosition(decodePlusCodeAxis(digits, 0) - 90, decodePlusCodeAxis(digits, 1) - 180);
}
