const DECIMAL_PAIR_PATTERN =
  /^([-+]?\d{1,3}(?:\.\d+)?) ?[,~_/; ] ?([-+]?\d{1,3}(?:\.\d+)?)(?!\.?\d)/;

const TYPED_COORDINATES_MAX_LENGTH = 80;
const NUMBER = '\\d{1,3}(?:\\.\\d+)?';
// Captures the sign, degrees, minutes and seconds.
const ANGLE = `([-+]?)(${NUMBER})(?:(?: ?° ?| )(${NUMBER})(?:(?: ?' ?| )(${NUMBER}))?)? ?[°'"]?`;
const ANGLE_PATTERN = new RegExp(ANGLE);
const SEPARATOR = '(?: ?[,;/] ?| )';
const SIGNED_PAIR_PATTERN = new RegExp(`^(${ANGLE})${SEPARATOR}(${ANGLE})$`);
const PREFIXED_PAIR_PATTERN = new RegExp(`^([NS] ?${ANGLE})${SEPARATOR}?([EW] ?${ANGLE})$`);
const SUFFIXED_PAIR_PATTERN = new RegExp(`^(${ANGLE} ?[NS])${SEPARATOR}?(${ANGLE} ?[EW])$`);
const LAT_GROUP_INDEX = 1;
const LNG_GROUP_INDEX = 6;
// Without one of these marks, "12.50, 13.20" is more likely two prices.
const COORDINATE_MARKER_PATTERN = /[°NS]|\.\d{3}|\.\d+,(?: ?-)?\d+\./;

/** Returns `{ lat, lng }`, or null if out of range or at 0,0, which map links use for "unknown". */
export function createPosition(lat, lng) {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

/** Reads the two decimal numbers at the start of a URL parameter, such as `48.85,2.29,17z`. */
export function parseDecimalPair(text, { isLngFirst = false } = {}) {
  const match = DECIMAL_PAIR_PATTERN.exec(text);
  if (!match) return null;
  const first = Number(match[1]);
  const second = Number(match[2]);
  return isLngFirst ? createPosition(second, first) : createPosition(first, second);
}

function normalizeNotation(text) {
  const notation = text
    .toUpperCase()
    .replace(/^\(|\)$/g, '')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ');
  const hasDecimalCommas = !notation.includes('.') && notation.match(/\d,\d/g)?.length === 2;
  return hasDecimalCommas ? notation.replace(/(\d),(?=\d)/g, '$1.') : notation;
}

function parseAngle(text) {
  const [, sign, degrees, minutes = 0, seconds = 0] = ANGLE_PATTERN.exec(text);
  if (minutes >= 60 || seconds > 60) return NaN;
  const angle = Number(degrees) + minutes / 60 + seconds / 3600;
  return sign === '-' || /[SW]/.test(text) ? -angle : angle;
}

/** Reads text that is only coordinates, in decimal degrees or in degrees, minutes and seconds. */
export function parseTypedCoordinates(text) {
  if (text.length > TYPED_COORDINATES_MAX_LENGTH || !/^[-+−–(NSns ]{0,3}\d/.test(text)) return null;
  const notation = normalizeNotation(text);
  if (!COORDINATE_MARKER_PATTERN.test(notation)) return null;
  const match =
    SIGNED_PAIR_PATTERN.exec(notation) ??
    PREFIXED_PAIR_PATTERN.exec(notation) ??
    SUFFIXED_PAIR_PATTERN.exec(notation);
  if (!match) return null;
  return createPosition(parseAngle(match[LAT_GROUP_INDEX]), parseAngle(match[LNG_GROUP_INDEX]));
}
