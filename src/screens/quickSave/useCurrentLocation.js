import { useRef, useState } from 'react';

import { useDevice } from '../../hooks/useRuntime';
import { findCurrentPosition } from '../../store/location';

const IDLE_STATE = { isLocating: false, error: null };

/** Finds the phone's position for the form. `onChange` receives it, or null when it is removed. */
export function useCurrentLocation(onChange) {
  const device = useDevice();
  const [state, setState] = useState(IDLE_STATE);
  const latestRequestRef = useRef(null);

  async function addLocation() {
    const request = findCurrentPosition(device);
    latestRequestRef.current = request;
    setState({ isLocating: true, error: null });

    const [{ value: position = null, reason: error = null }] = await Promise.allSettled([request]);
    if (latestRequestRef.current !== request) return;
    setState({ isLocating: false, error });
    onChange(position);
  }

  function removeLocation() {
    latestRequestRef.current = null;
    setState(IDLE_STATE);
    onChange(null);
  }

  return { ...state, addLocation, removeLocation };
}
