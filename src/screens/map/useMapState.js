import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';

import { useRow } from '../../hooks/useAccount';

const INITIAL_STATE = {
  scope: 'mine',
  collectionId: undefined,
  filter: 'all',
  selectedIds: [],
  /** See resolveCameraTarget. */
  cameraTarget: { type: 'position' },
  appliedParams: undefined,
};

const EMPTY_PARAMS = { collectionId: undefined, itemId: undefined, shouldShowAll: undefined };

function mergeState(state, changes) {
  return { ...state, ...changes };
}

function getStateForParams({ collectionId, itemId }, isOwnItem) {
  if (!itemId) return { ...INITIAL_STATE, collectionId, cameraTarget: { type: 'allPlaces' } };
  return {
    ...INITIAL_STATE,
    scope: isOwnItem ? 'mine' : 'circle',
    collectionId,
    selectedIds: [itemId],
    cameraTarget: { type: 'place', placeId: itemId },
  };
}

/** Returns `[state, updateState]` for the Map tab. New route params replace the state once. */
export function useMapState() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const isOwnItem = Boolean(useRow('items', params?.itemId));
  const [state, updateState] = useReducer(mergeState, INITIAL_STATE);

  const hasParams = Boolean(params?.collectionId || params?.itemId || params?.shouldShowAll);
  if (hasParams && params !== state.appliedParams) {
    updateState({ ...getStateForParams(params, isOwnItem), appliedParams: params });
  }

  useEffect(() => {
    if (hasParams) navigation.setParams(EMPTY_PARAMS);
  }, [hasParams, navigation]);

  return [state, updateState];
}
