import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Moves the map each time `requestedCamera` is a new object, so the caller memoizes it.
 * `camera` is where the map is, or null before the first request. Pass all three to a PlaceMap.
 */
export function useMapCamera(requestedCamera) {
  const mapRef = useRef(null);
  const isAnimated = !useReducedMotion();
  const [reportedCamera, setReportedCamera] = useState(null);

  useEffect(() => {
    if (requestedCamera) mapRef.current?.moveCamera(requestedCamera, { isAnimated });
  }, [isAnimated, requestedCamera]);

  return {
    mapRef,
    camera: reportedCamera ?? requestedCamera,
    handleCameraChange: setReportedCamera,
  };
}
