import { getDistanceUnits } from './format';
import { getMetersPerPoint } from './projection';

const MAX_WIDTH_POINTS = 96;
const LEADING_DIGITS = [5, 3, 2, 1];

/** Returns the longest round distance that fits the scale bar at `lat` and `zoom`. */
export function getScaleBar({ lat, zoom }, isMetric) {
  const metersPerPoint = getMetersPerPoint({ lat, zoom });
  const maxMeters = metersPerPoint * MAX_WIDTH_POINTS;
  const { smallUnit, largeUnit } = getDistanceUnits(isMetric);
  const unit = maxMeters < largeUnit.meters ? smallUnit : largeUnit;

  const maxCount = Math.max(1, maxMeters / unit.meters);
  const magnitude = 10 ** Math.floor(Math.log10(maxCount));
  const count = magnitude * LEADING_DIGITS.find((digit) => digit * magnitude <= maxCount);
  return { label: `${count} ${unit.symbol}`, widthPoints: (count * unit.meters) / metersPerPoint };
}
