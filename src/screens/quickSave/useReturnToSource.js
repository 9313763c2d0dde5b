import { useEffect, useState } from 'react';

import { useDevice } from '../../hooks/useRuntime';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Long enough to see the stamp. */
export const RETURN_DELAY_MS = 700;
/** Android pauses the app that it leaves, so a push that is under way gets this long to finish. */
export const PUSH_TIMEOUT_MS = 4000;

/**
 * Returns `setShouldReturn`. While that is true and `hasDrafts` is not, the app that shared returns
 * after a delay.
 */
export function useReturnToSource({ hasDrafts }) {
  const { shares } = useDevice();
  const { isOffline, pendingCount } = useSyncStatus();
  const [shouldReturn, setShouldReturn] = useState(false);
  const delayMs = pendingCount > 0 && !isOffline ? PUSH_TIMEOUT_MS : RETURN_DELAY_MS;

  useEffect(() => {
    if (!shouldReturn || hasDrafts) return undefined;
    const timer = setTimeout(() => {
      setShouldReturn(false);
      shares.returnToSourceApp();
    }, delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, hasDrafts, shares, shouldReturn]);

  return setShouldReturn;
}
