import { useEffect, useState } from 'react';

import { useDevice } from './useRuntime';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time in ms, updated each minute and when the app returns to the foreground. */
export function useCurrentTime() {
  const { appState } = useDevice();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    function updateTime() {
      setNowMs(Date.now());
    }
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState]);

  return nowMs;
}
