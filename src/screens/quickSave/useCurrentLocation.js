import { useRef, useState } from 'react';

import { useDevice } from '../../hooks/useRuntime';
import { findCurrentPosition } from '../../store/location';

const IDLE_STATE = { isLocating: false, error: null };

async function locateDevice(device) {
  try {
    return { position: await findCurrentPosition(device), error: null };
  } catch (error) {
    return { position: null, error };
  }
}

/** Finds the phone's position for the form. `onChange` receives it, or null when it is removed. */
export function useCurrentLocation(onChange) {
  const device = useDevice();
  const [state, setState] = useState(IDLE_STATE);
  const latestRequestRef = useRef(null);

  async function addLocation() {
    const request = locateDevice(device);
    latestRequestRef.current = request;
    setState({ isLocating: true, error: null });

    const { position, error } = await request;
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
