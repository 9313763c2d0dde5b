import { isLiveRow } from '../../domain/rows';
import { useTables } from '../../hooks/useAccount';

/** Returns the user's own item or a followed person's, or null when it is deleted or not stored. */
export function useItem(itemId) {
  const item = useTables((tables) => tables.items.get(itemId) ?? tables.circleItems.get(itemId));
  return isLiveRow(item) ? item : null;
}
