import { useSyncExternalStore } from 'react';

import { useAccount } from './useAccount';
import { getSavedItemIndex } from '../store/resaves';

/** Whether the user has their own copy of another person's `item`. */
export function useIsInLibrary(item) {
  const { findSavedItem, subscribe } = getSavedItemIndex(useAccount().database);
  return useSyncExternalStore(subscribe, () => findSavedItem(item) !== null);
}
