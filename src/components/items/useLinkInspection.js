import { useEffect } from 'react';

import { useAccount } from '../../hooks/useAccount';

/** Requests the page metadata of the user's own `item`. An imported link has none until it is shown. */
export function useLinkInspection(item) {
  const { sync, userId } = useAccount();

  useEffect(() => {
    if (item.ownerId === userId) sync.workers.links.requestInspection(item);
  }, [item, sync, userId]);
}
