import { useEffect, useReducer } from 'react';

import { useIsScreenVisible } from './useIsScreenVisible';
import { useDevice } from './useRuntime';
import { watchLocation } from '../store/locationWatch';

const INITIAL_LOCATION = { status: 'checking', position: null };

// The previous position is kept while a new fix is awaited, so the map does not jump away and back.
function applyLocationUpdate(location, { status, position }) {
  return { status, position: status === 'granted' ? (position ?? location.position) : null };
}

/**
 * Follows the device while the screen is visible, and checks access again on each return to it.
 * `status` is 'checking' at first, then as in watchLocation. Call `refreshLocation` after a prompt.
 */
export function useLocation({ isEnabled = true } = {}) {
  const device = useDevice();
  const isScreenVisible = useIsScreenVisible();
  const [location, updateLocation] = useReducer(applyLocationUpdate, INITIAL_LOCATION);
  const [refreshCount, refreshLocation] = useReducer((count) => count + 1, 0);
  const shouldWatch = isEnabled && isScreenVisible;

  useEffect(
    () => (shouldWatch ? watchLocation(device, updateLocation) : undefined),
    [device, refreshCount, shouldWatch],
  );

  return { ...location, refreshLocation };
}
