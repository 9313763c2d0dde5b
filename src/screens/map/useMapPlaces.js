import { useMemo } from 'react';

import { isPlaceKind } from '../../../functions/shared/kinds';
import { hasPin } from '../../domain/map/geodesy';
import { useTablesWhileFocused } from '../../hooks/useTablesWhileFocused';
import { selectPlaces } from '../../store/places';

/** Returns the places that the Map tab shows. `filter` is 'all', 'unpinned' or a place kind. */
export function useMapPlaces({ scope, collectionId, filter }) {
  const places = useTablesWhileFocused((tables) => selectPlaces(tables, { scope, collectionId }));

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
