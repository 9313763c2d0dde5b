import { formatNumber } from '../formatCount';

export const METERS_PER_KILOMETER = 1000;
const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

const METRIC_UNITS = {
  smallUnit: { symbol: 'm', meters: 1 },
  largeUnit: { symbol: 'km', meters: METERS_PER_KILOMETER },
};
const IMPERIAL_UNITS = {
  smallUnit: { symbol: 'ft', meters: METERS_PER_FOOT },
  largeUnit: { symbol: 'mi', meters: METERS_PER_MILE },
};
const SMALL_UNIT_LIMIT = 1000;

export function getDistanceUnits(isMetric) {
  return isMetric ? METRIC_UNITS : IMPERIAL_UNITS;
}

/** Formats a distance as "350 m", "1.2 km" or "1,450 km", or the same in feet and miles. */
export function formatDistance(distanceMeters, isMetric) {
  const { smallUnit, largeUnit } = getDistanceUnits(isMetric);
  const smallUnitCount = Math.round(distanceMeters / smallUnit.meters / 10) * 10;
  if (smallUnitCount < SMALL_UNIT_LIMIT) return `${smallUnitCount} ${smallUnit.symbol}`;

  const count = distanceMeters / largeUnit.meters;
  const roundedCount = count < 10 ? Math.round(count * 10) / 10 : Math.round(count);
  return `${formatNumber(roundedCount)} ${largeUnit.symbol}`;
}

export function formatBearing(bearingDegrees) {
  const sectorDegrees = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round(bearingDegrees / sectorDegrees) % COMPASS_POINTS.length];
}

/** Formats a point as "38.7120° N · 9.1410° W". */
export function formatCoordinates({ lat, lng }) {
  const latText = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  const lngText = `${Math.abs(lng).toFixed(4)}° ${lng < 0 ? 'W' : 'E'}`;
  return `${latText} · ${lngText}`;
}

/** Formats a point as "38.712000,-9.141000", which every maps app accepts. */
export function formatDecimalCoordinates({ lat, lng }) {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}
