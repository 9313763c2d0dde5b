import { useCallback, useEffect, useState } from 'react';

import { parseDeepLink } from '../domain/deepLinks';
import { useDevice } from '../hooks/useRuntime';

/** Holds the route of the latest deep link or tapped notification, through sign-in, until cleared. */
export function useLinkedRoute() {
  const { notifications, system } = useDevice();
  const [linkedRoute, setLinkedRoute] = useState(null);

  useEffect(() => {
    function handleUrl(url) {
      const route = url && parseDeepLink(url);
      if (route) setLinkedRoute(route);
    }
    system.getInitialUrl().then(handleUrl);
    const unsubscribeFromUrls = system.subscribeToUrls(handleUrl);
    const unsubscribeFromOpens = notifications.subscribeToOpens(handleUrl);
    return () => {
      unsubscribeFromUrls();
      unsubscribeFromOpens();
    };
  }, [notifications, system]);

  const clearLinkedRoute = useCallback(() => setLinkedRoute(null), []);
  return [linkedRoute, clearLinkedRoute];
}
