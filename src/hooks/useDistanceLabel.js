import { useLocation } from './useLocation';
import { useDevice } from './useRuntime';
import { formatDistance } from '../domain/map/format';
import { getDistanceMeters, hasPin } from '../domain/map/geodesy';

/** Returns the distance to `item`, as in "350 m", or null without a pin or a position. */
export function useDistanceLabel(item) {
  const { system } = useDevice();
  const { position } = useLocation({ isEnabled: hasPin(item) });
  if (!position || !hasPin(item)) return null;
  return formatDistance(getDistanceMeters(position, item), system.usesMetricUnits());
}
