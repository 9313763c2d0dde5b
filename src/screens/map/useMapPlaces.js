import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';

import { isPlaceKind } from '../../../functions/shared/kinds';
import { hasPin } from '../../domain/map/geodesy';
import { useAccount } from '../../hooks/useAccount';
import { selectPlaces } from '../../store/places';

function skipSubscription() {
  return () => {};
}

/** Returns the places that the Map tab shows. `filter` is 'all', 'unpinned' or a place kind. */
export function useMapPlaces({ scope, collectionId, filter }) {
  const { store } = useAccount().database;
  // The tab stays mounted, and must not cluster and sort again for each save made elsewhere.
  const places = useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, () =>
    selectPlaces(store.getState(), { scope, collectionId }),
  );

  return useMemo(() => {
    const matchingPlaces = isPlaceKind(filter)
      ? places.filter(({ kind }) => kind === filter)
      : places;
    return {
      hasPlaces: places.length > 0,
      pinnedPlaces: matchingPlaces.filter(hasPin),
      unpinnedPlaces: matchingPlaces.filter((place) => !hasPin(place)),
    };
  }, [filter, places]);
}
