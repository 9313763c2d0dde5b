import { useEffect } from 'react';

import { useAccount } from './useAccount';

/** Pulls relations on mount. They have no listener, so a follower may be new since the last sync. */
export function useRelationRefresh(isEnabled = true) {
  const { relations } = useAccount().sync.workers;

  useEffect(() => {
    if (isEnabled) relations.requestRun();
  }, [isEnabled, relations]);
}
