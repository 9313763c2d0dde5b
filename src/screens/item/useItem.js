import { useTables } from '../../hooks/useAccount';
import { selectItem } from '../../store/selectors';

/** Returns the user's own item or a followed person's, or undefined once it is gone. */
export function useItem(itemId) {
  return useTables((tables) => selectItem(tables, itemId));
}
